import type {TeamErrorCode} from '@domain';

export const teamErrors: Record<TeamErrorCode, string> = {};
