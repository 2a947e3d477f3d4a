import type {EpochMs} from '../common';
import type {AppLeg, CustomerLeg, MonitorMode} from './callLeg';
import type {CallLogEntry} from './callLog';
import type {AwaitedPrompt, CallEndReason, CallPhase} from './callPhase';
import type {CallOffer, CallVisit} from './callVisit';
import type {LastCallSummary} from '../contacts/contact';

export type CallDirection = 'inbound' | 'outbound';

/** "ringing" covers every live call that is neither waiting in a queue nor with an agent. */
export type CallState =
  'ringing' | 'queued' | 'active' | 'hold' | 'wrapup' | 'ended' | 'missed' | 'failed';

export interface TimeSpan {
  startedAt: EpochMs;
  endedAt: EpochMs | null;
}

export interface MonitorSpan extends TimeSpan {
  supervisorId: string;
  supervisorName: string;
  mode: MonitorMode;
}

/** An option that the caller took. */
export interface MenuSelection {
  menuId: string;
  nodeId: string;
  nodeName: string;
  /** Null for the node's timeoutTarget. */
  digit: string | null;
}

/** A recording at the carrier. Its URL is short-lived, so a command issues it on request. */
export interface Recording {
  id: string;
  startedAt: EpochMs;
  durationMs: number;
  waveform: number[];
}

/** The workspace's settings and plan as they were when the call started. */
export interface CallPolicy {
  businessName: string;
  timezone: string;
  isRecorded: boolean;
  playsRecordingNotice: boolean;
  isTranscribed: boolean;
}

export interface DialerMetadata {
  sessionId: string;
  leadId: string;
  mode: 'preview' | 'auto';
  attemptNumber: number;
}

export interface Call {
  id: string;
  workspaceId: string;
  direction: CallDirection;
  /** Null when the caller withholds their number. */
  from: string | null;
  to: string;
  /** from or to, by direction. Null if the caller ID is withheld or is not a valid number. */
  customerPhone: string | null;
  /** The workspace's number, in either direction. */
  callerIdNumberId: string;
  contactId: string | null;
  contactName: string | null;
  /** The contact's lastCall when this call started. */
  previousCall: LastCallSummary | null;
  /** The latest agent who answered or placed the call. */
  agentId: string | null;
  agentName: string | null;
  /** The latest queue that the call entered, or the queue of the callback that it returns. */
  queueId: string | null;
  queueName: string | null;
  /** The user whom the call was routed or transferred to, until it enters a queue. */
  directUserId: string | null;
  /** The agents who may read the call. An agent who misses a queue's ring is removed again. */
  participantIds: string[];

  state: CallState;
  startedAt: EpochMs;
  /** When the customer was first connected to an agent. */
  answeredAt: EpochMs | null;
  /** When the customer's leg ended. Wrap-up may continue. */
  endedAt: EpochMs | null;
  endReason: CallEndReason | null;
  isAfterHours: boolean;
  /** Time in queues before the first answer. */
  waitSeconds: number;
  /** Finished talk time of all agents, hold included. */
  durationSeconds: number;
  /** disposition and note are the latest agent's. Each agent's own are in visits. */
  disposition: string | null;
  note: string | null;

  menuPath: MenuSelection[];
  visits: CallVisit[];
  callEvents: CallLogEntry[];
  holdSpans: TimeSpan[];
  monitorLog: MonitorSpan[];

  /** A call that is transcribed but not recorded is "transcribing" or "paused", and ends "off". */
  recordingState: 'off' | 'recording' | 'transcribing' | 'paused' | 'processing' | 'ready';
  /** The recorded or transcribed intervals. The gaps between them are pauses. */
  recordingSpans: TimeSpan[];
  recording: Recording | null;
  hasRecording: boolean;
  /** True from the end of the call until the carrier has reported its recording and voicemail. */
  awaitsRecording: boolean;
  /** Once set, a Voicemail exists under the call's id. */
  voicemail: {recording: Recording; transcriptText: string | null} | null;

  /** The callback that this outbound call returns. */
  callbackId: string | null;
  dialer: DialerMetadata | null;
  saleProbability: number | null;
  /** The state machine never changes transcriptId, qaScore or flagged. */
  transcriptId: string | null;
  qaScore: number | null;
  flagged: boolean;

  policy: CallPolicy;
  phase: CallPhase;
  offer: CallOffer | null;
  customerLeg: CustomerLeg;
  /** Includes ended legs, so that a late transcript segment still finds its speaker. */
  appLegs: AppLeg[];
  awaitedPrompt: AwaitedPrompt | null;
  /** The earliest deadline stored anywhere in the call. */
  nextDeadline: EpochMs | null;
  /** The number of menus and targets that the call has passed through. */
  hopCount: number;
  /** The last number used in a command, offer or leg id. */
  sequenceNumber: number;
}
