import type {ActiveLeg, EpochMs, TelephonyCommandName, TelephonyEventOf} from '@domain';

export type DialOutcome = 'answer' | 'machine' | 'busy' | 'noAnswer' | 'failed';
export type LegEndReason = TelephonyEventOf<'leg.ended'>['reason'];
export type SmsFailureReason = NonNullable<TelephonyEventOf<'sms.status'>['failureReason']>;
export type Voice = 'system' | 'agent' | 'customer';

/** How the network treats one phone number. */
export interface NumberBehavior {
  /** "manual" rings until resolveDial or the ring timeout. "refused" rejects dialLeg. */
  dialOutcome: DialOutcome | 'manual' | 'refused';
  /** Time until dialOutcome applies. "noAnswer" always waits for the ring timeout. */
  ringDurationMs: number;
  /** Time from leg.answered to leg.classified. */
  classificationDelayMs: number;
  /** Time from the answer to the dialed party's hang-up. Null means never. */
  talkDurationMs: number | null;
  /** For messages to this number. "sent" has no final receipt. "refused" rejects sendSms. */
  smsOutcome: 'delivered' | 'sent' | 'refused' | SmsFailureReason;
  receiptDelayMs: number;
  /** Rate limit for messages from this number. Null means unlimited. */
  messagesPerSecond: number | null;
  /** "pending" and "failed" both return pending, then emit number.status active or failed. */
  purchaseOutcome: 'active' | 'pending' | 'failed' | 'refused';
}

/** Each rate is a probability (0-1) per event or per command, and defaults to 0. */
export interface FaultRates {
  seed?: number;
  duplicateRate?: number;
  /** Delays the event by up to MAX_REORDER_DELAY_MS, so that later events precede it. */
  reorderRate?: number;
  dropRate?: number;
  rateLimitRate?: number;
  unavailableRate?: number;
  /** The command runs, then fails with "unconfirmed". */
  lostResponseRate?: number;
}

export interface CommandFault {
  name: TelephonyCommandName;
  /** Only "unconfirmed" runs the command before failing. */
  code: 'refused' | 'rateLimited' | 'unavailable' | 'unconfirmed';
  /** Number of commands that fail. Defaults to 1. */
  count?: number;
  /** Number of commands that succeed first. Defaults to 0. */
  skipCount?: number;
}

export interface ConferenceMembership {
  conferenceId: string;
  mode: 'participant' | 'listen' | 'whisper';
  whisperToLegId: string | null;
}

export interface LegSnapshot extends ActiveLeg {
  /** An app leg is "ringing" until its media connects. */
  state: 'ringing' | 'answered' | 'ended';
  endedAt: EpochMs | null;
  endReason: LegEndReason | null;
  isHeld: boolean;
  isMediaLost: boolean;
  isTranscribing: boolean;
  /** The prompt that is playing or waiting for a digit. */
  promptText: string | null;
  isGathering: boolean;
  recordingState: 'recording' | 'paused' | null;
  /** True once the voicemail greeting has finished. */
  isRecordingVoicemail: boolean;
  recordingIds: string[];
  conference: ConferenceMembership | null;
  /** The legs that this leg hears now. */
  audibleLegIds: string[];
  /** Everything that started playing to this leg, oldest first. */
  heardAudio: HeardAudio[];
}

export type LegFilter = Partial<
  Pick<LegSnapshot, 'kind' | 'state' | 'from' | 'to' | 'clientReference'> & {isActive: boolean}
>;

export interface HeardAudio {
  type: 'prompt' | 'speech' | 'digits' | 'music';
  /** Empty for music. */
  text: string;
  /** Null for audio that the carrier plays. */
  sourceLegId: string | null;
  at: EpochMs;
}

export interface CommandRecord {
  name: TelephonyCommandName;
  params: Record<string, unknown>;
  at: EpochMs;
  /** "duplicate" repeats an executed commandId. "rejected" had no effect. */
  outcome: 'executed' | 'duplicate' | 'rejected';
  errorCode: string | null;
}

export interface TextRecord {
  direction: 'inbound' | 'outbound';
  from: string;
  to: string;
  body: string;
  at: EpochMs;
  state: 'sent' | 'delivered' | 'failed' | 'received';
  commandId: string | null;
  clientReference: string | null;
}

export interface ScriptLine {
  speaker: Voice;
  text: string;
  /** Defaults to shortly after the previous line. */
  startMs?: number;
}

export interface RecordingScript {
  lines: ScriptLine[];
  /** Defaults to a generated id. */
  recordingId?: string;
  /** Pads the recording with silence to this length. */
  minDurationMs?: number;
}

export interface ScriptedRecording {
  recordingId: string;
  durationMs: number;
  /** Estimated from the text and timing of the lines, because the audio is not yet rendered. */
  waveform: number[];
  segments: (Required<ScriptLine> & {durationMs: number})[];
}
