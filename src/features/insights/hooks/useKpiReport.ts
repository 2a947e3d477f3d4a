import {useMemo} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import {sumKpiDays, type KpiCounters, type KpiDay, type KpiScope, type ReportRange} from '@domain';

import {useLocalHour} from './useLocalHour';
import {buildRollupQuery, type KpiFilter} from '../services/kpiQueries';

export interface KpiReport extends KpiFilter {
  /** The stored shards, so a date may occur several times. */
  days: KpiDay[];
  counters: KpiCounters;
}

/** Listens to the roll-ups of one scope. The report keeps its identity until one of them changes. */
export function useKpiReport(filter: KpiFilter): QueryResult<KpiReport> {
  const {queueId, agentId} = filter.scope;
  const {startDate, endDate} = filter.range;
  const rollups = useCollection('kpiRollups', buildRollupQuery(filter));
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

export function useTodayRange(): ReportRange {
  const {date} = useLocalHour();
  return {startDate: date, endDate: date};
}

export function useTodayReport(scope: KpiScope): QueryResult<KpiReport> {
  return useKpiReport({scope, range: useTodayRange()});
}
