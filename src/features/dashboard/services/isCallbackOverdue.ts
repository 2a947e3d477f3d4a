import {MINUTE_MS, type Callback, type EpochMs} from '@domain';

/** How long a customer who asked for a callback in a queue may wait for its first attempt. */
const QUEUE_CALLBACK_TARGET_MS = 15 * MINUTE_MS;

export function isCallbackOverdue(callback: Callback, now: EpochMs): boolean {
  const {state, waitingCallId, dueAt, requestedAt} = callback;
  const deadline = dueAt ?? requestedAt + QUEUE_CALLBACK_TARGET_MS;
  return state === 'pending' && waitingCallId === null && now > deadline;
}
