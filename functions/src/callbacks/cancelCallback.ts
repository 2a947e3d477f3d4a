import {CommandError, hasRole} from '@domain';

import {getCollection, retryOnConflict, type CommandHandler} from '../server';

export const cancelCallback: CommandHandler<'cancelCallback'> = (context, {callbackId}) =>
  retryOnConflict(async () => {
    const {member} = context;
    const snapshot = await getCollection(context, 'callbacks').doc(callbackId).get();
    const callback = snapshot.data();
    if (!callback) {
      return;
    }
    const {ownerId, state, waitingCallId} = callback;
    if (ownerId !== member.id && !hasRole(member.role, 'supervisor')) {
      throw new CommandError('permissionDenied', `User ${member.id} is not ownerId ${ownerId}`);
    }
    if (state !== 'pending') {
      throw new CommandError('callbackTaken', `Callback state must be pending, is ${state}`);
    }
    if (waitingCallId !== null) {
      throw new CommandError('callbackCallerWaiting', `Call ${waitingCallId} is still queued`);
    }
    await snapshot.ref.delete({lastUpdateTime: snapshot.updateTime});
  });
