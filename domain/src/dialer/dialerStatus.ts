import {minBy, partition, sumBy} from 'es-toolkit';

import type {EpochMs} from '../common';
import {DIALER_REFRESH_INTERVAL_MS} from './dialer.config';
import {parseTimezoneKey, type DialerLead} from './dialerLead';
import type {DialerSession} from './dialerSession';
import {isWithinCallingHours, type DialerAgentPlan, type DialerRunState} from './planDialerAgents';
import {CALLING_WINDOW, getNextWindowTime} from '../compliance/dailyWindow';

/** Why no further lead can be dialed. */
export interface DialerWait {
  /** "leadsInProgress": every open lead is being previewed or dialed. */
  reason:
    | 'noVoiceNumber'
    | 'dailyLimit'
    | 'outsideHours'
    | 'retryDelay'
    | 'leadsInProgress'
    | 'inboundCallers'
    | 'agentsBusy';
  /** Null if it depends on an event instead of the time. */
  resumesAt: EpochMs | null;
}

/** The result of a session's latest run. Stored under the session's id. */
export interface DialerStatus {
  id: string;
  /** Incremented by every run that writes, so that concurrent runs conflict. */
  revision: number;
  wait: DialerWait | null;
  inFlightCount: number;
  outsideHoursCount: number;
  /** When the next run is due without any event. Null once the session has finished. */
  refreshAt: EpochMs | null;
}

export interface DialerRunResult {
  /** The auto-mode calls that the run places. */
  dialCount: number;
  /** The earliest lead inside calling hours that is still pending after the run. */
  nextLead: DialerLead | null;
  /** True if the run changed leads in a way that only another run can act on. */
  needsRerun: boolean;
}

/** Splits the time zone keys that have open leads by whether they are inside calling hours. */
export function partitionTimezoneKeys({openLeadCounts}: DialerSession, now: EpochMs) {
  const keys = Object.keys(openLeadCounts).filter(key => openLeadCounts[key] !== 0);
  const [insideKeys, outsideKeys] = partition(keys, key => isWithinCallingHours(key, now));
  return {insideKeys, outsideKeys};
}

function getNextCallingTime(timezoneKey: string, from: EpochMs): EpochMs | null {
  return getNextWindowTime(CALLING_WINDOW, parseTimezoneKey(timezoneKey), from);
}

function getLeadWait({session, now}: DialerRunState, nextLead: DialerLead | null): DialerWait {
  const waits = partitionTimezoneKeys(session, now).outsideKeys.map((key): DialerWait => ({
    reason: 'outsideHours',
    resumesAt: getNextCallingTime(key, now),
  }));
  if (nextLead) {
    const resumesAt = getNextCallingTime(nextLead.timezoneKey, nextLead.nextAttemptAt);
    waits.push({reason: 'retryDelay', resumesAt});
  }
  const earliestWait = minBy(waits, ({resumesAt}) => resumesAt ?? Infinity);
  return earliestWait ?? {reason: 'leadsInProgress', resumesAt: null};
}

function getAgentWait({session, participants, queueEntries}: DialerRunState): DialerWait | null {
  const queueIds = participants.flatMap(({user}) => user?.queueIds ?? []);
  if (queueEntries.some(({queueId}) => queueIds.includes(queueId))) {
    return {reason: 'inboundCallers', resumesAt: null};
  }
  const isAnyAgentBusy = participants.some(({user}) => user?.activeCallId);
  return session.mode === 'auto' && isAnyAgentBusy ? {reason: 'agentsBusy', resumesAt: null} : null;
}

function getDialerWait(
  state: DialerRunState,
  {readyAgentIds}: DialerAgentPlan,
  nextLead: DialerLead | null,
): DialerWait | null {
  const {limits, activeLeads, now} = state;
  if (!limits.hasVoiceNumber) {
    return {reason: 'noVoiceNumber', resumesAt: null};
  }
  if (limits.remainingCallCount <= 0) {
    return {reason: 'dailyLimit', resumesAt: limits.usageResetsAt};
  }
  if (!nextLead || nextLead.nextAttemptAt > now) {
    return getLeadWait(state, nextLead);
  }
  return readyAgentIds.length + activeLeads.length === 0 ? getAgentWait(state) : null;
}

export function computeDialerStatus(
  state: DialerRunState,
  plan: DialerAgentPlan,
  {dialCount, nextLead, needsRerun}: DialerRunResult,
): Omit<DialerStatus, 'id' | 'revision'> {
  const {session, now} = state;
  const inFlightCount = plan.inFlightCount + dialCount;
  if (plan.sessionState === 'finished') {
    return {wait: null, inFlightCount, outsideHoursCount: 0, refreshAt: null};
  }
  const wait = needsRerun ? null : getDialerWait(state, plan, nextLead);
  const {outsideKeys} = partitionTimezoneKeys(session, now);
  const nextIntervalAt = now - (now % DIALER_REFRESH_INTERVAL_MS) + DIALER_REFRESH_INTERVAL_MS;
  return {
    wait,
    inFlightCount,
    outsideHoursCount: sumBy(outsideKeys, key => session.openLeadCounts[key] ?? 0),
    refreshAt: needsRerun ? now : Math.min(nextIntervalAt, wait?.resumesAt ?? Infinity),
  };
}
