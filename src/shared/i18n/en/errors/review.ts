import type {ReviewErrorCode} from '@domain';

export const reviewErrors: Record<ReviewErrorCode, string> = {};
