import type {WriteBatch} from 'firebase-admin/firestore';

import {findRepliedCampaignMessage} from '@domain';

import {getCollection, type WorkspaceContext} from '../server';
import {addMessageWrites} from './messageChanges';

const RECENT_MESSAGE_COUNT = 10;

/** Counts a reply or an opt-out from phone towards the campaign that it responds to, once. */
export async function addCampaignResponseWrites(
  context: WorkspaceContext,
  batch: WriteBatch,
  phone: string,
  responseField: 'hasReply' | 'hasOptOut',
): Promise<void> {
  const {docs} = await getCollection(context, 'messages')
    .where('phone', '==', phone)
    .orderBy('at', 'desc')
    .limit(RECENT_MESSAGE_COUNT)
    .get();
  const recentMessages = docs.map(snapshot => snapshot.data());
  const repliedMessage = findRepliedCampaignMessage(recentMessages, context.clock.now());
  if (repliedMessage && !repliedMessage[responseField]) {
    addMessageWrites(context, batch, docs, ({id}) =>
      id === repliedMessage.id ? {[responseField]: true} : null,
    );
  }
}
