import type {MessageErrorCode} from '@domain';

export const messageErrors: Record<MessageErrorCode, string> = {};
