import {CommandError} from '../api/CommandError';
import type {Call} from '../calls/call';
import type {EpochMs} from '../common';
import {
  CALLBACK_RETRY_DELAY_MS,
  getCallbackClaimBlock,
  MAX_CALLBACK_ATTEMPT_COUNT,
  OPEN_CALLBACK_STATES,
  type Callback,
} from './callback';
import type {User} from '../team/user';

type CallbackRequest = Pick<Callback, 'contactPhone' | 'queueId' | 'queueName' | 'requestedAt'>;

/** What a call transition does to one callback. It is committed together with the call. */
export type CallbackAction = {callbackId: string} & (
  | {type: 'request'; fields: CallbackRequest & Pick<Callback, 'waitingCallId'>}
  | {type: 'schedule'; fields: CallbackRequest & Pick<Callback, 'dueAt' | 'ownerId' | 'ownerName'>}
  /** The waiting caller declined the offer. */
  | {type: 'withdraw'}
  /** An agent has reached the customer in a call of the callback's queue. */
  | {type: 'resolve'}
  | {type: 'claim'; agent: User}
  | {type: 'finishAttempt'; result: AttemptResult}
);

export type AttemptResult = 'answered' | 'unanswered' | 'notDialed';

const UNCLAIMED = {state: 'pending', claimedBy: null, claimedByName: null} as const;

function isCallbackOpen({state}: Callback): boolean {
  return OPEN_CALLBACK_STATES.includes(state);
}

function createCallback(
  call: Call,
  fields: CallbackRequest & Pick<Callback, 'id' | 'kind'> & Partial<Callback>,
): Callback {
  return {
    ...UNCLAIMED,
    contactId: call.contactId,
    contactName: call.contactName,
    numberId: call.callerIdNumberId,
    sourceCallId: call.id,
    dueAt: null,
    waitingCallId: null,
    ownerId: null,
    ownerName: null,
    attemptCount: 0,
    closedAt: null,
    ...fields,
  };
}

function claimCallback(callback: Callback | null, agent: User, now: EpochMs): Callback {
  const block = callback ? getCallbackClaimBlock(callback, agent, now) : null;
  if (!callback || block) {
    const code = block ?? 'callbackTaken';
    throw new CommandError(code, `User ${agent.id} cannot claim the callback: ${code}`);
  }
  return {...callback, state: 'claimed', claimedBy: agent.id, claimedByName: agent.name};
}

function finishAttempt(callback: Callback, result: AttemptResult, now: EpochMs): Callback {
  if (result === 'notDialed') {
    return {...callback, ...UNCLAIMED};
  }
  const attemptCount = callback.attemptCount + 1;
  if (result === 'answered') {
    return {...callback, state: 'done', attemptCount, closedAt: now};
  }
  if (attemptCount >= MAX_CALLBACK_ATTEMPT_COUNT) {
    return {...callback, state: 'failed', attemptCount, closedAt: now};
  }
  // An attempt before the scheduled time must not move that time forward.
  const dueAt = Math.max(callback.dueAt ?? 0, now + CALLBACK_RETRY_DELAY_MS);
  return {...callback, ...UNCLAIMED, attemptCount, dueAt};
}

/** Returns the next callback document. Null means that none exists, as input and as result. */
export function applyCallbackAction(
  callback: Callback | null,
  action: CallbackAction,
  call: Call,
  now: EpochMs,
): Callback | null {
  const id = action.callbackId;
  switch (action.type) {
    case 'request':
      return callback && isCallbackOpen(callback)
        ? {...callback, waitingCallId: action.fields.waitingCallId, dueAt: null, attemptCount: 0}
        : createCallback(call, {id, kind: 'queue', ...action.fields});
    case 'schedule':
      return createCallback(call, {id, kind: 'scheduled', ...action.fields});
    case 'withdraw':
      return callback?.waitingCallId === call.id ? null : callback;
    case 'resolve':
      if (!callback || !isCallbackOpen(callback)) {
        return callback;
      }
      return callback.sourceCallId === call.id
        ? null
        : {...callback, state: 'done', waitingCallId: null, closedAt: now};
    case 'claim':
      return claimCallback(callback, action.agent, now);
    case 'finishAttempt':
      return callback?.state === 'claimed' && callback.claimedBy === call.agentId
        ? finishAttempt(callback, action.result, now)
        : callback;
  }
}
