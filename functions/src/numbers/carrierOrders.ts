import {isEqual} from 'es-toolkit';

import {formatClientReference, type AvailableNumber, type PhoneNumber} from '@domain';

import type {ServerContext} from '../server';
import {isTelephonyError, retryCarrierRequest} from '../telephony';

export type OrderResult =
  | {state: 'active' | 'pending'; number: AvailableNumber}
  | {state: 'failed'; reason: 'numberUnavailable' | 'numberPriceChanged'};

/** The commandId derives from the number's document, so any process can repeat the command. */
function getOrderParams(action: 'purchase' | 'release', {workspaceId, id, e164}: PhoneNumber) {
  const clientReference = formatClientReference({workspaceId, documentId: id});
  return {e164, clientReference, commandId: `${clientReference}:${action}`};
}

/** Succeeds if the carrier no longer has the number. */
async function submitRelease(context: ServerContext, number: PhoneNumber): Promise<void> {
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
 * Gives up a number in any state. A pending order is confirmed first. Otherwise it could overtake
 * the release, or the release could name a number that the carrier account holds for another purpose.
 */
export async function releaseAtCarrier(context: ServerContext, number: PhoneNumber): Promise<void> {
  const {state} = number.state === 'pending' ? await submitPurchase(context, number) : number;
  if (state !== 'failed') {
    await submitRelease(context, number);
  }
}
