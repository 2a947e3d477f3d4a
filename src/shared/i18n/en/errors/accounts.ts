import type {AccountErrorCode} from '@domain';

export const accountErrors: Record<AccountErrorCode, string> = {};
