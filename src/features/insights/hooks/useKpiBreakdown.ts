import {useMemo} from 'react';

import {combineResults, useCollection, type QueryResult} from '@core/data';
import {useQueues} from '@core/workspace';

import {useReportAgents} from './useReportAgents';
import {buildBreakdown, type BreakdownRow} from '../services/breakdown';
import {buildBreakdownQuery, type KpiDimension, type KpiFilter} from '../services/kpiQueries';

/** Listens to the figures of every queue or every agent. A null filter skips it. */
export function useKpiBreakdown(
  dimension: KpiDimension,
  filter: KpiFilter | null,
): QueryResult<BreakdownRow[]> {
  const subjects = {queue: useQueues(), agent: useReportAgents()}[dimension];
  const days = useCollection('kpiRollups', filter && buildBreakdownQuery(dimension, filter));
  const rows = useMemo(
    () => days.data && subjects.data && buildBreakdown(dimension, days.data, subjects.data),
    [days.data, dimension, subjects.data],
  );
  return {...combineResults<{days: unknown; subjects: unknown}>({days, subjects}), data: rows};
}
