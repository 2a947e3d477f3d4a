import {sortBy} from 'es-toolkit';

import {MINUTE_MS, type EpochMs} from '../common';
import {hasRole, type User} from '../team/user';

export const CALLBACK_CLAIM_TIMEOUT_MS = MINUTE_MS;
export const CALLBACK_RETRY_DELAY_MS = 10 * MINUTE_MS;
export const CALLBACK_OWNER_GRACE_MS = 15 * MINUTE_MS;
export const MAX_CALLBACK_ATTEMPT_COUNT = 3;

export type CallbackState = 'pending' | 'claimed' | 'done' | 'failed';
export const OPEN_CALLBACK_STATES: CallbackState[] = ['pending', 'claimed'];

export interface Callback {
  id: string;
  /** "queue" was offered to a waiting caller. "scheduled" was saved in a wrap-up. */
  kind: 'queue' | 'scheduled';
  state: CallbackState;
  queueId: string | null;
  queueName: string | null;
  contactId: string | null;
  contactName: string | null;
  contactPhone: string;
  /** The workspace number of the source call, which the callback dials from. */
  numberId: string;
  sourceCallId: string;
  /** The original queue entry, or when the wrap-up was saved. */
  requestedAt: EpochMs;
  /** The scheduled time, or the time of the next attempt. */
  dueAt: EpochMs | null;
  /** The call in which the customer still waits in the queue. It blocks claims. */
  waitingCallId: string | null;
  /** The agent who scheduled it. */
  ownerId: string | null;
  ownerName: string | null;
  claimedBy: string | null;
  claimedByName: string | null;
  /** Finished attempts. */
  attemptCount: number;
  closedAt: EpochMs | null;
}

export type CallbackClaimBlock =
  'callbackTaken' | 'callbackCallerWaiting' | 'callbackReserved' | 'callbackOutsideQueue';

/**
 * The id is deterministic, so a number has one open callback of each kind per scopeId: the queue,
 * or the scheduling agent for a call that had no queue.
 */
export function getCallbackId(kind: Callback['kind'], scopeId: string, phone: string): string {
  return `${kind}:${scopeId}:${phone}`;
}

function isCallbackReserved({ownerId, dueAt}: Callback, now: EpochMs): boolean {
  return ownerId !== null && dueAt !== null && now < dueAt + CALLBACK_OWNER_GRACE_MS;
}

function isInCallbackQueue({queueId}: Callback, user: Pick<User, 'queueIds'>): boolean {
  return queueId === null || user.queueIds.includes(queueId);
}

/** Returns why the user cannot claim the callback, or null. A claim may precede dueAt. */
export function getCallbackClaimBlock(
  callback: Callback,
  user: Pick<User, 'id' | 'role' | 'queueIds'>,
  now: EpochMs,
): CallbackClaimBlock | null {
  const {state, waitingCallId, ownerId} = callback;
  if (state !== 'pending') {
    return 'callbackTaken';
  }
  if (waitingCallId !== null) {
    return 'callbackCallerWaiting';
  }
  if (ownerId === user.id) {
    return null;
  }
  if (isCallbackReserved(callback, now)) {
    return 'callbackReserved';
  }
  const isInQueue = isInCallbackQueue(callback, user);
  return isInQueue || hasRole(user.role, 'supervisor') ? null : 'callbackOutsideQueue';
}

/** True if the user's role or ownership allows rescheduling and cancelling the callback. */
export function canManageCallback(callback: Callback, user: Pick<User, 'id' | 'role'>): boolean {
  return callback.ownerId === user.id || hasRole(user.role, 'supervisor');
}

/** True for the user's own callbacks, and for those of their queues that no one else has reserved. */
export function isCallbackAssignedTo(
  callback: Callback,
  user: Pick<User, 'id' | 'queueIds'>,
  now: EpochMs,
): boolean {
  const isOwn = callback.ownerId === user.id || callback.claimedBy === user.id;
  return isOwn || (isInCallbackQueue(callback, user) && !isCallbackReserved(callback, now));
}

export function isCallbackDue({dueAt}: Callback, now: EpochMs): boolean {
  return dueAt === null || dueAt <= now;
}

/** Orders by dueAt, except that a queue callback that is due has the position of its queue entry. */
export function sortCallbacks(callbacks: Callback[], now: EpochMs): Callback[] {
  const getSortTime = (callback: Callback) =>
    callback.kind === 'queue' && isCallbackDue(callback, now)
      ? callback.requestedAt
      : callback.dueAt;
  return sortBy(callbacks, [getSortTime]);
}
