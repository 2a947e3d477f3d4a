import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {AGENT_STATUSES, type Heartbeat} from './presence';

export const presenceCommands = {
  /** Restores requestedStatus after a heartbeatTimeout. The app writes a heartbeat first. */
  resumePresence: defineCommand({access: 'agent', input: z.object({})}),
  /** For an agent in a call, the status takes effect after wrap-up. */
  setAgentStatus: defineCommand({
    access: 'supervisor',
    input: z.object({userId: idSchema, status: z.enum(AGENT_STATUSES)}),
  }),
};

export type PresenceErrorCode = 'agentUnreachable';

export interface PresenceCollections {
  heartbeats: Heartbeat;
}
