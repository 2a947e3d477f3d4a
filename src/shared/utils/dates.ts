import {DateTime, Info} from 'luxon';

import {MINUTE_MS, SECOND_MS, type EpochMs} from '@domain';

import {i18n, LOCALE} from '../i18n';
import {formatDurationUnits} from './durations';
import {NO_DATA} from './numbers';

const RELATIVE_DAYS = [
  {days: 0, key: 'formats.today'},
  {days: -1, key: 'formats.yesterday'},
  {days: 1, key: 'formats.tomorrow'},
] as const;

export type DatePattern = 'time' | 'date' | 'dateWithYear' | 'shortDate';

/** Returns NO_DATA if the runtime does not know timezone. */
export function formatInstant(at: EpochMs, timezone: string, pattern: DatePattern): string {
  const dateTime = DateTime.fromMillis(at, {zone: timezone, locale: LOCALE});
  return dateTime.isValid ? dateTime.toFormat(i18n.t(`formats.patterns.${pattern}`)) : NO_DATA;
}

/** "09:12" */
export function formatTimeOfDay(at: EpochMs, timezone: string): string {
  return formatInstant(at, timezone, 'time');
}

/** "Today", "Yesterday", "Tomorrow", "Wed 13 Jan", or "18 Dec 2025" in another year than now. */
export function formatDay(at: EpochMs, timezone: string, now: EpochMs): string {
  const day = DateTime.fromMillis(at, {zone: timezone});
  const today = DateTime.fromMillis(now, {zone: timezone});
  const relativeDay = RELATIVE_DAYS.find(
    ({days}) => day.isValid && today.plus({days}).toISODate() === day.toISODate(),
  );
  if (relativeDay) {
    return i18n.t(relativeDay.key);
  }
  return formatInstant(at, timezone, day.year === today.year ? 'date' : 'dateWithYear');
}

/** "Today, 09:12" or "Wed 13 Jan, 10:00" */
export function formatDayAndTime(at: EpochMs, timezone: string, now: EpochMs): string {
  return i18n.t('formats.dayAndTime', {
    day: formatDay(at, timezone, now),
    time: formatTimeOfDay(at, timezone),
  });
}

/** "just now", "6 min ago" or "in 2 h" */
export function formatRelativeTime(at: EpochMs, now: EpochMs): string {
  const distanceMs = Math.abs(now - at);
  if (distanceMs < MINUTE_MS) {
    return i18n.t('formats.justNow');
  }
  const duration = formatDurationUnits(distanceMs / SECOND_MS, 1);
  return i18n.t(at < now ? 'formats.past' : 'formats.future', {duration});
}

/** Formats minutes since midnight: 480 is "08:00". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTimeOfDay(minuteOfDay * MINUTE_MS, 'utc');
}

/** Formats an ISO weekday: 1 is Monday. */
export function formatWeekday(weekday: number, length: 'short' | 'long' = 'short'): string {
  return Info.weekdays(length, {locale: LOCALE})[weekday - 1] ?? NO_DATA;
}
