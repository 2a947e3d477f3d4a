import {useMemo} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import {sumKpiDays, type KpiCounters, type KpiDay, type KpiScope, type ReportRange} from '@domain';

import {useDayRollups} from './useDayRollups';
import {useLocalHour} from './useLocalHour';
import {buildRollupQuery, type KpiFilter} from '../services/kpiQueries';

export interface KpiReport extends KpiFilter {
  /** The stored shards, so a date may occur several times. */
  days: KpiDay[];
  counters: KpiCounters;
}

/** The report keeps its identity until one of the roll-ups changes. */
function useReportOfRollups(
  filter: KpiFilter,
  rollups: QueryResult<KpiDay[]>,
): QueryResult<KpiReport> {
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
  return useReportOfRollups(filter, useCollection('kpiRollups', buildRollupQuery(filter)));
}

export function useTodayRange(): ReportRange {
  const {date} = useLocalHour();
  return {startDate: date, endDate: date};
}

export function useTodayReport(scope: KpiScope): QueryResult<KpiReport> {
  const range = useTodayRange();
  return useReportOfRollups({scope, range}, useDayRollups(scope, range.startDate));
}
