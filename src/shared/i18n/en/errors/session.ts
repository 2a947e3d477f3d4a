import type {SessionErrorCode} from '@domain';

export const sessionErrors: Record<SessionErrorCode, string> = {
  workspaceSwitchDuringCall: 'Finish your call and its wrap-up before switching workspace.',
};
