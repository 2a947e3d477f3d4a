import type {Precondition} from 'firebase-admin/firestore';

import {canManageCallback, CommandError} from '@domain';

import {getCollection, retryOnConflict, type CommandHandler, type MemberContext} from '../server';

/** Returns null if the callback does not exist, and throws unless the member may change it now. */
async function loadManagedCallback(context: MemberContext, callbackId: string) {
  const {member} = context;
  const snapshot = await getCollection(context, 'callbacks').doc(callbackId).get();
  const callback = snapshot.data();
  if (!callback) {
    return null;
  }
  const {ownerId, state, waitingCallId} = callback;
  if (!canManageCallback(callback, member)) {
    throw new CommandError('permissionDenied', `User ${member.id} is not ownerId ${ownerId}`);
  }
  if (state !== 'pending') {
    throw new CommandError('callbackTaken', `Callback state must be pending, is ${state}`);
  }
  if (waitingCallId !== null) {
    throw new CommandError('callbackCallerWaiting', `Call ${waitingCallId} is still queued`);
  }
  const precondition: Precondition = {lastUpdateTime: snapshot.updateTime};
  return {ref: snapshot.ref, precondition};
}

export const cancelCallback: CommandHandler<'cancelCallback'> = (context, {callbackId}) =>
  retryOnConflict(async () => {
    const callback = await loadManagedCallback(context, callbackId);
    await callback?.ref.delete(callback.precondition);
  });

export const rescheduleCallback: CommandHandler<'rescheduleCallback'> = (
  context,
  {callbackId, dueAt},
) =>
  retryOnConflict(async () => {
    const now = context.clock.now();
    if (dueAt <= now) {
      throw new CommandError('callbackInPast', `dueAt must be > ${now}, received ${dueAt}`);
    }
    const callback = await loadManagedCallback(context, callbackId);
    if (!callback) {
      throw new CommandError('callbackTaken', `Callback ${callbackId} does not exist`);
    }
    await callback.ref.update({dueAt}, callback.precondition);
  });
