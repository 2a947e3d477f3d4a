import {CALLING_WINDOW, getNextWindowTime, isWithinDailyWindow} from './dailyWindow';

it.each([
  ['07:59', false],
  ['08:00', true],
  ['20:59', true],
  ['21:00', false],
])('reports whether %s local time is within calling hours: %s', (localTime, expected) => {
  const at = Date.parse(`2027-01-12T${localTime}:00+05:30`);

  expect(isWithinDailyWindow(CALLING_WINDOW, ['Asia/Kolkata'], at)).toBe(expected);
});

describe('getNextWindowTime', () => {
  it('returns the given instant while the window is open', () => {
    const from = Date.parse('2027-01-12T12:00:00Z');

    expect(getNextWindowTime(CALLING_WINDOW, ['Europe/London'], from)).toBe(from);
  });

  it('waits until the window is open in every time zone', () => {
    const timezones = ['America/New_York', 'America/Los_Angeles'];

    const nextTime = getNextWindowTime(
      CALLING_WINDOW,
      timezones,
      Date.parse('2027-01-12T14:00:00Z'),
    );

    expect(nextTime).toBe(Date.parse('2027-01-12T16:00:00Z'));
  });

  it('follows a daylight-saving change overnight', () => {
    const nextTime = getNextWindowTime(
      CALLING_WINDOW,
      ['Europe/London'],
      Date.parse('2027-03-27T22:00:00Z'),
    );

    expect(nextTime).toBe(Date.parse('2027-03-28T07:00:00Z'));
  });

  it('returns null when the windows never overlap', () => {
    const window = {startMinute: 9 * 60, endMinute: 10 * 60};

    expect(getNextWindowTime(window, ['Europe/London', 'Asia/Tokyo'], 0)).toBeNull();
  });
});
