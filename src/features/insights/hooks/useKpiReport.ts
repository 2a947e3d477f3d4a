import {useMemo} from 'react';

import type {CollectionQuery} from '@core/backend';
import {useCollection, type QueryResult} from '@core/data';
import {sumKpiDays, type KpiCounters, type KpiDay, type KpiScope, type ReportRange} from '@domain';

import {useLocalHour} from './useLocalHour';
import {buildDayRollupQuery, buildRollupQuery, type KpiFilter} from '../services/kpiQueries';

export interface KpiReport extends KpiFilter {
  /** The stored shards, so a date may occur several times. */
  days: KpiDay[];
  counters: KpiCounters;
}

/** The report keeps its identity until one of the roll-ups changes. */
function useRollupReport(
  filter: KpiFilter,
  query: CollectionQuery<'kpiRollups'>,
): QueryResult<KpiReport> {
  const rollups = useCollection('kpiRollups', query);
  const {queueId, agentId} = filter.scope;
  const {startDate, endDate} = filter.range;
  const days = rollups.data;
  const report = useMemo(
    () =>
      days && {
        scope: {queueId, agentId},
        range: {startDate, endDate},
        days,
        counters: sumKpiDays(days),
      },
    [agentId, days, endDate, queueId, startDate],
  );
  return {...rollups, data: report};
}

/** Listens to the roll-ups of one scope. */
export function useKpiReport(filter: KpiFilter): QueryResult<KpiReport> {
  return useRollupReport(filter, buildRollupQuery(filter));
}

export function useTodayRange(): ReportRange {
  const {date} = useLocalHour();
  return {startDate: date, endDate: date};
}

export function useTodayReport(scope: KpiScope): QueryResult<KpiReport> {
  const range = useTodayRange();
  return useRollupReport({scope, range}, buildDayRollupQuery(scope, range.startDate));
}
