import type {EpochMs} from '../common';
import {isSessionFinished, type DialerMode, type DialerSession} from './dialerSession';
import {isAgentIdle} from '../presence/presence';
import type {User} from '../team/user';

export interface DialerLeg {
  id: string;
  isConnected: boolean;
  /** The occurredAt of the latest applied media event, which exposes stale ones. */
  mediaChangedAt: EpochMs;
}

/** A member's part in a session. Stored under their user id, so they are in at most one. */
export interface DialerAgent {
  id: string;
  sessionId: string;
  /** The mode that the agent started. They leave when the session's mode differs. */
  mode: DialerMode;
  /**
   * No call is placed for a "draining" agent, but they still take those in flight. A "stopped"
   * agent takes none, and remains only until their current call ends.
   */
  state: 'active' | 'draining' | 'stopped';
  /** The standing leg. Null in preview mode. */
  leg: DialerLeg | null;
}

export interface DialerParticipant {
  agent: DialerAgent;
  /** Null for a removed member. */
  user: User | null;
}

/** An active agent also drains once the session has finished or changed its mode. */
export function getDialerAgentState(
  agent: DialerAgent,
  session: DialerSession,
): DialerAgent['state'] {
  const isSuperseded = isSessionFinished(session) || agent.mode !== session.mode;
  return agent.state === 'active' && isSuperseded ? 'draining' : agent.state;
}

/** True if an answered lead can be joined to the agent's standing leg. */
export function canConnectLead({agent, user}: DialerParticipant): boolean {
  return (
    agent.state !== 'stopped' &&
    agent.leg?.isConnected === true &&
    user?.requestedStatus === 'available' &&
    isAgentIdle(user)
  );
}
