import type {DocumentSnapshot} from 'firebase-admin/firestore';

import {CommandError, isDestinationBlock, type Callback, type EpochMs} from '@domain';

import {placeAgentCall} from '../calls';
import {getCollection, ignoreWriteConflict, type CommandHandler} from '../server';

/** True for a refusal that every later claim would meet too. */
function isUndialable(error: unknown): boolean {
  return (
    error instanceof CommandError && (error.code === 'doNotCall' || isDestinationBlock(error.code))
  );
}

function markCallbackFailed({ref, updateTime}: DocumentSnapshot<Callback>, closedAt: EpochMs) {
  return ref
    .update({state: 'failed', closedAt}, {lastUpdateTime: updateTime})
    .catch(ignoreWriteConflict);
}

export const claimCallback: CommandHandler<'claimCallback'> = async (
  context,
  {callbackId, callId, isOutsideHoursConfirmed},
) => {
  const snapshot = await getCollection(context, 'callbacks').doc(callbackId).get();
  const callback = snapshot.data();
  if (!callback) {
    throw new CommandError('callbackTaken', `Document ${snapshot.ref.path} does not exist`);
  }
  const {queueId, queueName} = callback;
  try {
    return await placeAgentCall(context, context.member, {
      callId,
      to: callback.contactPhone,
      callerIdNumberId: callback.numberId,
      isOutsideHoursConfirmed,
      fields: {callbackId, queueId, queueName},
    });
  } catch (error) {
    if (isUndialable(error) && callback.state === 'pending') {
      await markCallbackFailed(snapshot, context.clock.now());
    }
    throw error;
  }
};
