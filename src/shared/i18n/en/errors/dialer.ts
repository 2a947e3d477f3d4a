import type {DialerErrorCode} from '@domain';

export const dialerErrors: Record<DialerErrorCode, string> = {};
