import type {WriteBatch} from 'firebase-admin/firestore';

import {CURRENT_DOCUMENT_ID} from '@domain';

import {addGuardedWrite, getCollection, retryOnConflict, type WorkspaceScope} from '../server';

/**
 * Commits the writes of addWrites only if no other change to the workspace's numbers, queues or
 * menus has committed since it began, and otherwise runs it again. Checks that span documents
 * therefore hold under concurrency, without a transaction that would lock what live calls write.
 */
export function changeRoutingConfig<Result>(
  scope: WorkspaceScope,
  addWrites: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  const revisionRef = getCollection(scope, 'routingRevisions').doc(CURRENT_DOCUMENT_ID);
  return retryOnConflict(async () => {
    const snapshot = await revisionRef.get();
    const batch = scope.firestore.batch();
    addGuardedWrite(batch, snapshot, {revision: (snapshot.data()?.revision ?? 0) + 1});
    const result = await addWrites(batch);
    await batch.commit();
    return result;
  });
}
