import {addMessageToThread, createMessage, type Message, type MessageThread} from '@domain';

import {TEST_TIME} from './workspace';

/** Returns a message from Lena, or a delivered one to her if origin is not "customer". */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  const origin = overrides.origin ?? 'customer';
  return createMessage({
    id: 'message',
    phone: '+491713920012',
    contactId: 'lena',
    contactName: 'Lena Weber',
    numberId: 'london',
    origin,
    body: 'Can I move to the annual plan?',
    at: TEST_TIME,
    ...(origin !== 'customer' && {state: 'delivered', dueAt: null, claimCount: 1}),
    ...(origin === 'member' && {authorId: 'maya', authorName: 'Maya Okafor'}),
    ...(origin === 'campaign' && {campaignId: 'renewal', campaignName: 'January renewal'}),
    ...overrides,
  });
}

export function buildMessageThread(
  lastMessage = buildMessage(),
  overrides: Partial<MessageThread> = {},
): MessageThread {
  const isUnread = (overrides.unreadCount ?? 0) > 0;
  return {...addMessageToThread(null, lastMessage), isUnread, ...overrides};
}
