import type {VoicemailErrorCode} from '@domain';

export const voicemailErrors: Record<VoicemailErrorCode, string> = {};
