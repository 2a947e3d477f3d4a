import {compact, memoize, sumBy, uniqBy} from 'es-toolkit';

import type {KpiMeasurement, KpiOutcome} from './kpiCounters';
import {getKpiLevel, getKpiScopeKey, WORKSPACE_KPI_SCOPE, type KpiScope} from './kpiScope';
import {getLocalHour, type LocalHour} from './reportRange';
import type {Call} from '../calls/call';
import type {CallHandling, CallRing, CallVisit} from '../calls/callVisit';
import type {EpochMs} from '../common';

/** What one call contributes to one scope. Roll-ups and records both derive from it. */
export interface KpiFact extends LocalHour {
  scope: KpiScope;
  /** The first queue entry within the scope, or the start of a call that has none. */
  countedAt: EpochMs;
  queueName: string | null;
  /** The conversation that represents the call: the one that converted, else the latest. */
  handling: CallHandling | null;
  measurement: KpiMeasurement;
}

type UndatedFact = Omit<KpiFact, keyof LocalHour>;

function listVisitScopes({queueId, rings, handling}: CallVisit): KpiScope[] {
  const agentIds = compact([...rings.map(({agentId}) => agentId), handling?.agentId]);
  return [null, ...agentIds].flatMap(agentId => [
    {queueId: null, agentId},
    {queueId, agentId},
  ]);
}

/** Returns the visits within scope, without the rings and conversations of other agents. */
function selectVisits({visits}: Call, {queueId, agentId}: KpiScope): CallVisit[] {
  const queueVisits = visits.filter(visit => queueId === null || visit.queueId === queueId);
  if (agentId === null) {
    return queueVisits;
  }
  return queueVisits
    .map(visit => ({
      ...visit,
      rings: visit.rings.filter(ring => ring.agentId === agentId),
      handling: visit.handling?.agentId === agentId ? visit.handling : null,
    }))
    .filter(({rings, handling}) => rings.length > 0 || handling !== null);
}

function isRingMissed({result}: CallRing): boolean {
  return result === 'declined' || result === 'timedOut';
}

/** Returns null while the outcome is unknown. */
function getOutcome(call: Call, scope: KpiScope, visits: CallVisit[]): KpiOutcome | null {
  if (visits.some(({handling}) => handling !== null)) {
    return 'answered';
  }
  if (scope.agentId !== null && visits.some(({rings}) => rings.some(isRingMissed))) {
    return 'missed';
  }
  const outcome = visits.at(-1)?.outcome ?? null;
  const mayEnterAnotherQueue = getKpiLevel(scope) === 'workspace' && call.phase.name === 'ivr';
  // "answered" here means that the server withdrew the agent's ring and another agent answered.
  return mayEnterAnotherQueue || outcome === 'answered' ? null : outcome;
}

function getScopeFact(call: Call, scope: KpiScope): UndatedFact | null {
  const visits = selectVisits(call, scope);
  const [firstVisit] = visits;
  const outcome = getOutcome(call, scope, visits);
  if (!firstVisit || outcome === null) {
    return null;
  }
  const answeredIndex = visits.findIndex(visit => visit.handling !== null);
  const waitingVisits = answeredIndex >= 0 ? visits.slice(0, answeredIndex + 1) : visits;
  const handlings = visits.flatMap(visit => visit.handling ?? []);
  const endedHandlings = handlings.filter(({endedAt}) => endedAt !== null);
  const handling = handlings.find(({isConversion}) => isConversion) ?? handlings.at(-1) ?? null;
  return {
    scope,
    countedAt: firstVisit.enqueuedAt,
    queueName: waitingVisits.at(-1)?.queueName ?? null,
    handling,
    measurement: {
      outcome,
      direction: call.direction,
      waitSeconds: sumBy(waitingVisits, ({waitSeconds}) => waitSeconds ?? 0),
      serviceLevelSeconds: firstVisit.serviceLevelSeconds,
      talkSeconds:
        endedHandlings.length > 0 ? sumBy(handlings, ({talkSeconds}) => talkSeconds ?? 0) : null,
      wrapUpSeconds: sumBy(handlings, ({wrapUpSeconds}) => wrapUpSeconds ?? 0),
      handlingCount: endedHandlings.length,
      missedRingCount: visits.flatMap(({rings}) => rings).filter(isRingMissed).length,
      isConversion: handling?.isConversion ?? false,
    },
  };
}

function getUnofferedOutcome({isAfterHours, endReason, callEvents}: Call): KpiOutcome {
  if (isAfterHours) {
    return 'afterHours';
  }
  const wasInMenu = callEvents.some(({type}) => type === 'menuEntered');
  return wasInMenu && endReason === 'customerHangup' ? 'menuHangup' : 'unqueued';
}

function getUnofferedFact(call: Call): UndatedFact {
  return {
    scope: WORKSPACE_KPI_SCOPE,
    countedAt: call.startedAt,
    queueName: null,
    handling: null,
    measurement: {
      outcome: getUnofferedOutcome(call),
      waitSeconds: 0,
      talkSeconds: null,
      wrapUpSeconds: null,
      serviceLevelSeconds: 0,
    },
  };
}

function listUndatedFacts(call: Call): UndatedFact[] {
  if (call.visits.length === 0) {
    return call.direction === 'inbound' && call.endedAt !== null ? [getUnofferedFact(call)] : [];
  }
  const scopes = uniqBy(call.visits.flatMap(listVisitScopes), getKpiScopeKey);
  return scopes.flatMap(scope => getScopeFact(call, scope) ?? []);
}

/** Returns one fact for each scope in which the call's outcome is known. */
export function listKpiFacts(call: Call): KpiFact[] {
  // Most scopes share one countedAt, and a time zone lookup costs more than the rest of a fact.
  const getCountedHour = memoize((at: EpochMs) => getLocalHour(at, call.policy.timezone));
  return listUndatedFacts(call).map(fact => ({...fact, ...getCountedHour(fact.countedAt)}));
}
