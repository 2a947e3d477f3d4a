import {appendDigit, parseDialInput, readPastedText} from './dialInput';

it.each([
  '+44 (0)20 7946-0321',
  '0044 20 7946 0321',
  '(020) 7946 0321',
  'Call me on 020 7946 0321!',
  'tel:+442079460321',
])('reads the pasted text %j', text => {
  expect(readPastedText(text, 'GB')).toBe('+442079460321');
});

it('formats an incomplete number and knows its country', () => {
  expect(parseDialInput('+4930231', 'GB')).toMatchObject({
    formattedText: '+49 30 231',
    country: 'DE',
  });
});

it('accepts 00 in a country that has another international prefix', () => {
  expect(parseDialInput('00493023125101', 'US')).toEqual({
    formattedText: '+49 30 23125101',
    phone: '+493023125101',
    country: 'DE',
  });
});

it('does not dial the digits around * or #', () => {
  expect(parseDialInput('02079460321#1', 'GB').phone).toBeNull();
});

it('ignores a + after the first character', () => {
  expect(appendDigit('44', '+')).toBe('44');
});
