import type {WriteBatch} from 'firebase-admin/firestore';

import type {Call} from '@domain';

import type {CallChange} from '../calls';
import {getCollection, type WorkspaceContext} from '../server';

async function loadParticipantIds(context: WorkspaceContext, call: Call): Promise<string[]> {
  if (call.directUserId !== null) {
    return [call.directUserId];
  }
  if (call.queueId === null) {
    return [];
  }
  return (await getCollection(context, 'queues').doc(call.queueId).get()).data()?.memberIds ?? [];
}

export async function addVoicemailWrite(
  context: WorkspaceContext,
  {previous, next: call}: CallChange,
  batch: WriteBatch,
): Promise<void> {
  if (!call.voicemail || previous?.voicemail) {
    return;
  }
  batch.set(getCollection(context, 'voicemails').doc(call.id), {
    id: call.id,
    ...call.voicemail,
    contactId: call.contactId,
    contactName: call.contactName,
    contactPhone: call.customerPhone,
    numberId: call.callerIdNumberId,
    queueId: call.queueId,
    queueName: call.queueName,
    userId: call.directUserId,
    participantIds: await loadParticipantIds(context, call),
    isAfterHours: call.isAfterHours,
    receivedAt: call.voicemail.recording.startedAt,
    isHandled: false,
    handledBy: null,
  });
}
