import {SECOND_MS, type EpochMs} from '../common';

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 60 * SECOND_MS;

export const AGENT_STATUSES = ['available', 'busy', 'away', 'offline'] as const;
export type AgentStatus = (typeof AGENT_STATUSES)[number];

/** The fields of a user document that routing reads. Only requestedStatus is owner-written. */
export interface AgentPresence {
  requestedStatus: AgentStatus;
  status: AgentStatus;
  statusSince: EpochMs;
  /** Why the server overrode the status that the user chose. */
  statusReason: 'ringTimeout' | 'heartbeatTimeout' | 'supervisor' | null;
  activeCallId: string | null;
  /** The user's part in activeCallId. */
  activity: 'ringing' | 'onCall' | 'wrapUp' | 'monitoring' | null;
  /** Set only while the user is available and unassigned. */
  idleSince: EpochMs | null;
}

/** Stored under the user's id and written by that user. */
export interface Heartbeat {
  /** The device that takes the user's calls. */
  deviceId: string;
  deviceName: string;
  /** A Firestore server timestamp, so the device clock cannot affect it. */
  at: {toMillis(): EpochMs};
}

export function buildOfflinePresence(now: EpochMs): AgentPresence {
  return {
    requestedStatus: 'offline',
    status: 'offline',
    statusSince: now,
    statusReason: null,
    activeCallId: null,
    activity: null,
    idleSince: null,
  };
}

export function isHeartbeatFresh(heartbeat: Heartbeat | undefined, now: EpochMs): boolean {
  return heartbeat !== undefined && now - heartbeat.at.toMillis() < HEARTBEAT_TIMEOUT_MS;
}

/** True if the user is available and unassigned. */
export function isAgentIdle({status, activeCallId}: AgentPresence): boolean {
  return status === 'available' && activeCallId === null;
}

/** Also false for an idle agent whose heartbeat has expired or who has just chosen another status. */
export function canRingAgent(
  presence: AgentPresence,
  heartbeat: Heartbeat | undefined,
  now: EpochMs,
): boolean {
  return (
    isAgentIdle(presence) &&
    presence.requestedStatus === 'available' &&
    isHeartbeatFresh(heartbeat, now)
  );
}
