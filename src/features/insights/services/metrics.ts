import type {KpiCategory, Kpis} from '@domain';
import {i18n} from '@shared/i18n';
import type {Tone} from '@shared/theme';
import {formatCount, formatDuration, formatDurationUnits, formatPercent} from '@shared/utils';

export type MetricUnit = 'rate' | 'seconds' | 'count';

interface MetricDefinition {
  unit: MetricUnit;
  isHigherBetter: boolean;
  /** The calls that explain the figure. */
  category: KpiCategory;
}

export const METRICS = {
  answerRate: {unit: 'rate', isHigherBetter: true, category: 'unanswered'},
  serviceLevel: {unit: 'rate', isHigherBetter: true, category: 'outsideServiceLevel'},
  abandonmentRate: {unit: 'rate', isHigherBetter: false, category: 'abandoned'},
  averageAnswerSeconds: {unit: 'seconds', isHigherBetter: false, category: 'answered'},
  averageHandleSeconds: {unit: 'seconds', isHigherBetter: false, category: 'handled'},
  conversionCount: {unit: 'count', isHigherBetter: true, category: 'conversion'},
} as const satisfies Partial<Record<keyof Kpis, MetricDefinition>>;

export type MetricName = keyof typeof METRICS;
export const METRIC_NAMES = Object.keys(METRICS) as MetricName[];

const VALUE_FORMATTERS = {rate: formatPercent, seconds: formatDuration, count: formatCount};

export function formatMetric(name: MetricName, value: number | null): string {
  return VALUE_FORMATTERS[METRICS[name].unit](value);
}

const SECONDS_PER_MINUTE = 60;

const CHANGE_FORMATTERS = {
  rate: (count: number) => i18n.t('insights.change.points', {count}),
  seconds: (seconds: number) =>
    seconds < SECONDS_PER_MINUTE ? formatDurationUnits(seconds) : formatDuration(seconds),
  count: formatCount,
};

export interface MetricChange {
  direction: 'up' | 'down' | 'none';
  amount: string;
  tone: Tone;
}

/** Compares the values as they are displayed. Returns null if either period has no data. */
export function getMetricChange(
  name: MetricName,
  value: number | null,
  previousValue: number | null,
): MetricChange | null {
  if (value === null || previousValue === null) {
    return null;
  }
  const {unit, isHigherBetter} = METRICS[name];
  const scale = unit === 'rate' ? 100 : 1;
  const difference = Math.round(value * scale) - Math.round(previousValue * scale);
  const amount = CHANGE_FORMATTERS[unit](Math.abs(difference));
  if (difference === 0) {
    return {direction: 'none', amount, tone: 'neutral'};
  }
  const isIncrease = difference > 0;
  return {
    direction: isIncrease ? 'up' : 'down',
    amount,
    tone: isIncrease === isHigherBetter ? 'success' : 'danger',
  };
}
