import {isEqual} from 'es-toolkit';

import {CommandError, formatClientReference, type AvailableNumber, type PhoneNumber} from '@domain';

import {isTelephonyError, retryCarrierRequest} from '../calls';
import type {ServerContext} from '../server';
import {TelephonyError} from '../telephony';

export type OrderResult =
  | {state: 'active' | 'pending'; number: AvailableNumber}
  | {state: 'failed'; reason: 'numberUnavailable' | 'numberPriceChanged'};

/** The commandId derives from the number's document, so any process can repeat the command. */
function getOrderParams(action: 'purchase' | 'release', {workspaceId, id, e164}: PhoneNumber) {
  const clientReference = formatClientReference({workspaceId, documentId: id});
  return {e164, clientReference, commandId: `${clientReference}:${action}`};
}

export function rethrowAsCommandError(error: unknown): never {
  throw error instanceof TelephonyError
    ? new CommandError('carrierUnavailable', error.message)
    : error;
}

/** Succeeds if the carrier no longer has the number. */
export async function submitRelease(context: ServerContext, number: PhoneNumber): Promise<void> {
  const params = getOrderParams('release', number);
  try {
    await retryCarrierRequest(context, () => context.telephony.releaseNumber(params));
  } catch (error) {
    if (!isTelephonyError(error, 'notFound')) {
      throw error;
    }
  }
}

/**
 * Orders the number, or returns the first result of its earlier order. An order at another price
 * than the confirmed number.monthlyCost is released again. Rejects if the outcome is unknown.
 */
export async function submitPurchase(
  context: ServerContext,
  number: PhoneNumber,
): Promise<OrderResult> {
  const params = getOrderParams('purchase', number);
  let result;
  try {
    result = await retryCarrierRequest(context, () => context.telephony.purchaseNumber(params));
  } catch (error) {
    if (isTelephonyError(error, 'refused', 'notFound')) {
      return {state: 'failed', reason: 'numberUnavailable'};
    }
    throw error;
  }
  if (!isEqual(result.number.monthlyCost, number.monthlyCost)) {
    await submitRelease(context, number);
    return {state: 'failed', reason: 'numberPriceChanged'};
  }
  return result;
}

/**
 * Confirms the order before releasing it. Otherwise an order in transit could overtake the release,
 * or the release could name a number that the carrier account holds for another purpose.
 */
export async function cancelPurchase(context: ServerContext, number: PhoneNumber): Promise<void> {
  const {state} = await submitPurchase(context, number);
  if (state !== 'failed') {
    await submitRelease(context, number);
  }
}
