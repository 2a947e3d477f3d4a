import {range as listIndexes} from 'es-toolkit';
import {DateTime} from 'luxon';
import {z} from 'zod';

import {MAX_REPORT_DAY_COUNT} from './kpis.config';
import {getLocalDate, MINUTE_MS, type EpochMs} from '../common';

/** Inclusive yyyy-MM-dd dates in the workspace time zone. */
export interface ReportRange {
  startDate: string;
  endDate: string;
}

/** A wall-clock hour in the workspace time zone. */
export interface LocalHour {
  date: string;
  hour: number;
}

export const REPORT_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last90Days',
] as const;
export type ReportPreset = (typeof REPORT_PRESETS)[number];

export function getLocalHour(at: EpochMs, timezone: string): LocalHour {
  const {hour, offset} = DateTime.fromMillis(at, {zone: timezone});
  // Reuses the offset, because each lookup of a named zone is a slow Intl call.
  return {date: getLocalDate(at + offset * MINUTE_MS, 'utc'), hour};
}

/** Calendar arithmetic runs in UTC, where every day has 24 hours. */
function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, {zone: 'utc'});
}

function addDays(date: string, days: number): string {
  return getLocalDate(parseDate(date).plus({days}).toMillis(), 'utc');
}

/** Returns the ISO weekday: 1 is Monday. */
export function getDateWeekday(date: string): number {
  return parseDate(date).weekday;
}

export function countReportDays({startDate, endDate}: ReportRange): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days + 1;
}

export function listReportDates(range: ReportRange): string[] {
  return listIndexes(countReportDays(range)).map(index => addDays(range.startDate, index));
}

function getRangeEndingOn(endDate: string, dayCount: number): ReportRange {
  return {startDate: addDays(endDate, 1 - dayCount), endDate};
}

function getMonthUntil(endDate: string): ReportRange {
  return getRangeEndingOn(endDate, parseDate(endDate).day);
}

export function getPresetRange(preset: ReportPreset, today: string): ReportRange {
  switch (preset) {
    case 'today':
      return getRangeEndingOn(today, 1);
    case 'yesterday':
      return getRangeEndingOn(addDays(today, -1), 1);
    case 'last7Days':
      return getRangeEndingOn(today, 7);
    case 'last30Days':
      return getRangeEndingOn(today, 30);
    case 'last90Days':
      return getRangeEndingOn(today, 90);
    case 'thisMonth':
      return getMonthUntil(today);
    case 'lastMonth':
      return getMonthUntil(addDays(getMonthUntil(today).startDate, -1));
  }
}

/** Returns the range of the same length that ends the day before range starts. */
export function getPreviousRange(range: ReportRange): ReportRange {
  return getRangeEndingOn(addDays(range.startDate, -1), countReportDays(range));
}

export const reportRangeSchema = z
  .object({startDate: z.iso.date(), endDate: z.iso.date()})
  .refine(range => countReportDays(range) >= 1 && countReportDays(range) <= MAX_REPORT_DAY_COUNT);
