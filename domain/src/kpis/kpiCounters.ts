import type {CallDirection} from '../calls/call';
import {WRAP_UP_TIMEOUT_MS} from '../calls/calls.config';
import type {CallOutcome} from '../calls/callVisit';
import {SECOND_MS} from '../common';

/** "missed" occurs only in an agent's scope: the call rang them and they did not answer it. */
export const OFFERED_OUTCOMES = [
  'answered',
  'missed',
  'abandoned',
  'callback',
  'overflow',
] as const satisfies (CallOutcome | 'missed')[];

/** Inbound calls that neither entered a queue nor rang a user. "unqueued" is the remainder. */
type UnofferedOutcome = 'menuHangup' | 'afterHours' | 'unqueued';

export type OfferedOutcome = (typeof OFFERED_OUTCOMES)[number];
export type KpiOutcome = OfferedOutcome | UnofferedOutcome;

const ZERO_COUNTERS = {
  offeredCount: 0,
  answeredCount: 0,
  missedCount: 0,
  abandonedCount: 0,
  callbackCount: 0,
  overflowCount: 0,
  menuHangupCount: 0,
  afterHoursCount: 0,
  unqueuedCount: 0,
  /** Declined and timed-out rings, including those of calls that were answered later. */
  missedRingCount: 0,
  withinServiceLevelCount: 0,
  answerWaitSeconds: 0,
  inboundHandledCount: 0,
  inboundHandleSeconds: 0,
  outboundHandledCount: 0,
  outboundHandleSeconds: 0,
  conversionCount: 0,
};

/** Every counter is additive, so any set of calls is described by the sum of their counters. */
export type KpiCounters = typeof ZERO_COUNTERS;

export interface KpiMeasurement {
  outcome: KpiOutcome;
  waitSeconds: number;
  /** Null until the conversation has ended. */
  talkSeconds: number | null;
  wrapUpSeconds: number | null;
  serviceLevelSeconds: number;
  /** Defaults to inbound. An outbound call is never offered. */
  direction?: CallDirection;
  /** The number of conversations in talkSeconds, each with its own wrap-up. Defaults to 1. */
  handlingCount?: number;
  missedRingCount?: number;
  isConversion?: boolean;
}

export function getKpiCounters({
  outcome,
  waitSeconds,
  talkSeconds,
  wrapUpSeconds,
  serviceLevelSeconds,
  direction = 'inbound',
  handlingCount = 1,
  missedRingCount = 0,
  isConversion = false,
}: KpiMeasurement): KpiCounters {
  const counters = {...ZERO_COUNTERS, missedRingCount, conversionCount: Number(isConversion)};
  if (direction === 'inbound') {
    counters[`${outcome}Count`] = 1;
    counters.offeredCount = Number(OFFERED_OUTCOMES.some(offered => offered === outcome));
  }
  if (outcome === 'answered' && direction === 'inbound') {
    counters.answerWaitSeconds = waitSeconds;
    counters.withinServiceLevelCount = Number(waitSeconds <= serviceLevelSeconds);
  }
  if (outcome === 'answered' && talkSeconds !== null) {
    const maxWrapUpSeconds = (handlingCount * WRAP_UP_TIMEOUT_MS) / SECOND_MS;
    counters[`${direction}HandledCount`] = 1;
    counters[`${direction}HandleSeconds`] =
      talkSeconds + Math.min(wrapUpSeconds ?? 0, maxWrapUpSeconds);
  }
  return counters;
}

/** Adds values with the same key, and omits each key whose sum is 0. */
export function sumCountMaps<Key extends string>(
  countMaps: Partial<Record<Key, number>>[],
): Partial<Record<Key, number>> {
  const sums = new Map<string, number>();
  for (const countMap of countMaps) {
    for (const key of Object.keys(countMap) as Key[]) {
      sums.set(key, (sums.get(key) ?? 0) + (countMap[key] ?? 0));
    }
  }
  const entries = [...sums].filter(([, sum]) => sum !== 0);
  return Object.fromEntries(entries) as Partial<Record<Key, number>>;
}

export function sumKpiCounters(counters: Partial<KpiCounters>[]): KpiCounters {
  return {...ZERO_COUNTERS, ...sumCountMaps(counters)};
}
