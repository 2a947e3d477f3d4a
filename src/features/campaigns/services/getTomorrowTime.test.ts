import {getTomorrowTime} from './getTomorrowTime';

it.each([
  ['before a 23-hour day', '2027-03-27T23:30+00:00', '2027-03-28T10:00'],
  ['early on a 25-hour day', '2027-10-31T00:30+01:00', '2027-11-01T10:00'],
])('returns the next calendar day %s', (_description, now, expected) => {
  expect(getTomorrowTime('10:00', 'Europe/London', Date.parse(now))).toBe(expected);
});
