import {ANALYSIS_DELAY_MS, MINUTE_MS, type EpochMs} from '@domain';

import type {CallChange, CallObserver} from '../calls';
import {
  getCollection,
  getCollectionGroup,
  runForEachDocument,
  scheduleTimer,
  type ServerContext,
  type WorkspaceContext,
} from '../server';

const RECOVERY_DELAY_MS = MINUTE_MS;
const MAX_RECOVERIES_PER_RUN = 200;

function scheduleAnalysis(
  context: WorkspaceContext,
  callId: string,
  runAt?: EpochMs,
): Promise<void> {
  return scheduleTimer(context, {name: 'runAnalysis', workload: 'bulk', documentId: callId, runAt});
}

export async function requestAnalysis(context: WorkspaceContext, callId: string): Promise<void> {
  const dueAt = context.clock.now() + ANALYSIS_DELAY_MS;
  await getCollection(context, 'pendingAnalyses').doc(callId).set({dueAt});
  await scheduleAnalysis(context, callId, dueAt);
}

/** Returns null unless the change ends a call that was transcribed. */
function getAnalysisDeadline({previous, next}: CallChange): EpochMs | null {
  const isTranscribed = next.policy.isTranscribed && next.recordingSpans.length > 0;
  return isTranscribed && previous?.endedAt === null && next.endedAt !== null
    ? next.endedAt + ANALYSIS_DELAY_MS
    : null;
}

export const analysisObserver: CallObserver = {
  addWrites(context, change, batch) {
    const dueAt = getAnalysisDeadline(change);
    if (dueAt !== null) {
      batch.set(getCollection(context, 'pendingAnalyses').doc(change.next.id), {dueAt});
    }
  },

  async afterCommit(context, change) {
    const dueAt = getAnalysisDeadline(change);
    if (dueAt !== null) {
      await scheduleAnalysis(context, change.next.id, dueAt);
    }
  },
};

/** Schedules each analysis whose timer was lost or failed. */
export function recoverAnalyses(context: ServerContext): Promise<void> {
  const overdueAnalyses = getCollectionGroup(context.firestore, 'pendingAnalyses')
    .where('dueAt', '<=', context.clock.now() - RECOVERY_DELAY_MS)
    .limit(MAX_RECOVERIES_PER_RUN);
  return runForEachDocument(context, overdueAnalyses, scheduleAnalysis);
}
