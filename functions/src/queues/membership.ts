import {difference, unionBy} from 'es-toolkit';
import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';

import {CommandError} from '@domain';

import {getCollection, loadDocuments, loadDocumentsById, type WorkspaceScope} from '../server';

function assertAllFound(ids: string[], documents: {id: string}[], collectionName: string): void {
  const missingIds = ids.filter(id => !documents.some(document => document.id === id));
  if (missingIds.length > 0) {
    throw new CommandError('notFound', `${collectionName} lacks ids ${missingIds.join(', ')}`);
  }
}

/** Mirrors a change of the queue's memberIds in the users' queueIds. */
export async function addQueueMemberWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  queueId: string,
  memberIds: {previous: string[]; next: string[]},
): Promise<void> {
  const addedIds = difference(memberIds.next, memberIds.previous);
  const removedIds = difference(memberIds.previous, memberIds.next);
  const users = await loadDocumentsById(scope, 'users', [...addedIds, ...removedIds]);
  assertAllFound(addedIds, users, 'users');
  for (const {id} of users) {
    batch.update(getCollection(scope, 'users').doc(id), {
      queueIds: addedIds.includes(id)
        ? FieldValue.arrayUnion(queueId)
        : FieldValue.arrayRemove(queueId),
    });
  }
}

/**
 * Makes the user a member of exactly queueIds, on the queues' side. The caller writes or deletes
 * the user's document in the same changeRoutingConfig.
 */
export async function addUserQueueWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  userId: string,
  queueIds: string[],
): Promise<void> {
  const [previousQueues, nextQueues] = await Promise.all([
    loadDocuments(getCollection(scope, 'queues').where('memberIds', 'array-contains', userId)),
    loadDocumentsById(scope, 'queues', queueIds),
  ]);
  assertAllFound(queueIds, nextQueues, 'queues');
  for (const {id, memberIds} of unionBy(previousQueues, nextQueues, queue => queue.id)) {
    const isMember = queueIds.includes(id);
    if (isMember !== memberIds.includes(userId)) {
      batch.update(getCollection(scope, 'queues').doc(id), {
        memberIds: isMember ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
      });
    }
  }
}
