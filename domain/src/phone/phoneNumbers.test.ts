import {e164Schema, formatPhone, normalizePhone} from './phoneNumbers';

it.each(['+44 20 7946 0100', '0044 20 7946 0100', '+44 (0)20 7946-0100', ' 011 44 20 7946 0100 '])(
  'normalizes the international spelling %j',
  text => {
    expect(normalizePhone(text, 'US')).toBe('+442079460100');
  },
);

it('reads a national number in the default country', () => {
  expect(normalizePhone('(415) 555-0132', 'US')).toBe('+14155550132');
});

it.each(['', '555', '00', 'call me', '+0000'])('rejects %j', text => {
  expect(normalizePhone(text, 'US')).toBeNull();
});

it('accepts only the canonical spelling as E.164', () => {
  expect(e164Schema.safeParse('+442079460100').success).toBe(true);
  expect(e164Schema.safeParse('+44 20 7946 0100').success).toBe(false);
});

it('formats a number in groups', () => {
  expect(formatPhone('+442079460100')).toBe('+44 20 7946 0100');
});
