import type {PresenceErrorCode} from '@domain';

export const presenceErrors: Record<PresenceErrorCode, string> = {
  agentUnreachable: '{{name}} isn’t connected to Dialtide, so they stay Offline.',
};
