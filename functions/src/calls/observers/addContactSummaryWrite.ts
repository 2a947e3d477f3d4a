import {isEqual} from 'es-toolkit';
import type {WriteBatch} from 'firebase-admin/firestore';

import {getLastCallSummary} from '@domain';

import {getCollection, type WorkspaceContext} from '../../server';
import {loadBatchedSnapshot} from '../batchedRequests';
import type {CallChange} from '../CallObserver';

export async function addContactSummaryWrite(
  context: WorkspaceContext,
  {previous, next}: CallChange,
  batch: WriteBatch,
): Promise<void> {
  const lastCall = getLastCallSummary(next);
  const isUnchanged = isEqual(lastCall, previous && getLastCallSummary(previous));
  if (next.contactId === null || !lastCall || isUnchanged) {
    return;
  }
  const contactRef = getCollection(context, 'contacts').doc(next.contactId);
  const snapshot = await loadBatchedSnapshot(context, contactRef);
  const contact = snapshot.data();
  // A late wrap-up must not replace the summary of a newer call.
  if (contact && (contact.lastCall?.at ?? 0) <= lastCall.at) {
    const lastContactedAt = Math.max(contact.lastContactedAt ?? 0, lastCall.at);
    batch.update(snapshot.ref, {lastCall, lastContactedAt}, {lastUpdateTime: snapshot.updateTime});
  }
}
