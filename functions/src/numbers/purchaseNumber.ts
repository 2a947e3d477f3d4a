import {assertBelowLimit, CommandError, type AvailableNumber, type PhoneNumber} from '@domain';

import {changeRoutingConfig} from '../routingConfig';
import {
  countDocuments,
  getCollection,
  getNumberRouteRef,
  loadDocuments,
  loadPlan,
  type CommandHandler,
  type WorkspaceContext,
} from '../server';
import {submitPurchase} from './carrierOrders';
import {activateNumber, deleteNumber, getNumberRef} from './numberDocuments';

/**
 * Commits a pending number and its route before the carrier is asked. Creating the route is what
 * keeps two workspaces from owning one number. Returns the workspace's number if it holds it already.
 */
function reserveNumber(context: WorkspaceContext, offer: AvailableNumber): Promise<PhoneNumber> {
  const {workspaceId} = context;
  const collection = getCollection(context, 'numbers');
  const routeRef = getNumberRouteRef(context.firestore, offer.e164);

  return changeRoutingConfig(context, async batch => {
    const [[previous], heldCount, plan, routeSnapshot] = await Promise.all([
      loadDocuments(collection.where('e164', '==', offer.e164)),
      countDocuments(collection.where('state', '!=', 'failed')),
      loadPlan(context),
      routeRef.get(),
    ]);
    if (previous && previous.state !== 'failed') {
      return previous;
    }
    const route = routeSnapshot.data();
    if (route && route.workspaceId !== workspaceId) {
      throw new CommandError('numberUnavailable', `${offer.e164} is not available`);
    }
    assertBelowLimit('numberLimitReached', heldCount, plan.limits.numberCount);

    // A repeated order replaces the failed one and keeps its configuration.
    const number: PhoneNumber = {
      ...offer,
      id: collection.doc().id,
      workspaceId,
      state: 'pending',
      assignedTo: previous?.assignedTo ?? null,
      businessHours: previous?.businessHours ?? null,
      createdAt: context.clock.now(),
    };
    if (previous) {
      batch.delete(getNumberRef(context, previous.id));
    }
    batch.create(getNumberRef(context, number.id), number);
    batch.create(routeRef, {workspaceId, numberId: number.id});
    return number;
  });
}

export const purchaseNumber: CommandHandler<'purchaseNumber'> = async (context, {offer}) => {
  const number = await reserveNumber(context, offer);
  const {id} = number;
  if (number.state === 'active') {
    return {id, state: 'active'};
  }

  // If the outcome is unknown, the number stays pending and reconcileNumbers repeats the order.
  const result = await submitPurchase(context, number).catch(error => {
    context.logger.warn(`Purchase of ${offer.e164} is unconfirmed`, error);
    return {state: 'pending'} as const;
  });
  if (result.state === 'failed') {
    await deleteNumber(context, id);
    throw new CommandError(result.reason, `Purchase of ${offer.e164} failed: ${result.reason}`);
  }
  if (result.state === 'active') {
    await activateNumber(context, id, result.number);
  }
  return {id, state: result.state};
};
