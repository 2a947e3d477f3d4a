import {maxBy} from 'es-toolkit';
import {useMemo} from 'react';

import type {QueryResult} from '@core/data';
import {useQueues} from '@core/workspace';
import {
  estimateStaffing,
  WORKSPACE_KPI_SCOPE,
  type Queue,
  type ReportRange,
  type StaffingEstimate,
} from '@domain';

import {useKpiBreakdown} from './useKpiBreakdown';
import {useLocalHour} from './useLocalHour';

export interface QueueStaffingEstimate extends StaffingEstimate {
  queue: Queue;
}

/** Returns the understaffed hour in which more agents would answer the most calls in time. */
export function selectTopAdvice(
  estimates: QueueStaffingEstimate[],
): QueueStaffingEstimate | undefined {
  return maxBy(
    estimates.filter(({additionalAgentCount}) => additionalAgentCount > 0),
    ({offeredCount, estimatedServiceLevel, measuredServiceLevel}) =>
      offeredCount * (estimatedServiceLevel - measuredServiceLevel),
  );
}

/** Estimates every hour of every queue that had calls in range. A null range skips it. */
export function useStaffing(range: ReportRange | null): QueryResult<QueueStaffingEstimate[]> {
  const now = useLocalHour();
  const queues = useQueues().data;
  const breakdown = useKpiBreakdown('queue', range && {scope: WORKSPACE_KPI_SCOPE, range});
  const estimates = useMemo(
    () =>
      breakdown.data?.flatMap(row => {
        const queue = queues?.find(({id}) => id === row.id);
        return queue
          ? estimateStaffing(row.days, queue, now).map(estimate => ({...estimate, queue}))
          : [];
      }),
    [breakdown.data, now, queues],
  );
  return {...breakdown, data: estimates};
}
