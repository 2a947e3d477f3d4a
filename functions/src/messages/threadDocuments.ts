import type {DocumentSnapshot, WriteBatch} from 'firebase-admin/firestore';

import type {MessageThread} from '@domain';

import {getCollection, type WorkspaceScope} from '../server';

export async function loadThreadSnapshots(scope: WorkspaceScope, phone: string) {
  const [threadSnapshot, contacts] = await Promise.all([
    getCollection(scope, 'messageThreads').doc(phone).get(),
    getCollection(scope, 'contacts').where('phone', '==', phone).limit(1).get(),
  ]);
  return {threadSnapshot, contactSnapshot: contacts.docs.at(0)};
}

/** The precondition serializes all changes that concern one customer address. */
export function addThreadWrite(
  batch: WriteBatch,
  {ref, updateTime}: DocumentSnapshot<MessageThread>,
  thread: MessageThread,
): void {
  if (updateTime) {
    batch.update(ref, {...thread}, {lastUpdateTime: updateTime});
  } else {
    batch.create(ref, thread);
  }
}
