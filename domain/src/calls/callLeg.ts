import type {EpochMs} from '../common';

export const MONITOR_MODES = ['listen', 'whisper', 'barge'] as const;
export type MonitorMode = (typeof MONITOR_MODES)[number];

export interface CustomerLeg {
  id: string;
  /** An outbound leg is "pending" until the agent's audio connects and it is dialed. */
  state: 'pending' | 'dialing' | 'ringing' | 'connected' | 'ended';
}

/** An app leg that outlives its calls, such as an agent's leg in an auto dialer session. */
export interface StandingLeg {
  id: string;
  /** Restored on the leg when it leaves the call, so that later events reach its owner. */
  clientReference: string;
}

/** The audio connection of an agent's or a supervisor's app. */
export interface AppLeg {
  id: string;
  userId: string;
  /** Null for the agent's leg. */
  monitorMode: MonitorMode | null;
  state: 'connecting' | 'connected' | 'reconnecting' | 'ended';
  /** When a leg that is connecting or reconnecting times out. */
  deadline: EpochMs | null;
  /** The clientReference of a StandingLeg, else null. */
  standingReference: string | null;
  /** The occurredAt and ids of the latest media events, which expose stale and duplicate ones. */
  mediaChangedAt: EpochMs;
  mediaEventIds: string[];
}
