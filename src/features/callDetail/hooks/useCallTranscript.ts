import {useMemo} from 'react';

import {useDocument} from '@core/data';
import {useHasRole} from '@core/session';
import {MINUTE_MS, type Call, type EpochMs} from '@domain';
import {useNow} from '@shared/hooks';

import {useLiveTranscript} from './useLiveTranscript';
import {buildTranscriptLines, buildVoicemailLines} from '../services/buildTranscriptLines';

/** A call that has no transcript this long after its end is no longer shown as being analyzed. */
const ANALYSIS_TIMEOUT_MS = 10 * MINUTE_MS;

/** Returns what the transcript is waiting for, or null if it is final. */
function getPendingStage(call: Call, now: EpochMs): 'live' | 'processing' | null {
  if (call.transcriptId !== null || !call.policy.isTranscribed || call.answeredAt === null) {
    return null;
  }
  if (call.endedAt === null) {
    return 'live';
  }
  return now - call.endedAt < ANALYSIS_TIMEOUT_MS ? 'processing' : null;
}

/** The call's Transcript. Until that exists, a supervisor gets the lines of the live transcript. */
export function useCallTranscript(call: Call) {
  const isSupervisor = useHasRole('supervisor');
  const pendingStage = getPendingStage(call, useNow());
  const query = useDocument('transcripts', call.transcriptId);
  const liveQuery = useLiveTranscript(isSupervisor && pendingStage ? call.id : null);
  const content = query.data ?? liveQuery.data;
  const lines = useMemo(
    () => (content ? buildTranscriptLines(call, content) : buildVoicemailLines(call)),
    [call, content],
  );
  return {
    query,
    pendingStage,
    lines,
    hitCount: content?.keywordHits.length ?? 0,
    hitPositionsMs: lines.flatMap(line => (line.highlights.length > 0 ? line.positionMs : [])),
  };
}

export type CallTranscript = ReturnType<typeof useCallTranscript>;
