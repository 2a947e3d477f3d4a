import {groupBy} from 'es-toolkit';

import {
  getHandlings,
  getTranscriptStart,
  SECOND_MS,
  type Call,
  type TranscriptContent,
  type TranscriptSegment,
} from '@domain';
import type {TextRange} from '@shared/components';
import {i18n} from '@shared/i18n';
import {formatDuration, getFirstName} from '@shared/utils';

export interface TranscriptLine {
  id: string;
  speakerName: string;
  /** The position in the recording. */
  positionMs: number;
  text: string;
  highlights: TextRange[];
}

/** Converts a segment's startMs, because the carrier starts to record a moment after the request. */
export function getRecordingPosition(call: Call, startMs: number): number {
  const recordingDelayMs = call.recording ? call.recording.startedAt - getTranscriptStart(call) : 0;
  return Math.max(0, startMs - recordingDelayMs);
}

export function formatPosition(positionMs: number): string {
  return formatDuration(positionMs / SECOND_MS);
}

function getSpeakerName(
  call: Call,
  {speaker, userId}: Pick<TranscriptSegment, 'speaker' | 'userId'>,
) {
  const namesBySpeaker = {
    customer: call.contactName,
    agent: getHandlings(call).find(({agentId}) => agentId === userId)?.agentName,
    supervisor: call.monitorLog.find(({supervisorId}) => supervisorId === userId)?.supervisorName,
  };
  const name = namesBySpeaker[speaker];
  return name ? getFirstName(name) : i18n.t(`callDetail.speakers.${speaker}`);
}

export function buildTranscriptLines(call: Call, content: TranscriptContent): TranscriptLine[] {
  const highlightsBySegmentId = groupBy(
    content.keywordHits.flatMap(({ranges}) => ranges),
    ({segmentId}) => segmentId,
  );
  return content.segments.map(segment => ({
    id: segment.id,
    speakerName: getSpeakerName(call, segment),
    positionMs: getRecordingPosition(call, segment.startMs),
    text: segment.text,
    highlights: highlightsBySegmentId[segment.id] ?? [],
  }));
}

export function buildVoicemailLines(call: Call): TranscriptLine[] {
  const text = call.voicemail?.transcriptText;
  const speakerName = getSpeakerName(call, {speaker: 'customer', userId: null});
  return text ? [{id: call.id, speakerName, positionMs: 0, text, highlights: []}] : [];
}
