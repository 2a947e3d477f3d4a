import type {IvrErrorCode} from '@domain';

export const ivrErrors: Record<IvrErrorCode, string> = {};
