import {clamp, compact, sumBy, uniq} from 'es-toolkit';

import {
  EXTRA_HOLD_PENALTY,
  MAX_HOLD_SECONDS,
  QUALITY_WEIGHTS,
  TARGET_HOLD_COUNT,
  TARGET_HOLD_SECONDS,
  TARGET_TALK_SHARE,
  VIOLATION_PENALTIES,
} from './review.config';
import {classifySentiment, type Sentiment} from './sentiment';
import {findClosing, findGreeting, isEnglish} from './speechPatterns';
import type {KeywordHit} from '../monitoring/keywordHit';
import type {TranscriptContent} from '../monitoring/transcriptChunk';
import type {Speaker, TranscriptSegment} from '../monitoring/transcriptSegment';

export type QualityPartName = keyof typeof QUALITY_WEIGHTS;

/** startMs locates the evidence in the transcript. */
export type QualityEvidence =
  /** text is the matching segment, or else the agent's first or last one. */
  | {name: 'greeting' | 'closing'; isFound: boolean; text: string; startMs: number}
  | {name: 'keywords'; violationCount: number; phrases: string[]; startMs: number | null}
  | {name: 'talkRatio'; agentShare: number}
  | {name: 'holds'; holdCount: number; longestSeconds: number}
  | {name: 'sentiment'; sentiment: Sentiment};

/** points runs from 0 to QUALITY_WEIGHTS[name]. */
export type QualityPart = QualityEvidence & {points: number};

export interface QualityScore {
  /** The points as a percentage of the parts' weights. A part that does not apply is omitted. */
  score: number;
  parts: QualityPart[];
}

export interface ScoredConversation extends TranscriptContent {
  holdDurationsSeconds: number[];
  /** False if a transfer or a lost connection ended the conversation. */
  requiresClosing: boolean;
}

function createPart(evidence: QualityEvidence, share: number): QualityPart {
  return {...evidence, points: Math.round(clamp(share, 0, 1) * QUALITY_WEIGHTS[evidence.name])};
}

function scorePhrase(
  name: 'greeting' | 'closing',
  match: TranscriptSegment | undefined,
  fallback: TranscriptSegment,
): QualityPart {
  const {text, startMs} = match ?? fallback;
  return createPart({name, isFound: match !== undefined, text, startMs}, match ? 1 : 0);
}

function scoreKeywords(keywordHits: KeywordHit[]): QualityPart {
  const violations = keywordHits.filter(hit => hit.speaker === 'agent' && hit.severity !== 'info');
  return createPart(
    {
      name: 'keywords',
      violationCount: violations.length,
      phrases: uniq(violations.map(({keyword}) => keyword)),
      startMs: violations[0]?.startMs ?? null,
    },
    1 - sumBy(violations, ({severity}) => VIOLATION_PENALTIES[severity]),
  );
}

function scoreTalkRatio(segments: TranscriptSegment[]): QualityPart | null {
  const sumDurations = (speaker: Speaker) =>
    sumBy(segments, segment => (segment.speaker === speaker ? segment.durationMs : 0));
  const totalMs = sumDurations('agent') + sumDurations('customer');
  if (totalMs === 0) {
    return null;
  }
  const agentShare = sumDurations('agent') / totalMs;
  return createPart(
    {name: 'talkRatio', agentShare},
    Math.min(agentShare / TARGET_TALK_SHARE.min, (1 - agentShare) / (1 - TARGET_TALK_SHARE.max)),
  );
}

function scoreHolds(durationsSeconds: number[]): QualityPart {
  const holdCount = durationsSeconds.length;
  const longestSeconds = Math.max(0, ...durationsSeconds);
  const lengthPenalty =
    Math.max(0, longestSeconds - TARGET_HOLD_SECONDS) / (MAX_HOLD_SECONDS - TARGET_HOLD_SECONDS);
  const countPenalty = Math.max(0, holdCount - TARGET_HOLD_COUNT) * EXTRA_HOLD_PENALTY;
  return createPart({name: 'holds', holdCount, longestSeconds}, 1 - lengthPenalty - countPenalty);
}

function scoreSentiment(segments: TranscriptSegment[]): QualityPart | null {
  const sentiment = classifySentiment(segments);
  return sentiment && createPart({name: 'sentiment', sentiment}, sentiment === 'negative' ? 0 : 1);
}

/** Requires segments in order of startMs. Returns null if no agent spoke. */
export function scoreConversation(conversation: ScoredConversation): QualityScore | null {
  const {segments, keywordHits, holdDurationsSeconds, requiresClosing} = conversation;
  const agentSegments = segments.filter(({speaker}) => speaker === 'agent');
  const firstSegment = agentSegments[0];
  const lastSegment = agentSegments.at(-1);
  if (!firstSegment || !lastSegment) {
    return null;
  }
  const canDetectPhrases = isEnglish(segments);
  const parts = compact([
    canDetectPhrases && scorePhrase('greeting', findGreeting(agentSegments), firstSegment),
    scoreKeywords(keywordHits),
    scoreTalkRatio(segments),
    scoreHolds(holdDurationsSeconds),
    canDetectPhrases &&
      requiresClosing &&
      scorePhrase('closing', findClosing(agentSegments), lastSegment),
    scoreSentiment(segments),
  ]);
  const maxPoints = sumBy(parts, ({name}) => QUALITY_WEIGHTS[name]);
  return {score: Math.round((100 * sumBy(parts, ({points}) => points)) / maxPoints), parts};
}
