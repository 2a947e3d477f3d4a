import {z} from 'zod';

import type {Message} from './message';
import type {MessageThread} from './messageThread';
import {defineCommand} from '../api/defineCommand';
import {idSchema, type EpochMs} from '../common';
import {e164Schema} from '../phone';

const threadInputSchema = z.object({threadId: idSchema});

export const messageCommands = {
  /** The device generates messageId, so repeating the command sends nothing more. */
  sendMessage: defineCommand({
    access: 'agent',
    input: z.object({
      messageId: z.string().regex(/^[A-Za-z0-9-]{1,64}$/),
      phone: e164Schema,
      /** Null selects the thread's number, for a device that has not loaded the numbers. */
      numberId: idSchema.nullable(),
      body: z.string().trim().min(1),
    }),
    output: z.custom<Pick<Message, 'state' | 'reason'>>(),
  }),
  /** Has no effect unless the message is a member's and is failed or unconfirmed. */
  retryMessage: defineCommand({access: 'agent', input: z.object({messageId: idSchema})}),
  /** Has no effect if a message has arrived after lastMessageId. */
  markThreadRead: defineCommand({
    access: 'agent',
    input: threadInputSchema.extend({lastMessageId: z.string()}),
  }),
  markThreadUnread: defineCommand({access: 'agent', input: threadInputSchema}),
  resolvePossibleOptOut: defineCommand({
    access: 'agent',
    input: threadInputSchema.extend({isOptOut: z.boolean()}),
  }),
};

export type MessageErrorCode = 'recipientOptedOut' | 'messageTooLong' | 'smsSenderUnavailable';

export interface MessageCollections {
  messages: Message;
  messageThreads: MessageThread;
  /** Server only, stored under the number's id: when its campaigns may submit their next batch. */
  senderSchedules: {nextSendAt: EpochMs};
}
