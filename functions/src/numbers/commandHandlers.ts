import {isEqual, uniq} from 'es-toolkit';

import {ALWAYS_OPEN_HOURS, canPlaceCalls, CommandError} from '@domain';

import {assertTargetExists, changeRoutingConfig} from '../routingConfig';
import {
  getCollection,
  getNumberRouteRef,
  getSettingsRef,
  loadDocument,
  loadDocuments,
  type CommandHandler,
  type WorkspaceScope,
} from '../server';
import {releaseAtCarrier} from './carrierOrders';
import {deleteNumber, getNumberRef} from './numberDocuments';

/** Omits the numbers that a workspace has reserved but the carrier still offers. */
export const searchNumbers: CommandHandler<'searchNumbers'> = async (context, input) => {
  const {firestore, telephony} = context;
  const offers = await telephony.searchNumbers({...input, areaCode: input.areaCode || undefined});
  if (offers.length === 0) {
    return [];
  }
  const routeRefs = offers.map(({e164}) => getNumberRouteRef(firestore, e164));
  const routes = await firestore.getAll(...routeRefs);
  return offers.filter((_offer, index) => !routes[index]?.exists);
};

export const assignNumber: CommandHandler<'assignNumber'> = (context, {numberId, target}) =>
  changeRoutingConfig(context, async batch => {
    const numberRef = getNumberRef(context, numberId);
    await Promise.all([loadDocument(numberRef), assertTargetExists(context, target)]);
    batch.update(numberRef, {assignedTo: target});
  });

export const setDefaultNumber: CommandHandler<'setDefaultNumber'> = (context, {numberId}) =>
  changeRoutingConfig(context, async batch => {
    if (!canPlaceCalls(await loadDocument(getNumberRef(context, numberId)))) {
      throw new CommandError('numberCannotCall', `${numberId} is not an active voice number`);
    }
    batch.update(getSettingsRef(context), {defaultNumberId: numberId});
  });

export const setBusinessHours: CommandHandler<'setBusinessHours'> = (context, input) =>
  changeRoutingConfig(context, async batch => {
    const numberRefs = uniq(input.numberIds).map(numberId => getNumberRef(context, numberId));
    await Promise.all(numberRefs.map(loadDocument));
    await assertTargetExists(context, input.businessHours.closedTarget);
    const isAlwaysOpen = isEqual(input.businessHours, ALWAYS_OPEN_HOURS);
    for (const numberRef of numberRefs) {
      batch.update(numberRef, {businessHours: isAlwaysOpen ? null : input.businessHours});
    }
  });

async function assertNotCampaignSender(scope: WorkspaceScope, numberId: string): Promise<void> {
  const campaigns = await loadDocuments(
    getCollection(scope, 'campaigns')
      .where('senderNumberId', '==', numberId)
      .where('state', 'in', ['scheduled', 'sending', 'paused']),
  );
  if (campaigns.length > 0) {
    const usages = campaigns.map(({name}) => name).join(', ');
    const message = `Number ${numberId} is the senderNumberId of campaigns ${usages}`;
    throw new CommandError('numberSendsCampaign', message, {usages});
  }
}

/** The carrier goes first, so a number that is still billed never leaves the list. */
export const releaseNumber: CommandHandler<'releaseNumber'> = async (context, {numberId}) => {
  const number = (await getNumberRef(context, numberId).get()).data();
  if (number?.state === 'active') {
    await assertNotCampaignSender(context, numberId);
  }
  if (number) {
    await releaseAtCarrier(context, number);
  }
  await deleteNumber(context, numberId);
};
