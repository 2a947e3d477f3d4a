import {z} from 'zod';

import {epochMsSchema, idSchema} from '../common';

const eventSchema = z.object({
  /** Identical across redeliveries of one event. */
  eventId: idSchema,
  occurredAt: epochMsSchema,
  /** The command that caused the event, if any. */
  commandId: z.string().nullable(),
  /** Null until a command has named the leg, and for sms.received. */
  clientReference: z.string().nullable(),
});

const legEventSchema = eventSchema.extend({legId: idSchema});

export const legRecordingSchema = z.object({
  kind: z.enum(['call', 'voicemail']),
  recordingId: z.string(),
  startedAt: epochMsSchema,
  durationMs: z.int().nonnegative(),
  /** Peak amplitudes (0-1) of equal time slices. */
  waveform: z.array(z.number()),
  /** Voicemail only. */
  transcriptText: z.string().nullable(),
});
export type LegRecording = z.infer<typeof legRecordingSchema>;

/** Webhooks deliver events in batches, unordered, possibly twice and possibly never. */
export const telephonyEventSchema = z.discriminatedUnion('type', [
  legEventSchema.extend({
    type: z.literal('leg.incoming'),
    /** Null when the caller withholds their number. */
    from: z.string().nullable(),
    to: z.string(),
  }),
  legEventSchema.extend({type: z.literal('leg.ringing')}),
  legEventSchema.extend({type: z.literal('leg.answered')}),
  legEventSchema.extend({type: z.literal('leg.classified'), result: z.enum(['human', 'machine'])}),
  legEventSchema.extend({type: z.literal('leg.mediaLost')}),
  legEventSchema.extend({type: z.literal('leg.mediaRestored')}),
  legEventSchema.extend({
    type: z.literal('leg.ended'),
    /** "hangup" is the remote party's action and "command" is the server's. */
    reason: z.enum(['hangup', 'command', 'busy', 'noAnswer', 'failed']),
    /** Identify the call when this event arrives before leg.incoming. Null for app legs. */
    from: z.string().nullable(),
    to: z.string().nullable(),
  }),
  legEventSchema.extend({type: z.literal('prompt.ended'), digit: z.string().nullable()}),
  legEventSchema.extend({
    type: z.literal('transcript.segment'),
    text: z.string(),
    startedAt: epochMsSchema,
    durationMs: z.int().nonnegative(),
  }),
  legEventSchema.extend({type: z.literal('recording.ready'), ...legRecordingSchema.shape}),
  eventSchema.extend({
    type: z.literal('number.status'),
    e164: z.string(),
    state: z.enum(['active', 'failed']),
  }),
  eventSchema.extend({
    type: z.literal('sms.status'),
    state: z.enum(['sent', 'delivered', 'failed']),
    failureReason: z.enum(['unreachable', 'filtered', 'invalidNumber', 'unknown']).nullable(),
  }),
  eventSchema.extend({
    type: z.literal('sms.received'),
    from: z.string(),
    to: z.string(),
    body: z.string(),
  }),
]);

export type TelephonyEvent = z.infer<typeof telephonyEventSchema>;
export type TelephonyEventOf<Type extends TelephonyEvent['type']> = Extract<
  TelephonyEvent,
  {type: Type}
>;
