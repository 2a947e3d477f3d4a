import type {DocumentSnapshot} from 'firebase-admin/firestore';

import {CommandError, type Callback, type EpochMs, type ErrorCode} from '@domain';

import {placeAgentCall} from '../calls';
import {getCollection, ignoreWriteConflict, type CommandHandler} from '../server';

/** Refusals that every later claim would meet too. */
const UNDIALABLE_CODES: ErrorCode[] = [
  'doNotCall',
  'invalidPhone',
  'premiumNumber',
  'satelliteNumber',
  'countryBlocked',
];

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
    const isUndialable = error instanceof CommandError && UNDIALABLE_CODES.includes(error.code);
    if (isUndialable && callback.state === 'pending') {
      await markCallbackFailed(snapshot, context.clock.now());
    }
    throw error;
  }
};
