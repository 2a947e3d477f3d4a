import type {User, VoiceSession} from '@domain';

import type {OutboundCallRequest} from './prepareOutboundCall';
import {startOutboundCall} from './startOutboundCall';
import type {WorkspaceContext} from '../../server';
import {issueVoiceSession} from '../issueVoiceSession';

/** Reserves the agent and returns their session. The customer is dialed once its audio connects. */
export async function placeAgentCall(
  context: WorkspaceContext,
  agent: User,
  request: OutboundCallRequest,
): Promise<VoiceSession> {
  const call = await startOutboundCall(context, agent, request);
  return issueVoiceSession(context, call, agent.id);
}
