import {DateTime} from 'luxon';

import type {EpochMs} from '@domain';

import {formatInstant, type DatePattern} from './dates';

/** A wall-clock value is ISO 8601 text without a zone or an offset. */
const WALL_CLOCK_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm"};

export type WallClockMode = keyof typeof WALL_CLOCK_FORMATS;

export function getWallClock(at: EpochMs, timezone: string, mode: WallClockMode): string {
  return DateTime.fromMillis(at, {zone: timezone, locale: 'en-US'}).toFormat(
    WALL_CLOCK_FORMATS[mode],
  );
}

/** A time that daylight saving skips in timezone resolves to the instant after the gap. */
export function parseWallClock(wallClock: string, timezone: string): EpochMs {
  return DateTime.fromISO(wallClock, {zone: timezone}).toMillis();
}

export function formatWallClock(wallClock: string, pattern: DatePattern): string {
  return formatInstant(parseWallClock(wallClock, 'utc'), 'utc', pattern);
}

/** Returns the minutes since midnight of an HH:mm value. */
export function parseMinuteOfDay(time: string): number {
  const {hour, minute} = DateTime.fromISO(time, {zone: 'utc'});
  return hour * 60 + minute;
}

/** "Mon 11 Jan" or "5 Jan – 11 Jan". */
export function formatDateRange(range: {startDate: string; endDate: string}): string {
  const {startDate, endDate} = range;
  return startDate === endDate
    ? formatWallClock(startDate, 'date')
    : `${formatWallClock(startDate, 'shortDate')} – ${formatWallClock(endDate, 'shortDate')}`;
}
