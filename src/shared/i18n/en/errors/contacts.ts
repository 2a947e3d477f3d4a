import type {ContactErrorCode} from '@domain';

export const contactErrors: Record<ContactErrorCode, string> = {};
