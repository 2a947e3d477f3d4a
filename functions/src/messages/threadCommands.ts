import {addPhoneConsentWrites} from '../compliance';
import {
  addGuardedWrite,
  getCollection,
  requireData,
  retryOnConflict,
  type CommandHandler,
} from '../server';
import {addCampaignResponseWrites} from './addCampaignResponseWrites';

export const markThreadRead: CommandHandler<'markThreadRead'> = (context, input) =>
  retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'messageThreads').doc(input.threadId).get();
    if (snapshot.data()?.lastMessage.id === input.lastMessageId) {
      const precondition = {lastUpdateTime: snapshot.updateTime};
      await snapshot.ref.update({unreadCount: 0, isUnread: false}, precondition);
    }
  });

export const markThreadUnread: CommandHandler<'markThreadUnread'> = (context, {threadId}) =>
  retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'messageThreads').doc(threadId).get();
    if (snapshot.data()?.isUnread === false) {
      const precondition = {lastUpdateTime: snapshot.updateTime};
      await snapshot.ref.update({unreadCount: 1, isUnread: true}, precondition);
    }
  });

export const resolvePossibleOptOut: CommandHandler<'resolvePossibleOptOut'> = (
  context,
  {threadId, isOptOut},
) =>
  retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'messageThreads').doc(threadId).get();
    const thread = requireData(snapshot);
    const batch = context.firestore.batch();
    addGuardedWrite(batch, snapshot, {...thread, possibleOptOutBody: null});
    // Dismissing never clears optOutSms, so a confirmation wins over a concurrent dismissal.
    await addPhoneConsentWrites(context, batch, threadId, {
      isCampaignSuspended: false,
      ...(isOptOut && {optOutSms: true, optOutSource: 'customer'}),
    });
    if (isOptOut) {
      await addCampaignResponseWrites(context, batch, threadId, 'hasOptOut');
    }
    await batch.commit();
  });
