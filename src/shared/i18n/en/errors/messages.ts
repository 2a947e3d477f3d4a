import type {MessageErrorCode} from '@domain';

export const messageErrors: Record<MessageErrorCode, string> = {
  recipientOptedOut: 'This person has opted out of texts.',
  messageTooLong:
    'A text can have up to {{limit, number}} characters. This one has {{length, number}}.',
  smsSenderUnavailable: 'That number can no longer send texts. Choose another.',
};
