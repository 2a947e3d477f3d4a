import {groupBy, orderBy, partition, uniq} from 'es-toolkit';

import {computeKpis, sumKpiDays, type KpiCounters, type KpiDay} from '@domain';
import {i18n} from '@shared/i18n';

import type {KpiDimension} from './kpiQueries';
import {METRIC_NAMES} from './metrics';

export interface BreakdownRow {
  id: string;
  name: string;
  /** True for a deleted queue or a removed member. Their past calls still count. */
  isRemoved: boolean;
  days: KpiDay[];
  counters: KpiCounters;
}

export const SORT_KEYS = ['callCount', ...METRIC_NAMES, 'missedRingCount'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

/** Returns one row for each of subjects, and one for each other id that has calls in days. */
export function buildBreakdown(
  dimension: KpiDimension,
  days: KpiDay[],
  subjects: {id: string; name: string}[],
): BreakdownRow[] {
  const daysById = groupBy(days, day => day[`${dimension}Id`] ?? '');
  const namesById = new Map(subjects.map(({id, name}) => [id, name]));
  return uniq([...namesById.keys(), ...Object.keys(daysById)]).map(id => ({
    id,
    name: namesById.get(id) ?? i18n.t(`insights.comparison.${dimension}.removed`),
    isRemoved: !namesById.has(id),
    days: daysById[id] ?? [],
    counters: sumKpiDays(daysById[id] ?? []),
  }));
}

export function getCallCount({offeredCount, outboundHandledCount}: KpiCounters): number {
  return offeredCount + outboundHandledCount;
}

export function getSortValue({counters}: BreakdownRow, key: SortKey): number | null {
  if (key === 'callCount') {
    return getCallCount(counters);
  }
  return key === 'missedRingCount' ? counters.missedRingCount : computeKpis(counters)[key];
}

/** Rows without a value come last in both directions. */
export function sortBreakdown(
  rows: BreakdownRow[],
  key: SortKey,
  direction: 'asc' | 'desc',
): BreakdownRow[] {
  const [emptyRows, valuedRows] = partition(rows, row => getSortValue(row, key) === null);
  return [...orderBy(valuedRows, [row => getSortValue(row, key)], [direction]), ...emptyRows];
}
