import type {CallbackErrorCode} from '@domain';

export const callbackErrors: Record<CallbackErrorCode, string> = {};
