import type {Call, TimeSpan} from '../calls/call';
import type {EpochMs} from '../common';
import type {TelephonyEventOf} from '../telephony';

/** A supervisor is transcribed only during barge. */
export type Speaker = 'agent' | 'customer' | 'supervisor';

export interface TranscriptSegment {
  /** The carrier's eventId. */
  id: string;
  speaker: Speaker;
  /** Null for the customer. */
  userId: string | null;
  /** Relative to getTranscriptStart. */
  startMs: number;
  durationMs: number;
  text: string;
  /** From -1 to 1. Set for the customer's segments, on a plan with speechAnalytics. */
  sentimentScore: number | null;
}

export type SegmentEvent = Pick<
  TelephonyEventOf<'transcript.segment'>,
  'eventId' | 'legId' | 'startedAt' | 'durationMs' | 'text'
>;

export function getTranscriptStart(call: Call): EpochMs {
  return call.recordingSpans[0]?.startedAt ?? call.startedAt;
}

function isWithinSpans(at: EpochMs, spans: TimeSpan[]): boolean {
  return spans.some(({startedAt, endedAt}) => startedAt <= at && at <= (endedAt ?? Infinity));
}

function findSpeaker(call: Call, legId: string, at: EpochMs) {
  if (legId === call.customerLeg.id) {
    return {speaker: 'customer', userId: null} as const;
  }
  const leg = call.appLegs.find(({id}) => id === legId);
  if (!leg) {
    return null;
  }
  const {userId, monitorMode} = leg;
  if (monitorMode === null) {
    return {speaker: 'agent', userId} as const;
  }
  const bargeSpans = call.monitorLog.filter(
    ({supervisorId, mode}) => supervisorId === userId && mode === 'barge',
  );
  return isWithinSpans(at, bargeSpans) ? ({speaker: 'supervisor', userId} as const) : null;
}

/**
 * Returns null for speech that must not be stored: the carrier still transcribes between the commit
 * of a pause or a whisper and its setTranscription command.
 */
export function createSegment(call: Call, event: SegmentEvent): TranscriptSegment | null {
  const transcriptStart = getTranscriptStart(call);
  const startedAt = Math.max(event.startedAt, transcriptStart);
  const speaker = findSpeaker(call, event.legId, startedAt);
  const text = event.text.trim();
  if (!speaker || text === '' || !isWithinSpans(startedAt, call.recordingSpans)) {
    return null;
  }
  return {
    id: event.eventId,
    ...speaker,
    startMs: startedAt - transcriptStart,
    durationMs: event.durationMs,
    text,
    sentimentScore: null,
  };
}
