import {orderBy} from 'es-toolkit';

import {
  addMessageToThread,
  applyInboundMessage,
  findRepliedCampaignMessage,
  getAutoReplyBody,
  SECOND_MS,
  type Message,
  type MessageThread,
  type PhoneConsent,
} from '@domain';

import {buildMessage} from '../../builders/messages';

type MessageFields = Pick<
  Message,
  'phone' | 'contactId' | 'contactName' | 'numberId' | 'body' | 'at'
>;

/** Applies the inbox's rules to past messages in memory. */
export class MessageHistory {
  readonly messages: Message[] = [];
  readonly threads = new Map<string, MessageThread>();
  readonly consents = new Map<string, PhoneConsent>();

  constructor(
    private readonly workspaceName: string,
    private readonly helpText: string,
  ) {}

  /** The member has read the thread. */
  addMemberMessage(fields: MessageFields & Pick<Message, 'authorId' | 'authorName'>): void {
    const message = this.storeMessage({...fields, origin: 'member'});
    const thread = addMessageToThread(this.threads.get(message.phone) ?? null, message);
    this.threads.set(message.phone, {...thread, unreadCount: 0, isUnread: false});
  }

  addCustomerMessage(fields: MessageFields): void {
    const {phone, at} = fields;
    const earlierMessages = this.messages.filter(
      message => message.phone === phone && message.at < at,
    );
    const repliedMessage = findRepliedCampaignMessage(
      orderBy(earlierMessages, ['at'], ['desc']),
      at,
    );
    const {kind, thread, consentChange, autoReply} = applyInboundMessage(
      this.threads.get(phone) ?? null,
      this.consents.get(phone) ?? {},
      this.storeMessage(fields),
    );
    this.threads.set(phone, thread);
    if (repliedMessage) {
      repliedMessage[kind === 'optOut' ? 'hasOptOut' : 'hasReply'] = true;
    }
    if (consentChange) {
      this.consents.set(phone, consentChange);
    }
    if (autoReply) {
      const body = getAutoReplyBody(autoReply, this.workspaceName, this.helpText);
      this.storeMessage({...fields, origin: 'autoReply', body, at: at + SECOND_MS});
    }
  }

  private storeMessage(fields: Partial<Message>): Message {
    const message = buildMessage({...fields, id: `seeded-${this.messages.length}`});
    this.messages.push(message);
    return message;
  }
}
