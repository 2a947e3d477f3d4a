import type {CollectionQuery} from '@core/backend';
import {getKpiFilterKey, type KpiScope, type KpiSelection, type ReportRange} from '@domain';

export type KpiDimension = 'queue' | 'agent';

export interface KpiFilter {
  scope: KpiScope;
  range: ReportRange;
}

function buildDateFilters({startDate, endDate}: ReportRange) {
  return [
    ['date', '>=', startDate],
    ['date', '<=', endDate],
  ] as const;
}

export function buildRollupQuery({scope, range}: KpiFilter): CollectionQuery<'kpiRollups'> {
  return {
    where: [
      ['agentId', '==', scope.agentId],
      ['queueId', '==', scope.queueId],
      ...buildDateFilters(range),
    ],
  };
}

/** Selects the roll-ups of every queue, or every agent, within the other half of scope. */
export function buildBreakdownQuery(
  dimension: KpiDimension,
  {scope: {queueId, agentId}, range}: KpiFilter,
): CollectionQuery<'kpiRollups'> {
  const [fixedField, fixedId] =
    dimension === 'queue' ? (['agentId', agentId] as const) : (['queueId', queueId] as const);
  return {
    where: [
      ['level', '==', fixedId === null ? dimension : 'queueAgent'],
      [fixedField, '==', fixedId],
      ...buildDateFilters(range),
    ],
  };
}

export function buildRecordQuery(
  {scope, range}: KpiFilter,
  selection: KpiSelection,
): CollectionQuery<'kpiRecords'> {
  return {
    where: [
      // The filter key implies this filter, but the rules require it from an agent.
      ...(scope.agentId === null ? [] : [['agentId', '==', scope.agentId] as const]),
      ['filterKeys', 'array-contains', getKpiFilterKey(scope, selection)],
      ...buildDateFilters(range),
    ],
    orderBy: [
      ['date', 'desc'],
      ['countedAt', 'desc'],
    ],
  };
}
