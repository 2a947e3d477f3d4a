import {partition} from 'es-toolkit';

import type {EpochMs} from '../common';
import {LEAD_RESERVATION_TIMEOUT_MS} from './dialer.config';
import {
  canConnectLead,
  getDialerAgentState,
  type DialerAgent,
  type DialerParticipant,
} from './dialerAgent';
import {parseTimezoneKey, type DialerLead} from './dialerLead';
import {getCallCapacity} from './dialerPacing';
import {isSessionFinished, type DialerSession, type DialerSessionState} from './dialerSession';
import {CALLING_WINDOW, isWithinDailyWindow} from '../compliance/dailyWindow';
import {isAgentIdle} from '../presence/presence';
import {isAgentEligible} from '../routing/matchCallsToAgents';
import type {QueueEntry} from '../routing/queueEntry';

export interface DialerLimits {
  isInPlan: boolean;
  hasVoiceNumber: boolean;
  /** What is left of the plan's daily call limit. */
  remainingCallCount: number;
  usageResetsAt: EpochMs;
}

/** The input of one dialer run. */
export interface DialerRunState {
  session: DialerSession;
  participants: DialerParticipant[];
  /** The leads in state "reserved" or "dialing". */
  activeLeads: DialerLead[];
  queueEntries: QueueEntry[];
  limits: DialerLimits;
  now: EpochMs;
}

export interface DialerAgentPlan {
  sessionState: DialerSessionState;
  leavingAgents: DialerAgent[];
  /** The agents for whom a lead can be dialed or previewed now. */
  readyAgentIds: string[];
  /** Reserved leads that return to "pending". */
  expiredLeads: DialerLead[];
  /** Auto-mode calls that are being placed, are ringing or await an agent. */
  inFlightCount: number;
  /** The number of leads to reserve. */
  requiredLeadCount: number;
}

export function isWithinCallingHours(timezoneKey: string, at: EpochMs): boolean {
  return isWithinDailyWindow(CALLING_WINDOW, parseTimezoneKey(timezoneKey), at);
}

function isActive({session, limits}: DialerRunState, {agent, user}: DialerParticipant): boolean {
  return (
    limits.isInPlan &&
    getDialerAgentState(agent, session) === 'active' &&
    user?.requestedStatus === 'available' &&
    user.status !== 'offline'
  );
}

/** An agent whom routing is about to ring for a waiting caller is not ready. */
function isReady(state: DialerRunState, participant: DialerParticipant): boolean {
  const {agent, user} = participant;
  if (!user || !isAgentIdle(user)) {
    return false;
  }
  if (state.queueEntries.some(entry => entry.state === 'waiting' && isAgentEligible(user, entry))) {
    return false;
  }
  return agent.mode === 'auto'
    ? canConnectLead(participant)
    : state.activeLeads.every(({agentId}) => agentId !== agent.id);
}

function isReservationExpired(lead: DialerLead, activeAgentIds: string[], now: EpochMs): boolean {
  if (lead.state !== 'reserved') {
    return false;
  }
  return lead.agentId === null
    ? now - (lead.reservedAt ?? 0) >= LEAD_RESERVATION_TIMEOUT_MS
    : !activeAgentIds.includes(lead.agentId) || !isWithinCallingHours(lead.timezoneKey, now);
}

function getSessionState(session: DialerSession, hasAgents: boolean): DialerSessionState {
  if (isSessionFinished(session)) {
    return 'finished';
  }
  if (hasAgents) {
    return 'running';
  }
  return session.state === 'draft' ? 'draft' : 'paused';
}

/** Decides who leaves the session, who is ready, and how many leads they need. */
export function planDialerAgents(state: DialerRunState): DialerAgentPlan {
  const {session, participants, activeLeads, limits, now} = state;
  const [active, inactive] = partition(participants, participant => isActive(state, participant));
  const activeAgentIds = active.map(({agent}) => agent.id);
  const readyAgentIds = active
    .filter(participant => isReady(state, participant))
    .map(({agent}) => agent.id);
  const [expiredLeads, liveLeads] = partition(activeLeads, lead =>
    isReservationExpired(lead, activeAgentIds, now),
  );

  const isAuto = session.mode === 'auto';
  const inFlightCount = liveLeads.filter(({agentId}) => agentId === null).length;
  const callCapacity = isAuto ? getCallCapacity(session, readyAgentIds.length) : 0;
  const requestedCount = isAuto ? callCapacity - inFlightCount : readyAgentIds.length;
  const allowedCount = limits.hasVoiceNumber ? limits.remainingCallCount : 0;

  // A standing leg stays open during a call, and for calls that the ready agents do not cover.
  const isLegRequired = (participant: DialerParticipant) =>
    (participant.agent.leg !== null && participant.user?.activity === 'onCall') ||
    (inFlightCount > callCapacity && canConnectLead(participant));
  const leavingAgents = inactive
    .filter(participant => !isLegRequired(participant))
    .map(({agent}) => agent);

  return {
    sessionState: getSessionState(session, participants.length > leavingAgents.length),
    leavingAgents,
    readyAgentIds,
    expiredLeads,
    inFlightCount,
    requiredLeadCount: Math.max(0, Math.min(requestedCount, allowedCount)),
  };
}
