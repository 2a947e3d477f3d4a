import {compact, groupBy} from 'es-toolkit';

import {computeKpis, getHandledCount} from './computeKpis';
import {getKpiCounters, type KpiOutcome} from './kpiCounters';
import {listKpiFacts, type KpiFact} from './kpiFacts';
import {getKpiScopeKey, type KpiScope} from './kpiScope';
import type {Call} from '../calls/call';
import type {EpochMs} from '../common';

/** A set of calls that a figure counts. */
export type KpiCategory =
  | KpiOutcome
  | 'offered'
  | 'unanswered'
  | 'outsideServiceLevel'
  | 'handled'
  | 'outbound'
  | 'conversion';

export type KpiSelection = {category: KpiCategory} | {dispositionId: string};

/** One row of a drill-down. The scopes in which a call has the same figures share one record. */
export interface KpiRecord extends Pick<
  Call,
  'direction' | 'contactName' | 'customerPhone' | 'callerIdNumberId'
> {
  id: string;
  callId: string;
  /** The agent whose own figures these are, and who may therefore read the record. */
  agentId: string | null;
  /** One getKpiFilterKey for each drill-down that lists the record. */
  filterKeys: string[];
  date: string;
  countedAt: EpochMs;
  outcome: KpiOutcome;
  queueName: string | null;
  /** The name of the agent who spoke with the customer. */
  agentName: string | null;
  waitSeconds: number;
  handleSeconds: number | null;
  disposition: string | null;
}

export function getKpiFilterKey(scope: KpiScope, selection: KpiSelection): string {
  const name =
    'category' in selection ? selection.category : `disposition:${selection.dispositionId}`;
  return `${getKpiScopeKey(scope)}|${name}`;
}

function listFilterKeys({scope, measurement, handling}: KpiFact): string[] {
  const counters = getKpiCounters(measurement);
  const {offeredCount} = counters;
  const categories = compact<KpiCategory | false>([
    measurement.direction !== 'outbound' && measurement.outcome,
    offeredCount > 0 && 'offered',
    offeredCount > counters.answeredCount && 'unanswered',
    offeredCount > counters.withinServiceLevelCount && 'outsideServiceLevel',
    getHandledCount(counters) > 0 && 'handled',
    counters.outboundHandledCount > 0 && 'outbound',
    counters.conversionCount > 0 && 'conversion',
  ]);
  const selections: KpiSelection[] = categories.map(category => ({category}));
  if (handling?.disposition) {
    selections.push({dispositionId: handling.disposition});
  }
  return selections.map(selection => getKpiFilterKey(scope, selection));
}

function getFigures({date, countedAt, queueName, handling, measurement}: KpiFact) {
  return {
    date,
    countedAt,
    outcome: measurement.outcome,
    queueName,
    agentName: handling?.agentName ?? null,
    waitSeconds: measurement.waitSeconds,
    handleSeconds: computeKpis(getKpiCounters(measurement)).averageHandleSeconds,
    disposition: handling?.disposition ?? null,
  };
}

export function listKpiRecords(call: Call): KpiRecord[] {
  const {id: callId, direction, contactName, customerPhone, callerIdNumberId} = call;
  const factGroups = groupBy(listKpiFacts(call), fact =>
    JSON.stringify([fact.scope.agentId ?? fact.handling?.agentId, getFigures(fact)]),
  );
  return Object.values(factGroups).map(facts => {
    const [firstFact] = facts as [KpiFact];
    return {
      id: `${callId}|${getKpiScopeKey(firstFact.scope)}`,
      callId,
      agentId: compact(facts.map(({scope}) => scope.agentId))[0] ?? null,
      filterKeys: facts.flatMap(listFilterKeys),
      direction,
      contactName,
      customerPhone,
      callerIdNumberId,
      ...getFigures(firstFact),
    };
  });
}
