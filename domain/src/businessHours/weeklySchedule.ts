import {isEqual, sortBy} from 'es-toolkit';

import {WEEKDAYS, type WeeklyInterval} from './businessHours';

export type DailyInterval = Omit<WeeklyInterval, 'weekday'>;

/** Consecutive weekdays that have the same intervals. */
export interface WeekdayRange {
  firstWeekday: number;
  lastWeekday: number;
  intervals: DailyInterval[];
}

/** Returns the intervals that start on weekday, earliest first. */
export function getDailyIntervals(schedule: WeeklyInterval[], weekday: number): DailyInterval[] {
  return sortBy(schedule, ['startMinute'])
    .filter(interval => interval.weekday === weekday)
    .map(({startMinute, endMinute}) => ({startMinute, endMinute}));
}

/** Returns schedule with the intervals of each of weekdays replaced. */
export function setDailyIntervals(
  schedule: WeeklyInterval[],
  weekdays: number[],
  intervals: DailyInterval[],
): WeeklyInterval[] {
  const keptIntervals = schedule.filter(({weekday}) => !weekdays.includes(weekday));
  const newIntervals = weekdays.flatMap(weekday =>
    intervals.map(interval => ({weekday, ...interval})),
  );
  return sortBy([...keptIntervals, ...newIntervals], ['weekday', 'startMinute']);
}

/** Omits the weekdays that have no interval. */
export function groupWeekdayRanges(schedule: WeeklyInterval[]): WeekdayRange[] {
  const ranges: WeekdayRange[] = [];
  for (const weekday of WEEKDAYS) {
    const intervals = getDailyIntervals(schedule, weekday);
    const previousRange = ranges.at(-1);
    if (previousRange && isEqual(previousRange.intervals, intervals)) {
      previousRange.lastWeekday = weekday;
    } else {
      ranges.push({firstWeekday: weekday, lastWeekday: weekday, intervals});
    }
  }
  return ranges.filter(({intervals}) => intervals.length > 0);
}
