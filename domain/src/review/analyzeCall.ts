import {compact, difference} from 'es-toolkit';

import type {QualityRecord} from './qualityRecord';
import {scoreConversation, type QualityScore} from './qualityScore';
import {MIN_PASSING_SCORE} from './review.config';
import {classifySentiment} from './sentiment';
import {truncateTranscript, type FlagReason, type Transcript} from './transcript';
import type {Call} from '../calls/call';
import {getHandlings} from '../calls/callSelectors';
import type {CallHandling} from '../calls/callVisit';
import {SECOND_MS} from '../common';
import {getHandlingAt} from '../monitoring/alert';
import type {TranscriptContent} from '../monitoring/transcriptChunk';
import {getTranscriptStart} from '../monitoring/transcriptSegment';

export interface CallAnalysis {
  transcript: Transcript;
  qualityRecords: QualityRecord[];
  callFields: Pick<Call, 'transcriptId' | 'qaScore'> & {flagged?: true};
}

interface AnalysisOptions {
  hasSpeechAnalytics: boolean;
  /** The reasons of an earlier analysis. They do not flag the call again once it was unflagged. */
  previousFlagReasons?: FlagReason[];
}

/** Scores the part of the call that belongs to handlings. */
function scoreHandlings(call: Call, content: TranscriptContent, handlings: CallHandling[]) {
  const isIncluded = ({startMs}: {startMs: number}) =>
    handlings.includes(getHandlingAt(call, startMs));
  const isHangUp = call.endReason === 'agentHangup' || call.endReason === 'customerHangup';
  return scoreConversation({
    segments: content.segments.filter(isIncluded),
    keywordHits: content.keywordHits.filter(isIncluded),
    holdDurationsSeconds: call.holdSpans
      .filter(({startedAt}) => isIncluded({startMs: startedAt - getTranscriptStart(call)}))
      .map(({startedAt, endedAt}) => Math.round(((endedAt ?? startedAt) - startedAt) / SECOND_MS)),
    requiresClosing: isHangUp && handlings.at(-1) === call.visits.at(-1)?.handling,
  });
}

function createQualityRecords(call: Call, content: TranscriptContent): QualityRecord[] {
  return getHandlings(call).flatMap((handling, index) => {
    const quality = scoreHandlings(call, content, [handling]);
    if (!quality) {
      return [];
    }
    return {
      id: `${call.id}_${index}`,
      callId: call.id,
      agentId: handling.agentId,
      endedAt: handling.endedAt ?? handling.startedAt,
      score: quality.score,
      points: Object.fromEntries(quality.parts.map(({name, points}) => [name, points])),
    };
  });
}

function listFlagReasons(content: TranscriptContent, quality: QualityScore | null): FlagReason[] {
  return compact([
    content.keywordHits.some(({severity}) => severity === 'critical') && 'criticalKeyword',
    quality !== null && quality.score < MIN_PASSING_SCORE && 'lowScore',
  ] as const);
}

export function analyzeCall(
  call: Call,
  content: TranscriptContent,
  {hasSpeechAnalytics, previousFlagReasons = []}: AnalysisOptions,
): CallAnalysis {
  const quality = hasSpeechAnalytics ? scoreHandlings(call, content, getHandlings(call)) : null;
  const flagReasons = listFlagReasons(content, quality);
  const hasNewFlagReason = difference(flagReasons, previousFlagReasons).length > 0;
  return {
    transcript: {
      id: call.id,
      callId: call.id,
      participantIds: call.participantIds,
      ...truncateTranscript(content),
      sentiment: hasSpeechAnalytics ? classifySentiment(content.segments) : null,
      quality,
      flagReasons,
    },
    qualityRecords: hasSpeechAnalytics ? createQualityRecords(call, content) : [],
    callFields: {
      transcriptId: call.id,
      qaScore: quality?.score ?? null,
      ...(hasNewFlagReason && {flagged: true}),
    },
  };
}
