import type {AgentPresence, AgentStatus} from '@domain';

/** Returns requestedStatus before the server has applied it, unless the server overrides it. */
export function getDisplayedStatus(presence: AgentPresence): AgentStatus {
  const isOverridden = presence.activity !== null || presence.statusReason === 'heartbeatTimeout';
  return isOverridden ? presence.status : presence.requestedStatus;
}
