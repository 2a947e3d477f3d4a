import {maxBy} from 'es-toolkit';

import type {EpochMs} from '../common';
import type {TelephonyEventOf} from '../telephony';
import type {Message, MessageChange, MessageState} from './message';
import {
  MAX_SEND_BACKOFF_MS,
  MESSAGE_CLAIM_TIMEOUT_MS,
  MIN_SEND_BACKOFF_MS,
} from './messages.config';

/** The carrier's response to sendSms. A deferred message is certain not to have been sent. */
export type SendOutcome =
  {type: 'accepted' | 'refused' | 'unconfirmed'} | {type: 'deferred'; retryAfterMs: number};

/** A state only replaces one of lower rank, so any order of reports has the same result. */
const STATE_RANKS: Record<MessageState, number> = {
  queued: 0,
  held: 0,
  sending: 1,
  unconfirmed: 2,
  sent: 3,
  failed: 4,
  delivered: 5,
  skipped: 5,
  received: 5,
};

/** Returns null if the message is already in state or past it. */
export function advanceMessageState(
  message: Message,
  state: MessageState,
  reason: Message['reason'] = null,
): MessageChange | null {
  return STATE_RANKS[state] > STATE_RANKS[message.state] ? {state, reason, dueAt: null} : null;
}

export function claimMessage(message: Message, now: EpochMs): MessageChange {
  const claimCount = message.claimCount + 1;
  // Only the carrier's own verdict permits a new key. Under the old one, a repeat is deduplicated.
  const isRejected = message.state === 'failed' && message.reason !== 'carrierUnavailable';
  return {
    state: 'sending',
    reason: null,
    at: now,
    dueAt: now + MESSAGE_CLAIM_TIMEOUT_MS,
    claimCount,
    commandId: isRejected ? `${message.id}:${claimCount}` : message.commandId,
  };
}

/** Doubles with each consecutive failure, starting at failureCount 1. */
export function getSendBackoffMs(failureCount: number, retryAfterMs = 0): number {
  const backoffMs = Math.min(MAX_SEND_BACKOFF_MS, MIN_SEND_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.max(backoffMs, Math.ceil(retryAfterMs));
}

/** Never overwrites a receipt that arrived before the outcome was recorded. */
export function applySendOutcome(
  message: Message,
  outcome: SendOutcome,
  now: EpochMs,
): MessageChange | null {
  switch (outcome.type) {
    case 'accepted':
      return advanceMessageState(message, 'sent');
    case 'refused':
      return advanceMessageState(message, 'failed', 'refused');
    case 'unconfirmed':
      return advanceMessageState(message, 'unconfirmed');
    case 'deferred':
      return message.state === 'sending'
        ? {state: 'queued', dueAt: now + getSendBackoffMs(message.claimCount, outcome.retryAfterMs)}
        : null;
  }
}

export type DeliveryReceipt = Pick<
  TelephonyEventOf<'sms.status'>,
  'commandId' | 'state' | 'failureReason'
>;

/** Applies the most advanced receipt. Receipts for a commandId that was replaced are ignored. */
export function applyDeliveryReceipts(
  message: Message,
  receipts: DeliveryReceipt[],
): MessageChange | null {
  const receipt = maxBy(
    receipts.filter(({commandId}) => commandId === message.commandId),
    ({state}) => STATE_RANKS[state],
  );
  if (!receipt) {
    return null;
  }
  const reason = receipt.state === 'failed' ? (receipt.failureReason ?? 'unknown') : null;
  return advanceMessageState(message, receipt.state, reason);
}
