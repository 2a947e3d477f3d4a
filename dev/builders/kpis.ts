import {groupBy, range} from 'es-toolkit';

import {
  getKpiIncrements,
  listKpiRecords,
  mergeKpiDays,
  SECOND_MS,
  type Call,
  type CallHandling,
  type CallRing,
  type CallVisit,
  type KpiRecord,
  type KpiRollup,
} from '@domain';

import {buildCall, buildCallHandling, buildCallVisit} from './calls';
import {TEST_TIME} from './workspace';

export function buildCallRing(overrides: Partial<CallRing> = {}): CallRing {
  const span = {startedAt: TEST_TIME, endedAt: TEST_TIME};
  return {offerId: 'offer-1', agentId: 'maya', ...span, result: 'answered', ...overrides};
}

/** Maya Okafor answers Support after 10 s, talks for 60 s and saves "resolved" after 20 s. */
export function buildAnsweredVisit(
  {rings = [], ...overrides}: Partial<CallVisit> = {},
  handlingOverrides: Partial<CallHandling> = {},
): CallVisit {
  const handling = buildCallHandling({
    endedAt: TEST_TIME + 60 * SECOND_MS,
    talkSeconds: 60,
    wrapUpSeconds: 20,
    disposition: 'resolved',
    ...handlingOverrides,
  });
  return buildCallVisit({
    outcome: 'answered',
    waitSeconds: 10,
    rings: [...rings, buildCallRing({agentId: handling.agentId})],
    handling,
    ...overrides,
  });
}

/** The caller leaves Support after 45 s. */
export function buildAbandonedVisit(overrides: Partial<CallVisit> = {}): CallVisit {
  return buildCallVisit({outcome: 'abandoned', waitSeconds: 45, ...overrides});
}

export function buildCallWithVisits(visits: CallVisit[], overrides: Partial<Call> = {}): Call {
  const startedAt = visits[0]?.enqueuedAt ?? TEST_TIME;
  return buildCall({
    state: visits.some(({handling}) => handling) ? 'ended' : 'missed',
    phase: {name: 'ended'},
    startedAt,
    endedAt: startedAt + 70 * SECOND_MS,
    endReason: 'customerHangup',
    visits,
    ...overrides,
  });
}

/** Returns one ended call per visit, with the ids call-1, call-2 and so on. */
export function buildCallsOfVisits(visits: CallVisit[]): Call[] {
  return visits.map((visit, index) => buildCallWithVisits([visit], {id: `call-${index + 1}`}));
}

export function repeatVisit(count: number, visit: CallVisit): CallVisit[] {
  return range(count).map(() => visit);
}

/** Returns the documents that the server holds once it has counted calls. */
export function buildKpiDocuments(calls: Call[]): {
  kpiRollups: KpiRollup[];
  kpiRecords: KpiRecord[];
} {
  const increments = calls.flatMap(call => getKpiIncrements(null, call));
  return {
    kpiRollups: Object.values(groupBy(increments, ({id}) => id)).map(group => ({
      ...group[0]!,
      ...mergeKpiDays(group)[0],
    })),
    kpiRecords: calls.flatMap(listKpiRecords),
  };
}
