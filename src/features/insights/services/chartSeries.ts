import {scaleLinear} from 'd3-scale';
import {range as listIndexes} from 'es-toolkit';

import {
  DAYS_PER_WEEK,
  getDateWeekday,
  sumKpisByDate,
  sumKpisByHour,
  type KpiCounters,
  type KpiDay,
  type ReportRange,
} from '@domain';
import {formatDateRange, formatWallClock, formatWeekday} from '@shared/utils';

import {formatHour, formatHourSpan} from './formatHour';
import type {MetricUnit} from './metrics';

/** An hour axis always spans these hours, so that a few calls do not fill the whole chart. */
const MIN_HOUR_SPAN = [9, 16];
const AXIS_TICK_COUNT = 3;
const MIN_AXIS_STEP_COUNT = 2;

export interface SeriesBucket {
  axisLabel: string;
  label: string;
  counters: KpiCounters;
}

/** Returns the consecutive hours that cover every call in days. */
export function listChartHours(days: KpiDay[]): number[] {
  const hours = new Set([
    ...MIN_HOUR_SPAN,
    ...days.flatMap(day => Object.keys(day.hours).map(Number)),
  ]);
  return listIndexes(Math.min(...hours), Math.max(...hours) + 1);
}

export function buildHourSeries(days: KpiDay[], hours = listChartHours(days)): SeriesBucket[] {
  return sumKpisByHour(days)
    .filter(({hour}) => hours.includes(hour))
    .map(({hour, counters}) => ({
      axisLabel: formatHour(hour),
      label: formatHourSpan(hour),
      counters,
    }));
}

export function buildDateSeries(days: KpiDay[], range: ReportRange): SeriesBucket[] {
  const buckets = sumKpisByDate(days, range);
  return buckets.map(bucket => ({
    axisLabel:
      buckets.length <= DAYS_PER_WEEK
        ? formatWeekday(getDateWeekday(bucket.startDate))
        : formatWallClock(bucket.startDate, 'shortDate'),
    label: formatDateRange(bucket),
    counters: bucket.counters,
  }));
}

/** Ticks fall on whole calls, 5 percentage points, and whole minutes from 2 minutes on. */
function getSmallestAxisStep(unit: MetricUnit, maxValue: number): number {
  if (unit === 'rate') {
    return 0.05;
  }
  return unit === 'seconds' && maxValue >= 120 ? 60 : 1;
}

/** Returns ascending round values that enclose values. Only a rate's axis may start above 0. */
export function getAxisTicks(values: number[], unit: MetricUnit): number[] {
  const maxValue = Math.max(0, ...values);
  const step = getSmallestAxisStep(unit, maxValue);
  const end = Math.max(Math.ceil(maxValue / step), MIN_AXIS_STEP_COUNT);
  const minValue = unit === 'rate' ? Math.min(maxValue, ...values) : 0;
  const start = Math.min(Math.floor(minValue / step), end - MIN_AXIS_STEP_COUNT);
  return scaleLinear([start, end], [0, 1])
    .nice(AXIS_TICK_COUNT)
    .ticks(AXIS_TICK_COUNT)
    .filter(Number.isInteger)
    .map(tick => tick * step);
}
