import {getAgentHandling, getUserLeg, type Call} from '@domain';

export type CallStage = 'incoming' | 'inCall' | 'wrapUp' | 'unanswered';

/** Returns what the call requires of the agent, or null if it requires nothing. */
export function getCallStage(call: Call, agentId: string): CallStage | null {
  if (call.offer?.agentId === agentId) {
    return 'incoming';
  }
  if (getUserLeg(call, agentId)?.monitorMode === null) {
    return 'inCall';
  }
  const handling = getAgentHandling(call, agentId);
  if (handling) {
    return handling.wrapUpSavedAt === null ? 'wrapUp' : null;
  }
  const isUnanswered = call.direction === 'outbound' && call.answeredAt === null;
  return isUnanswered && call.endReason !== 'agentHangup' ? 'unanswered' : null;
}
