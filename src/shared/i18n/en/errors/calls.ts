import type {CallErrorCode} from '@domain';

export const callErrors: Record<CallErrorCode, string> = {};
