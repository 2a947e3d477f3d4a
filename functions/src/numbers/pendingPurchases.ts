import {
  DAY_MS,
  MINUTE_MS,
  parseClientReference,
  type PhoneNumber,
  type TelephonyEvent,
  type TelephonyEventOf,
} from '@domain';

import {getCollectionGroup, loadDocuments, waitForAll, type ServerContext} from '../server';
import {releaseAtCarrier, submitPurchase} from './carrierOrders';
import {activateNumber, getNumberRef, markNumberFailed} from './numberDocuments';

/** Until this age, the purchaseNumber command may still be running. */
const RECONCILE_DELAY_MS = MINUTE_MS;
/** The carrier cannot be polled, so this bounds the wait for a number.status event that was lost. */
export const PURCHASE_TIMEOUT_MS = 3 * DAY_MS;

/** Repeating the order returns its first state, which an event's reportedState supersedes. */
async function resolvePurchase(
  context: ServerContext,
  number: PhoneNumber,
  reportedState?: 'active',
): Promise<void> {
  const scope = {...context, workspaceId: number.workspaceId};
  const result = await submitPurchase(context, number);
  if (result.state === 'failed') {
    await markNumberFailed(scope, number.id);
  } else if ((reportedState ?? result.state) === 'active') {
    await activateNumber(scope, number.id, result.number);
  }
}

async function applyNumberStatus(
  context: ServerContext,
  event: TelephonyEventOf<'number.status'>,
): Promise<void> {
  const reference = parseClientReference(event.clientReference);
  if (!reference) {
    return;
  }
  const scope = {...context, workspaceId: reference.workspaceId};
  const number = (await getNumberRef(scope, reference.documentId).get()).data();
  if (number?.state !== 'pending') {
    return;
  }
  return event.state === 'active'
    ? resolvePurchase(context, number, event.state)
    : markNumberFailed(scope, number.id);
}

export function handleNumberEvents(context: ServerContext, events: TelephonyEvent[]) {
  return waitForAll(
    events
      .filter(event => event.type === 'number.status')
      .map(event => applyNumberStatus(context, event)),
  );
}

async function reconcileNumber(context: ServerContext, number: PhoneNumber): Promise<void> {
  const ageMs = context.clock.now() - number.createdAt;
  if (ageMs >= PURCHASE_TIMEOUT_MS) {
    await releaseAtCarrier(context, number);
    await markNumberFailed({...context, workspaceId: number.workspaceId}, number.id);
  } else if (ageMs >= RECONCILE_DELAY_MS) {
    await resolvePurchase(context, number);
  }
}

/** Completes the purchases whose request, response or process was lost. */
export async function reconcileNumbers(context: ServerContext): Promise<void> {
  const numbers = await loadDocuments(
    getCollectionGroup(context.firestore, 'numbers').where('state', '==', 'pending'),
  );
  await waitForAll(numbers.map(number => reconcileNumber(context, number)));
}
