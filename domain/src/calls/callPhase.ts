import type {EpochMs} from '../common';
import type {IvrPosition} from '../ivr/stepIvr';
import type {RouteTarget} from '../routing/routeTarget';

export type CallEndReason =
  | 'customerHangup'
  | 'agentHangup'
  | 'callbackRequested'
  | 'voicemail'
  | 'message'
  | 'unassignedNumber'
  | 'agentLost'
  | 'busy'
  | 'noAnswer'
  | 'answeringMachine'
  | 'leadAbandoned'
  | 'failed';

/** Holds the queue's settings as they were when the caller entered it. */
export interface QueuedPhase {
  name: 'queued';
  queueId: string;
  queueName: string;
  enqueuedAt: EpochMs;
  /** See QueueEntry. */
  orderedAt: EpochMs;
  priority: number;
  requiredSkills: string[];
  declines: {agentId: string; expiresAt: EpochMs}[];
  announceAt: EpochMs;
  /** Null if no callback will be offered, or once it has been. */
  callbackOfferAt: EpochMs | null;
  /** The Callback that the offer created, until the caller declines it. */
  offeredCallbackId: string | null;
  overflowAt: EpochMs;
  overflowTarget: RouteTarget;
}

/** The state machine's state. Call.state is the coarser value derived from it. */
export type CallPhase =
  /** Not routed yet, or an outbound call that waits for the agent's audio. */
  | {name: 'starting'}
  | {name: 'ivr'; versionId: string; position: IvrPosition}
  | QueuedPhase
  | {name: 'ringingUser'}
  | {name: 'dialing'; deadline: EpochMs}
  /** A person answered a call that was dialed without an agent. */
  | {name: 'awaitingAgent'; deadline: EpochMs}
  | {name: 'connected'}
  | {name: 'voicemail'; deadline: EpochMs}
  /** A final message plays, then the call ends with endReason. */
  | {name: 'closing'; endReason: CallEndReason}
  | {name: 'ended'};

/** The prompt whose prompt.ended event the call awaits. Events that name another are ignored. */
export interface AwaitedPrompt {
  commandId: string;
  purpose: 'ivr' | 'position' | 'callbackOffer' | 'closing';
  /** When the event is presumed lost. */
  deadline: EpochMs;
}
