import type {PresenceErrorCode} from '@domain';

export const presenceErrors: Record<PresenceErrorCode, string> = {};
