import {sortBy} from 'es-toolkit';

import type {KeywordHit} from './keywordHit';
import {MAX_PHRASE_GAP_MS, TRANSCRIPT_CHUNK_MS} from './monitoring.config';
import type {SegmentEvent, TranscriptSegment} from './transcriptSegment';
import type {EpochMs} from '../common';

export interface TranscriptContent {
  segments: TranscriptSegment[];
  keywordHits: KeywordHit[];
}

/** The segments of one call that started in one clock minute, and the hits that they completed. */
export interface TranscriptChunk extends TranscriptContent {
  id: string;
  callId: string;
  /** Makes every write a change, because Firestore keeps the updateTime of an unchanged document. */
  writeCount: number;
}

export function getChunkIndex(at: EpochMs): number {
  return Math.floor(at / TRANSCRIPT_CHUNK_MS);
}

export function getChunkId(callId: string, chunkIndex: number): string {
  return `${callId}_${chunkIndex}`;
}

/** True if a phrase that begins in this segment could end in a segment of a later chunk. */
export function canContinueInNextChunk({startedAt, durationMs}: SegmentEvent): boolean {
  return getChunkIndex(startedAt + durationMs + MAX_PHRASE_GAP_MS) > getChunkIndex(startedAt);
}

export function mergeTranscriptContents(contents: TranscriptContent[]): TranscriptContent {
  const segments = contents.flatMap(content => content.segments);
  const keywordHits = contents.flatMap(content => content.keywordHits);
  return {segments: sortBy(segments, ['startMs']), keywordHits: sortBy(keywordHits, ['startMs'])};
}

export function isHitInSegment({ranges}: KeywordHit, {id}: TranscriptSegment): boolean {
  return ranges.some(({segmentId}) => segmentId === id);
}
