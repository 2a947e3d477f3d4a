import {isWithinBusinessHours, type BusinessHours} from './businessHours';

const MONDAY_DAYTIME = {weekday: 1, startMinute: 8 * 60, endMinute: 18 * 60};

function isOpenInNewYork(localTime: string, overrides: Partial<BusinessHours> = {}): boolean {
  const hours: BusinessHours = {
    intervals: [MONDAY_DAYTIME],
    holidays: [],
    isClosedNow: false,
    closedTarget: {type: 'voicemail'},
    ...overrides,
  };
  return isWithinBusinessHours(hours, Date.parse(`${localTime}-05:00`), 'America/New_York');
}

it.each([
  ['2027-01-11T07:59', false],
  ['2027-01-11T08:00', true],
  ['2027-01-11T18:00', false],
  ['2027-01-12T12:00', false],
])('applies a Monday interval at %s: %s', (localTime, expected) => {
  expect(isOpenInNewYork(localTime)).toBe(expected);
});

it('continues an overnight Sunday interval into Monday', () => {
  const intervals = [{weekday: 7, startMinute: 22 * 60, endMinute: 6 * 60}];

  expect(isOpenInNewYork('2027-01-11T05:59', {intervals})).toBe(true);
  expect(isOpenInNewYork('2027-01-11T06:00', {intervals})).toBe(false);
});

it('is closed on a holiday', () => {
  expect(
    isOpenInNewYork('2027-01-11T12:00', {holidays: [{date: '2027-01-11', name: 'Team day'}]}),
  ).toBe(false);
});

it('is closed while isClosedNow is set', () => {
  expect(isOpenInNewYork('2027-01-11T12:00', {isClosedNow: true})).toBe(false);
});
