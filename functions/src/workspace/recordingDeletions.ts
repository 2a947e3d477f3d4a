import {compact, limitAsync, union} from 'es-toolkit';
import type {CollectionReference, Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {getCallReference, MINUTE_MS, type Call, type EpochMs} from '@domain';

import {listLegRecordings} from '../calls';
import {
  getCollection,
  iteratePages,
  waitForAll,
  type ServerContext,
  type WorkspaceContext,
} from '../server';

const MAX_DELETIONS_PER_RUN = 500;
const MAX_CONCURRENT_DELETION_COUNT = 20;
const RETRY_DELAY_MS = 10 * MINUTE_MS;

const CALL_FIELDS = [
  'id',
  'workspaceId',
  'customerLeg',
  'endedAt',
  'recording',
  'voicemail',
  'awaitsRecording',
] as const;
type CallFields = Pick<Call, (typeof CALL_FIELDS)[number]>;

/** The audio of one deleted call that the carrier may still hold. */
interface RecordingDeletion {
  clientReference: string;
  recordingIds: string[];
  /** Set if the carrier had not yet reported all of the leg's recordings. */
  awaitedLeg: {id: string; endedAt: EpochMs} | null;
  dueAt: EpochMs;
}

/** A top-level collection, so that it outlives the workspace. No client can read it. */
function getDeletionCollection({firestore}: ServerContext) {
  return firestore.collection('recordingDeletions') as CollectionReference<RecordingDeletion>;
}

/** Returns null for a call without audio at the carrier. */
function buildDeletion(call: CallFields, now: EpochMs): RecordingDeletion | null {
  const recordingIds = compact([call.recording?.id, call.voicemail?.recording.id]);
  // A call that arrived just before its number was released has not ended.
  const isAwaited = call.awaitsRecording || call.endedAt === null;
  const awaitedLeg = isAwaited ? {id: call.customerLeg.id, endedAt: call.endedAt ?? now} : null;
  return recordingIds.length > 0 || awaitedLeg
    ? {clientReference: getCallReference(call), recordingIds, awaitedLeg, dueAt: now}
    : null;
}

/** Queues the workspace's recordings and voicemail for deleteDueRecordings. Idempotent. */
export async function enqueueRecordingDeletions(context: WorkspaceContext): Promise<void> {
  const query = getCollection(context, 'calls').select(...CALL_FIELDS) as Query<CallFields>;
  for await (const calls of iteratePages(query)) {
    const batch = context.firestore.batch();
    for (const call of calls) {
      const deletion = buildDeletion(call, context.clock.now());
      if (deletion) {
        batch.set(getDeletionCollection(context).doc(`${call.workspaceId}:${call.id}`), deletion);
      }
    }
    await batch.commit();
  }
}

/** Rejects if the carrier fails. The deletion then stays queued, as it does while audio is awaited. */
async function runDeletion(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<RecordingDeletion>,
): Promise<void> {
  const {clientReference, recordingIds, awaitedLeg} = snapshot.data();
  // Postponed first, so that deletions that keep failing cannot fill every run.
  await snapshot.ref.update({dueAt: context.clock.now() + RETRY_DELAY_MS});
  const {recordings, isComplete} = awaitedLeg
    ? await listLegRecordings(context, awaitedLeg.id, awaitedLeg.endedAt)
    : {recordings: [], isComplete: true};
  const listedIds = recordings.map(({recordingId}) => recordingId);
  const allIds = union(recordingIds, listedIds);
  if (allIds.length > recordingIds.length) {
    // The carrier lists them for a limited time, which a run of failures could outlast.
    await snapshot.ref.update({recordingIds: allIds});
  }
  for (const recordingId of allIds) {
    const commandId = `${clientReference}:delete:${recordingId}`;
    await context.telephony.deleteRecording({commandId, clientReference, recordingId});
  }
  if (isComplete) {
    await snapshot.ref.delete();
  }
}

export async function deleteDueRecordings(context: ServerContext): Promise<void> {
  const {docs} = await getDeletionCollection(context)
    .where('dueAt', '<=', context.clock.now())
    .limit(MAX_DELETIONS_PER_RUN)
    .get();
  const runLimitedDeletion = limitAsync(runDeletion, MAX_CONCURRENT_DELETION_COUNT);
  await waitForAll(docs.map(snapshot => runLimitedDeletion(context, snapshot)));
}
