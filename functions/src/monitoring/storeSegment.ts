import {compact} from 'es-toolkit';
import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import {
  canContinueInNextChunk,
  createAlert,
  createSegment,
  getChunkId,
  getChunkIndex,
  isHitInSegment,
  mergeTranscriptContents,
  type Call,
  type Plan,
  type SegmentEvent,
  type TranscriptChunk,
  type TranscriptContent,
} from '@domain';

import {getRuleVersionRef, loadRuleMatcher} from './loadRuleMatcher';
import {scoreSentiment} from './scoreSentiment';
import {addGuardedWrite, getCollection, getPlanRef, type WorkspaceContext} from '../server';

type ChunkSnapshot = DocumentSnapshot<TranscriptChunk>;
type SegmentSnapshots = [
  DocumentSnapshot<Call>,
  DocumentSnapshot<Plan>,
  DocumentSnapshot<{version: string}>,
  ChunkSnapshot,
  ChunkSnapshot,
  ChunkSnapshot,
];

/** One request for six documents, whatever the length of the call and the number of rules. */
async function loadSegmentState(context: WorkspaceContext, callId: string, event: SegmentEvent) {
  const chunkIndex = getChunkIndex(event.startedAt);
  const chunkIds = [-1, 0, 1].map(offset => getChunkId(callId, chunkIndex + offset));
  const [call, plan, ruleVersion, ...chunks] = (await context.firestore.getAll(
    getCollection(context, 'calls').doc(callId),
    getPlanRef(context),
    getRuleVersionRef(context),
    ...chunkIds.map(id => getCollection(context, 'transcriptChunks').doc(id)),
  )) as SegmentSnapshots;
  return {
    call: call.data(),
    paidFeatures: plan.data()?.features ?? [],
    ruleVersion: ruleVersion.data()?.version,
    nearbySegments: chunks.flatMap(chunk => chunk.data()?.segments ?? []),
    chunk: chunks[1],
    nextChunk: chunks[2],
  };
}

function addChunkWrite(
  batch: WriteBatch,
  snapshot: ChunkSnapshot,
  callId: string,
  addedContent?: TranscriptContent,
): void {
  const content = mergeTranscriptContents(compact([snapshot.data(), addedContent]));
  const writeCount = (snapshot.data()?.writeCount ?? 0) + 1;
  addGuardedWrite(batch, snapshot, {id: snapshot.id, callId, writeCount, ...content});
}

/**
 * Commits the segment with the hits that it completes and their alerts, so a hit is raised exactly
 * once, by whichever of its segments arrives last. Rejects on a write conflict. Returns the call as
 * it was read, or undefined if callId names none.
 */
export async function storeSegment(
  context: WorkspaceContext,
  callId: string,
  event: SegmentEvent,
): Promise<Call | undefined> {
  const state = await loadSegmentState(context, callId, event);
  const {call, paidFeatures, nearbySegments} = state;
  const segment = call && createSegment(call, event);
  if (!segment || nearbySegments.some(({id}) => id === segment.id)) {
    return call;
  }
  if (segment.speaker === 'customer' && paidFeatures.includes('speechAnalytics')) {
    segment.sentimentScore = await scoreSentiment(segment.text);
  }
  const segments = [...nearbySegments, segment];
  const findRuleHits = await loadRuleMatcher(context, state.ruleVersion);
  const ruleHits = findRuleHits(segments).filter(({hit}) => isHitInSegment(hit, segment));

  const batch = context.firestore.batch();
  const keywordHits = ruleHits.map(({hit}) => hit);
  addChunkWrite(batch, state.chunk, callId, {segments: [segment], keywordHits});
  if (canContinueInNextChunk(event)) {
    // Makes concurrent commits of a phrase's two halves conflict, although their chunks differ.
    addChunkWrite(batch, state.nextChunk, callId);
  }
  if (paidFeatures.includes('monitoring')) {
    for (const ruleHit of ruleHits.filter(({rule}) => rule.liveAlert)) {
      const alertRef = getCollection(context, 'alerts').doc();
      const raisedAt = context.clock.now();
      batch.create(alertRef, createAlert(ruleHit, {id: alertRef.id, call, segments, raisedAt}));
    }
  }
  await batch.commit();
  return call;
}
