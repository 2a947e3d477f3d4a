import {DateTime} from 'luxon';
import {z} from 'zod';

import type {RememberedValue} from '@core/preferences';
import {getLocalDate, getPresetRange, type EpochMs, type ReportRange} from '@domain';

import type {CallCriteria} from './callCriteria';

export const PERIOD_PRESETS = ['today', 'yesterday', 'last7Days', 'last30Days'] as const;

const historyFilterSchema = z.object({
  direction: z.enum(['inbound', 'outbound']).nullable(),
  agentId: z.string().nullable(),
  /** A preset is stored by name, so that it moves with the current date. */
  period: z
    .union([z.enum(PERIOD_PRESETS), z.object({startDate: z.iso.date(), endDate: z.iso.date()})])
    .nullable(),
  disposition: z.string().nullable(),
  isFlagged: z.boolean(),
  hasRecording: z.boolean(),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

export const NO_FILTER: HistoryFilter = {
  direction: null,
  agentId: null,
  period: null,
  disposition: null,
  isFlagged: false,
  hasRecording: false,
};

export const HISTORY_FILTER: RememberedValue<HistoryFilter> = {
  key: 'history.filter',
  schema: historyFilterSchema,
  defaultValue: NO_FILTER,
};

export function countActiveFilters(filter: HistoryFilter): number {
  return Object.values(filter).filter(Boolean).length;
}

export function getPeriodRange(
  period: NonNullable<HistoryFilter['period']>,
  today: string,
): ReportRange {
  return typeof period === 'string' ? getPresetRange(period, today) : period;
}

/** Resolves the filter's dates in timezone. */
export function getCallCriteria(
  {period, ...criteria}: HistoryFilter,
  timezone: string,
  now: EpochMs,
): CallCriteria {
  if (period === null) {
    return criteria;
  }
  const {startDate, endDate} = getPeriodRange(period, getLocalDate(now, timezone));
  return {
    ...criteria,
    minStartedAt: DateTime.fromISO(startDate, {zone: timezone}).toMillis(),
    maxStartedAt: DateTime.fromISO(endDate, {zone: timezone}).endOf('day').toMillis(),
  };
}
