import type {WriteBatch} from 'firebase-admin/firestore';

import {analyzeCall, mergeTranscriptContents, type Call, type CallAnalysis} from '@domain';

import {getRuleVersionRef, loadRuleMatcher} from '../monitoring/loadRuleMatcher';
import {
  getCollection,
  loadDocuments,
  loadPlan,
  retryOnConflict,
  type DocumentHandler,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../server';

async function computeAnalysis(context: WorkspaceContext, call: Call): Promise<CallAnalysis> {
  const [chunks, plan, ruleVersion, previousTranscript] = await Promise.all([
    loadDocuments(getCollection(context, 'transcriptChunks').where('callId', '==', call.id)),
    loadPlan(context),
    getRuleVersionRef(context).get(),
    getCollection(context, 'transcripts').doc(call.id).get(),
  ]);
  const {segments} = mergeTranscriptContents(chunks);
  // The chunks' own hits may join two segments between which a delayed third one belongs.
  const findRuleHits = await loadRuleMatcher(context, ruleVersion.data()?.version);
  return analyzeCall(
    call,
    {segments, keywordHits: findRuleHits(segments).map(({hit}) => hit)},
    {
      hasSpeechAnalytics: plan.features.includes('speechAnalytics'),
      previousFlagReasons: previousTranscript.data()?.flagReasons,
    },
  );
}

export function addAnalysisWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  {transcript, qualityRecords, callFields}: CallAnalysis,
): void {
  batch.set(getCollection(scope, 'transcripts').doc(transcript.id), transcript);
  batch.update(getCollection(scope, 'calls').doc(transcript.callId), callFields);
  for (const record of qualityRecords) {
    batch.set(getCollection(scope, 'qualityRecords').doc(record.id), record);
  }
}

export const runAnalysis: DocumentHandler = (context, callId) =>
  retryOnConflict(async () => {
    // Read first: its precondition fails the commit if a late segment renews the request meanwhile.
    const request = await getCollection(context, 'pendingAnalyses').doc(callId).get();
    if (!request.exists) {
      return;
    }
    const call = (await getCollection(context, 'calls').doc(callId).get()).data();
    const batch = context.firestore.batch();
    if (call && call.endedAt !== null) {
      addAnalysisWrites(context, batch, await computeAnalysis(context, call));
    }
    await batch.delete(request.ref, {lastUpdateTime: request.updateTime}).commit();
  });
