import {groupWeekdayRanges, setDailyIntervals} from './weeklySchedule';

const MORNING = {startMinute: 480, endMinute: 720};
const AFTERNOON = {startMinute: 780, endMinute: 1080};

it('replaces only the given weekdays', () => {
  const schedule = setDailyIntervals([], [1, 2], [MORNING]);

  expect(setDailyIntervals(schedule, [1], [AFTERNOON])).toEqual([
    {weekday: 1, ...AFTERNOON},
    {weekday: 2, ...MORNING},
  ]);
});

it('splits a weekday range at a closed day', () => {
  const schedule = setDailyIntervals([], [1, 2, 4], [MORNING]);

  expect(groupWeekdayRanges(schedule)).toEqual([
    {firstWeekday: 1, lastWeekday: 2, intervals: [MORNING]},
    {firstWeekday: 4, lastWeekday: 4, intervals: [MORNING]},
  ]);
});
