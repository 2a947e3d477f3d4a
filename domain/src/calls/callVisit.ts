import type {EpochMs} from '../common';

export type CallOutcome = 'answered' | 'abandoned' | 'callback' | 'overflow';

/** "declined" and "timedOut" count as missed by the agent. "cancelled" does not. */
export type RingResult = 'answered' | 'declined' | 'timedOut' | 'cancelled';

/** The ring in progress. Answers, declines and timeouts that name another id are ignored. */
export interface CallOffer {
  id: string;
  agentId: string;
  agentName: string;
  startedAt: EpochMs;
  deadline: EpochMs;
}

/** A finished CallOffer. */
export interface CallRing {
  offerId: string;
  agentId: string;
  startedAt: EpochMs;
  endedAt: EpochMs;
  result: RingResult;
}

/** One agent's conversation with the customer, and the wrap-up that follows it. */
export interface CallHandling {
  agentId: string;
  agentName: string;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
  /** Includes hold time. Null until endedAt. */
  talkSeconds: number | null;
  /** Set only while the agent is in wrap-up. */
  wrapUpDeadline: EpochMs | null;
  /** Null until the wrap-up is saved or times out. A late save does not change it. */
  wrapUpSeconds: number | null;
  /** The savedAt of the WrapUp document that was applied. */
  wrapUpSavedAt: EpochMs | null;
  disposition: string | null;
  isConversion: boolean;
  note: string | null;
}

/** "requeue" follows an unanswered transfer or the loss of the agent. */
export type VisitOrigin = 'initial' | 'overflow' | 'transfer' | 'requeue';

/**
 * One pass through a queue or one direct ring of a user. An outbound call gets a visit of kind
 * "outbound" when it connects, with the call's startedAt as enqueuedAt.
 */
export interface CallVisit {
  kind: 'queue' | 'user' | 'outbound';
  origin: VisitOrigin;
  queueId: string | null;
  queueName: string | null;
  /** The skill that the route target added to the queue's own. */
  skill: string | null;
  /** The target of a visit of kind "user". */
  userId: string | null;
  enqueuedAt: EpochMs;
  serviceLevelSeconds: number;
  /** outcome and waitSeconds are null while the caller waits, and never change afterwards. */
  outcome: CallOutcome | null;
  waitSeconds: number | null;
  rings: CallRing[];
  /** Set if and only if outcome is "answered". */
  handling: CallHandling | null;
}
