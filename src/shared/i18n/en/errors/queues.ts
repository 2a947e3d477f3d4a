import type {QueueErrorCode} from '@domain';

export const queueErrors: Record<QueueErrorCode, string> = {};
