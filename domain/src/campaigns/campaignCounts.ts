import {mapValues} from 'es-toolkit';

import type {Message, MessageState} from '../messages/message';

/** "delivered" is a subset of "sent". The other groups partition the targeted recipients. */
export const RECIPIENT_STATE_GROUPS = {
  queued: ['queued', 'sending'],
  held: ['held'],
  sent: ['sent', 'delivered'],
  delivered: ['delivered'],
  failed: ['failed'],
  unconfirmed: ['unconfirmed'],
  skipped: ['skipped'],
} satisfies Record<string, MessageState[]>;

export type CampaignCountName =
  keyof typeof RECIPIENT_STATE_GROUPS | 'targeted' | 'replied' | 'optedOut';
export type CampaignCounts = Record<CampaignCountName, number>;

export function countCampaignMessages(messages: Message[]): CampaignCounts {
  return {
    ...mapValues(
      RECIPIENT_STATE_GROUPS,
      (states: MessageState[]) => messages.filter(({state}) => states.includes(state)).length,
    ),
    targeted: messages.length,
    replied: messages.filter(({hasReply}) => hasReply).length,
    optedOut: messages.filter(({hasOptOut}) => hasOptOut).length,
  };
}

/** Returns the amounts by which replacing previousMessages with nextMessages changes the counts. */
export function getCampaignCountDeltas(
  previousMessages: Message[],
  nextMessages: Message[],
): CampaignCounts {
  const previousCounts = countCampaignMessages(previousMessages);
  return mapValues(
    countCampaignMessages(nextMessages),
    (count, name) => count - previousCounts[name],
  );
}
