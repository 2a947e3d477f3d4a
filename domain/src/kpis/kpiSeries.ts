import {chunk, groupBy, range as listIndexes} from 'es-toolkit';

import {sumCountMaps, sumKpiCounters, type KpiCounters} from './kpiCounters';
import type {KpiDay} from './kpiRollup';
import {DAYS_PER_WEEK, HOURS_PER_DAY, MAX_DAILY_SERIES_LENGTH} from './kpis.config';
import {
  getDateWeekday,
  getPreviousRange,
  listReportDates,
  type LocalHour,
  type ReportRange,
} from './reportRange';

export interface HourBucket {
  hour: number;
  counters: KpiCounters;
}

export interface DateBucket extends ReportRange {
  counters: KpiCounters;
}

export function sumKpiDays(days: KpiDay[]): KpiCounters {
  return sumKpiCounters(days.flatMap(({hours}) => Object.values(hours)));
}

/** Only offeredCount and withinServiceLevelCount are kept per queue. The other counters are 0. */
export function sumQueueCounters(workspaceDays: KpiDay[], queueId: string): KpiCounters {
  return sumKpiCounters(workspaceDays.flatMap(({queues}) => queues?.[queueId] ?? []));
}

export function sumDispositionCounts(days: KpiDay[]): Partial<Record<string, number>> {
  return sumCountMaps(days.map(({dispositionCounts = {}}) => dispositionCounts));
}

/** Returns 24 buckets, each summed over all days. */
export function sumKpisByHour(days: KpiDay[]): HourBucket[] {
  return listIndexes(HOURS_PER_DAY).map(hour => ({
    hour,
    counters: sumKpiCounters(days.flatMap(({hours}) => hours[hour] ?? [])),
  }));
}

/** Returns one bucket per day of range, or per 7 days if it exceeds MAX_DAILY_SERIES_LENGTH. */
export function sumKpisByDate(days: KpiDay[], range: ReportRange): DateBucket[] {
  const daysByDate = groupBy(days, ({date}) => date);
  const dates = listReportDates(range);
  const bucketSize = dates.length > MAX_DAILY_SERIES_LENGTH ? DAYS_PER_WEEK : 1;
  return chunk(dates, bucketSize).map(bucketDates => ({
    startDate: bucketDates[0] ?? range.startDate,
    endDate: bucketDates.at(-1) ?? range.endDate,
    counters: sumKpiDays(bucketDates.flatMap(date => daysByDate[date] ?? [])),
  }));
}

/** Returns the 24 buckets of each weekday, from Monday. */
export function sumKpisByWeekday(days: KpiDay[]): HourBucket[][] {
  const daysByWeekday = groupBy(days, ({date}) => getDateWeekday(date));
  return listIndexes(DAYS_PER_WEEK).map(index => sumKpisByHour(daysByWeekday[index + 1] ?? []));
}

/**
 * Sums previousDays, which are the days of getPreviousRange(range). If range ends today, their last
 * day is cut at the current hour, so that a partial day is not compared with a whole one.
 */
export function sumPreviousPeriod(
  previousDays: KpiDay[],
  range: ReportRange,
  now: LocalHour,
): KpiCounters {
  const partialDate = range.endDate === now.date ? getPreviousRange(range).endDate : null;
  return sumKpiCounters(
    previousDays.flatMap(({date, hours}) =>
      Object.entries(hours)
        .filter(([hour]) => date !== partialDate || Number(hour) <= now.hour)
        .map(([, counters]) => counters),
    ),
  );
}
