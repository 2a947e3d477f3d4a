import {pick} from 'es-toolkit';

import type {EpochMs} from '../common';
import type {AutoReplyKind} from './classifySmsReply';
import type {Message} from './message';
import {normalizePhone} from '../phone';

/**
 * The workspace's thread with one customer address. A received or one-to-one message creates
 * it. A campaign message neither creates nor changes it.
 */
export interface MessageThread {
  /** An E.164 number, or the short code or sender name of an inbound message. */
  id: string;
  /** The name at the time of the last message. */
  contactName: string | null;
  /** The workspace's number in the last message. */
  numberId: string;
  lastMessage: Pick<Message, 'id' | 'body' | 'direction' | 'authorId' | 'authorName'>;
  lastMessageAt: EpochMs;
  /** The one-to-one message that failed last, until it is retried. */
  failedMessageId: string | null;
  /** Shared by all members. */
  unreadCount: number;
  /** Equals unreadCount > 0, so that a query can filter on it and order by lastMessageAt. */
  isUnread: boolean;
  /** The reply that suspended campaigns, until a member confirms or dismisses it. */
  possibleOptOutBody: string | null;
  /** When the customer last opted out or in. An older keyword that arrives later is ignored. */
  consentChangedAt: EpochMs | null;
  /** The automatic replies that count towards MAX_AUTO_REPLIES_PER_DAY. */
  recentAutoReplies: {kind: AutoReplyKind; at: EpochMs}[];
}

/** Returns a valid document id for the address that a message came from. */
export function getThreadId(address: string): string {
  return normalizePhone(address) ?? (address.replace(/[^A-Za-z0-9+]/g, '-').slice(0, 40) || '-');
}

/** Returns the thread with message as its last one, unless message is older or automatic. */
export function addMessageToThread(thread: MessageThread | null, message: Message): MessageThread {
  if (thread && (thread.lastMessageAt > message.at || message.origin === 'autoReply')) {
    return thread;
  }
  return {
    id: message.phone,
    failedMessageId: null,
    unreadCount: 0,
    isUnread: false,
    possibleOptOutBody: null,
    consentChangedAt: null,
    recentAutoReplies: [],
    ...thread,
    contactName: message.contactName,
    numberId: message.numberId,
    lastMessage: pick(message, ['id', 'body', 'direction', 'authorId', 'authorName']),
    lastMessageAt: message.at,
  };
}
