import type {ActiveLeg, EpochMs} from '@domain';

import {AudioTrack} from '../audio/AudioTrack';
import type {Recording} from '../audio/RecordingStore';
import type {Clip} from '../audio/sounds';
import type {ConferenceMembership, HeardAudio, LegEndReason, LegSnapshot} from '../control/types';
import type {ScheduledTask} from '../simulation/Scheduler';

const RECEIVED_FRAME_RETENTION_MS = 5000;

/** "state" ends the leg, "outcome" applies a scripted result, "prompt" ends playback. */
export type LegTimerName = 'state' | 'outcome' | 'prompt';

export type LegIdentity = Pick<ActiveLeg, 'legId' | 'kind' | 'from' | 'to' | 'clientReference'>;

export interface Leg extends ActiveLeg {
  state: LegSnapshot['state'];
  endedAt: EpochMs | null;
  endReason: LegEndReason | null;
  /** The latest dialLeg or createVoiceSession command. */
  setupCommandId: string | null;
  detectsMachine: boolean;
  isMediaLost: boolean;
  isTranscribing: boolean;
  conference: ConferenceMembership | null;
  /** The legs of the conference, including this one. Its members share one set. */
  conferenceLegs: Set<Leg> | null;
  prompt: {commandId: string; text: string; isGathering: boolean} | null;
  /** Digits that answer the next gathering prompts. */
  queuedDigits: string[];
  promptClip: Clip | null;
  holdClip: Clip | null;
  digitsClip: Clip | null;
  /** The latest speech or digits that the leg sent. */
  speechClip: Clip | null;
  toneClip: Clip | null;
  callRecording: {commandId: string; recording: Recording; isPaused: boolean} | null;
  voicemail: {commandId: string; recording: Recording; lines: string[]} | null;
  receivedTrack: AudioTrack;
  heardAudio: HeardAudio[];
  timers: Map<LegTimerName, ScheduledTask>;
}

export function createLeg(fields: LegIdentity & Partial<Leg>, startedAt: EpochMs): Leg {
  return {
    state: 'ringing',
    startedAt,
    answeredAt: null,
    endedAt: null,
    endReason: null,
    setupCommandId: null,
    detectsMachine: false,
    isMediaLost: false,
    isTranscribing: false,
    conference: null,
    conferenceLegs: null,
    prompt: null,
    queuedDigits: [],
    promptClip: null,
    holdClip: null,
    digitsClip: null,
    speechClip: null,
    toneClip: null,
    callRecording: null,
    voicemail: null,
    receivedTrack: new AudioTrack(RECEIVED_FRAME_RETENTION_MS),
    heardAudio: [],
    timers: new Map(),
    ...fields,
  };
}
