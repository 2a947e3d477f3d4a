import type {EpochMs} from '../common';
import type {AgentPresence, AgentStatus} from './presence';

type PresenceChange = Partial<Omit<AgentPresence, 'statusSince' | 'idleSince'>>;

/**
 * Returns only the presence fields. Ringing leaves statusSince alone, so an agent whose caller hangs
 * up keeps their position in the idle order.
 */
function changePresence(
  presence: AgentPresence,
  change: PresenceChange,
  now: EpochMs,
): AgentPresence {
  const {requestedStatus, status, statusReason, activeCallId, activity} = {...presence, ...change};
  const startsWrapUp = activity === 'wrapUp' && presence.activity !== 'wrapUp';
  const statusSince = status !== presence.status || startsWrapUp ? now : presence.statusSince;
  const idleSince = status === 'available' && activeCallId === null ? statusSince : null;
  return {requestedStatus, status, statusSince, statusReason, activeCallId, activity, idleSince};
}

/** Applies requestedStatus and the heartbeat. A user in a call keeps their status until released. */
export function resolvePresence(
  presence: AgentPresence,
  hasFreshHeartbeat: boolean,
  now: EpochMs,
): AgentPresence {
  const {requestedStatus, status, statusReason, activeCallId} = presence;
  if (activeCallId !== null) {
    return changePresence(presence, {}, now);
  }
  if (!hasFreshHeartbeat && requestedStatus !== 'offline') {
    return changePresence(presence, {status: 'offline', statusReason: 'heartbeatTimeout'}, now);
  }
  const keepsReason = status === requestedStatus && statusReason !== 'heartbeatTimeout';
  const change = {status: requestedStatus, statusReason: keepsReason ? statusReason : null};
  return changePresence(presence, change, now);
}

/** Rewrites requestedStatus too, so that the user's next choice is a change that fires the trigger. */
export function overrideStatus(
  presence: AgentPresence,
  requestedStatus: AgentStatus,
  statusReason: 'ringTimeout' | 'supervisor',
  now: EpochMs,
): AgentPresence {
  const status = presence.activeCallId === null ? requestedStatus : presence.status;
  return changePresence(presence, {requestedStatus, status, statusReason}, now);
}

export function assignAgent(
  presence: AgentPresence,
  activeCallId: string,
  activity: NonNullable<AgentPresence['activity']>,
  now: EpochMs,
): AgentPresence {
  const status = activity === 'ringing' ? presence.status : 'busy';
  const statusReason = presence.activeCallId === null ? null : presence.statusReason;
  return changePresence(presence, {activeCallId, activity, status, statusReason}, now);
}

/** Returns the agent to the status that they last chose. */
export function releaseAgent(presence: AgentPresence, now: EpochMs): AgentPresence {
  const change = {activeCallId: null, activity: null, status: presence.requestedStatus};
  return changePresence(presence, change, now);
}
