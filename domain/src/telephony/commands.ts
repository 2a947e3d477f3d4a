import {z} from 'zod';

import {epochMsSchema} from '../common';
import {countrySchema} from '../phone';
import {legRecordingSchema} from './events';

const mutationSchema = z.object({
  /** Idempotency key: the carrier runs each commandId once and echoes it in resulting events. */
  commandId: z.string().min(1),
  /** Opaque to the carrier, which echoes it in every later event for the leg, number or message. */
  clientReference: z.string().min(1),
});

/** The server chooses the legId of legs that it creates. The carrier chooses it for incoming legs. */
const legCommandSchema = mutationSchema.extend({legId: z.string().min(1)});

export const numberCapabilitiesSchema = z.object({voice: z.boolean(), sms: z.boolean()});
export type NumberCapabilities = z.infer<typeof numberCapabilitiesSchema>;

const moneySchema = z.object({minorUnits: z.int(), currency: z.string().length(3)});

/** Commands that the call state machine emits. Their results arrive as events. */
export const legCommandSchemas = {
  dialLeg: legCommandSchema.extend({
    from: z.string(),
    to: z.string(),
    ringTimeoutSeconds: z.number().positive(),
    /** Emits leg.classified after leg.answered. */
    detectMachine: z.boolean(),
  }),
  answerLeg: legCommandSchema,
  endLeg: legCommandSchema,
  /** Replaces any current prompt. Hold music pauses while the prompt plays. */
  playPrompt: legCommandSchema.extend({
    text: z.string().min(1),
    /** Collects one digit, pressed during the prompt or within timeoutSeconds after it. */
    gather: z.object({timeoutSeconds: z.number().positive()}).optional(),
  }),
  stopPlayback: legCommandSchema,
  /** A held leg hears music and is isolated from its conference, if it has one. */
  setHold: legCommandSchema.extend({isHeld: z.boolean()}),
  /** Plays text, records until hang-up or maxSeconds, then ends the leg. */
  recordVoicemail: legCommandSchema.extend({text: z.string(), maxSeconds: z.number().positive()}),
  /** Joining again changes the mode. A whisper reaches only whisperToLegId. */
  joinConference: legCommandSchema.extend({
    conferenceId: z.string(),
    mode: z.enum(['participant', 'listen', 'whisper']),
    whisperToLegId: z.string().optional(),
  }),
  leaveConference: legCommandSchema,
  sendDigits: legCommandSchema.extend({digits: z.string().regex(/^[0-9*#]+$/)}),
  /** Records what the leg sends and receives. A paused span is recorded as silence. */
  setRecording: legCommandSchema.extend({state: z.enum(['recording', 'paused'])}),
  /** Transcribes what the leg sends. */
  setTranscription: legCommandSchema.extend({isEnabled: z.boolean()}),
};

export const telephonyCommandSchemas = {
  ...legCommandSchemas,
  /**
   * Creates an app leg and a token for one WebRTC connection to it. leg.answered follows when the
   * media connects. For an existing legId, the new connection replaces the previous one.
   */
  createVoiceSession: legCommandSchema,
  getRecordingUrl: z.object({recordingId: z.string()}),
  listRecordings: z.object({legId: z.string().min(1)}),
  /** Erases a finished recording and voids its URLs. Succeeds for an unknown recordingId too. */
  deleteRecording: mutationSchema.extend({recordingId: z.string()}),
  listActiveLegs: z.object({}),
  /** Lists the incoming legs that have ended since endedSince without receiving any command. */
  listMissedLegs: z.object({endedSince: epochMsSchema}),
  searchNumbers: z.object({
    country: countrySchema,
    areaCode: z.string().optional(),
    /** A true value requires that capability. */
    capabilities: numberCapabilitiesSchema,
  }),
  purchaseNumber: mutationSchema.extend({e164: z.string()}),
  releaseNumber: mutationSchema.extend({e164: z.string()}),
  sendSms: mutationSchema.extend({from: z.string(), to: z.string(), body: z.string().min(1)}),
};

export type TelephonyCommandName = keyof typeof telephonyCommandSchemas;
export type TelephonyParams<Name extends TelephonyCommandName> = z.infer<
  (typeof telephonyCommandSchemas)[Name]
>;

export type LegCommandName = keyof typeof legCommandSchemas;
export type LegCommand = {
  [Name in LegCommandName]: {name: Name; params: TelephonyParams<Name>};
}[LegCommandName];

const voiceSessionSchema = z.object({
  /** Accepts a POST of an application/sdp offer with the bearer token and returns the SDP answer. */
  url: z.string(),
  token: z.string(),
  expiresAt: epochMsSchema,
  iceServers: z.array(
    z.object({
      urls: z.string(),
      username: z.string().optional(),
      credential: z.string().optional(),
    }),
  ),
});
export type VoiceSession = z.infer<typeof voiceSessionSchema>;

const activeLegSchema = z.object({
  legId: z.string(),
  kind: z.enum(['incoming', 'outgoing', 'app']),
  /** Null for an incoming leg that has received no command. */
  clientReference: z.string().nullable(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  startedAt: epochMsSchema,
  answeredAt: epochMsSchema.nullable(),
});
export type ActiveLeg = z.infer<typeof activeLegSchema>;

const availableNumberSchema = z.object({
  e164: z.string(),
  country: countrySchema,
  locality: z.string().nullable(),
  capabilities: numberCapabilitiesSchema,
  monthlyCost: moneySchema,
  messagesPerSecond: z.number().positive(),
});
export type AvailableNumber = z.infer<typeof availableNumberSchema>;

/** Commands that are absent from this table have no result. */
export const telephonyResultSchemas = {
  createVoiceSession: voiceSessionSchema,
  getRecordingUrl: z.object({url: z.string(), expiresAt: epochMsSchema}),
  /** isComplete is true once the leg has ended and none of its recordings is still processing. */
  listRecordings: z.object({recordings: z.array(legRecordingSchema), isComplete: z.boolean()}),
  listActiveLegs: z.array(activeLegSchema),
  listMissedLegs: z.array(
    activeLegSchema.pick({legId: true, from: true, to: true, startedAt: true}),
  ),
  searchNumbers: z.array(availableNumberSchema),
  /** A pending purchase is settled by a number.status event. */
  purchaseNumber: z.object({state: z.enum(['active', 'pending']), number: availableNumberSchema}),
};

export type TelephonyResult<Name extends TelephonyCommandName> =
  Name extends keyof typeof telephonyResultSchemas
    ? z.infer<(typeof telephonyResultSchemas)[Name]>
    : void;
