import type {NumberErrorCode} from '@domain';

export const numberErrors: Record<NumberErrorCode, string> = {};
