import {DateTime} from 'luxon';
import {z} from 'zod';

import {MINUTES_PER_DAY, nameSchema, type EpochMs} from '../common';
import {routeTargetSchema} from '../routing/routeTarget';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MAX_DAILY_INTERVAL_COUNT = 4;

export const weeklyIntervalSchema = z.object({
  /** ISO weekday on which the interval starts: 1 is Monday. */
  weekday: z.int().min(1).max(7),
  startMinute: z.int().min(0).lt(MINUTES_PER_DAY),
  /** A value that is not above startMinute ends the interval on the next day. */
  endMinute: z.int().min(0).max(MINUTES_PER_DAY),
});
export type WeeklyInterval = z.infer<typeof weeklyIntervalSchema>;

export const holidaySchema = z.object({date: z.iso.date(), name: nameSchema});
export type Holiday = z.infer<typeof holidaySchema>;

export const businessHoursSchema = z.object({
  intervals: z.array(weeklyIntervalSchema).max(WEEKDAYS.length * MAX_DAILY_INTERVAL_COUNT),
  holidays: z.array(holidaySchema).max(100),
  isClosedNow: z.boolean(),
  closedTarget: routeTargetSchema,
});
export type BusinessHours = z.infer<typeof businessHoursSchema>;

/** Equivalent to a number without businessHours. */
export const ALWAYS_OPEN_HOURS: BusinessHours = {
  intervals: WEEKDAYS.map(weekday => ({weekday, startMinute: 0, endMinute: MINUTES_PER_DAY})),
  holidays: [],
  isClosedNow: false,
  closedTarget: {type: 'voicemail'},
};

function isWithinInterval(interval: WeeklyInterval, weekday: number, minute: number): boolean {
  const daysSinceStart = (weekday - interval.weekday + 7) % 7;
  const offsetMinutes = daysSinceStart * MINUTES_PER_DAY + minute;
  const isOvernight = interval.endMinute <= interval.startMinute;
  const endOffsetMinutes = interval.endMinute + (isOvernight ? MINUTES_PER_DAY : 0);
  return offsetMinutes >= interval.startMinute && offsetMinutes < endOffsetMinutes;
}

/** A holiday closes its whole calendar day in timezone. */
export function isWithinBusinessHours(
  hours: BusinessHours,
  at: EpochMs,
  timezone: string,
): boolean {
  const localTime = DateTime.fromMillis(at, {zone: timezone});
  if (hours.isClosedNow || hours.holidays.some(({date}) => date === localTime.toISODate())) {
    return false;
  }
  const minute = localTime.hour * 60 + localTime.minute;
  return hours.intervals.some(interval => isWithinInterval(interval, localTime.weekday, minute));
}
