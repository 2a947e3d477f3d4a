import {takeWhile} from 'es-toolkit';

import type {QualityScore} from './qualityScore';
import {MAX_TRANSCRIPT_BYTES} from './review.config';
import type {Sentiment} from './sentiment';
import {isHitInSegment, type TranscriptContent} from '../monitoring/transcriptChunk';

export type FlagReason = 'lowScore' | 'criticalKeyword';

/** The analysis of an ended call, stored under the call's id. */
export interface Transcript extends TranscriptContent {
  id: string;
  callId: string;
  participantIds: string[];
  /** sentiment and quality need a plan with speechAnalytics. */
  sentiment: Sentiment | null;
  quality: QualityScore | null;
  flagReasons: FlagReason[];
  /** True if the last segments did not fit the document. The analysis still covers them. */
  isTruncated: boolean;
}

/** An upper bound: UTF-8 needs at most 3 bytes for a UTF-16 code unit outside printable ASCII. */
function estimateByteCount(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * json.replace(/[ -~]/g, '').length;
}

/** Keeps the leading segments, and their hits, that fit MAX_TRANSCRIPT_BYTES. */
export function truncateTranscript(content: TranscriptContent) {
  let byteCount = 0;
  const segments = takeWhile(content.segments, segment => {
    const hits = content.keywordHits.filter(hit => isHitInSegment(hit, segment));
    byteCount += estimateByteCount([segment, ...hits]);
    return byteCount <= MAX_TRANSCRIPT_BYTES;
  });
  const endMs = content.segments[segments.length]?.startMs ?? Infinity;
  return {
    segments,
    keywordHits: content.keywordHits.filter(({startMs}) => startMs < endMs),
    isTruncated: segments.length < content.segments.length,
  };
}
