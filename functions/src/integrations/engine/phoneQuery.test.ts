import {buildPhoneQuery, isSamePhone} from './phoneQuery';

it('spells a number with and without its trunk prefix', () => {
  expect(buildPhoneQuery('+442079460321')).toMatchObject({
    spellings: [
      '+442079460321',
      '+44 20 7946 0321',
      '020 7946 0321',
      '02079460321',
      '020-7946-0321',
    ],
    substrings: ['2079460321', '20 7946 0321', '020 7946 0321', '020-7946-0321'],
  });
});

it.each([
  '020 7946 0321',
  '+44 (0)20 7946 0321',
  '0044 20 7946 0321',
  '442079460321',
  '020 7946 0321 ext. 12',
])('matches the stored number "%s"', storedPhone => {
  expect(isSamePhone(storedPhone, '+442079460321', 'GB')).toBe(true);
});

it.each(['020 7946 0322', '7946 0321', '+1 207 946 0321', 'unknown'])(
  'does not match the stored number "%s"',
  storedPhone => {
    expect(isSamePhone(storedPhone, '+442079460321', 'GB')).toBe(false);
  },
);

it('does not match a national number with a foreign caller who has the same digits', () => {
  expect(isSamePhone('(207) 946-0321', '+442079460321', 'US')).toBe(false);
});
