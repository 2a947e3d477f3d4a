import {getAgentLeg, type Call, type CallEventOf} from '@domain';

import type {OutboundCallRequest} from './prepareOutboundCall';
import {startOutboundCall} from './startOutboundCall';
import type {WorkspaceContext} from '../../server';
import {dispatchCallEvent} from '../dispatchCallEvent';

/**
 * Dials without an agent. An answering machine ends the call. A person moves it to the phase
 * "awaitingAgent", from which connectLead or abandonLead continues.
 */
export function dialLead(context: WorkspaceContext, request: OutboundCallRequest): Promise<Call> {
  return startOutboundCall(context, null, request);
}

/** Reserves the agent and joins their standing leg to the call, without ringing. */
export async function connectLead(
  context: WorkspaceContext,
  callId: string,
  match: Omit<CallEventOf<'leadMatched'>, 'type'>,
): Promise<'connected' | 'agentUnavailable' | 'leadUnavailable'> {
  const {call} = await dispatchCallEvent(context, callId, {type: 'leadMatched', ...match});
  if (getAgentLeg(call)?.userId === match.userId) {
    return 'connected';
  }
  return call.phase.name === 'awaitingAgent' ? 'agentUnavailable' : 'leadUnavailable';
}

/** Plays the notice that names the business and ends the call, if the lead still awaits an agent. */
export async function abandonLead(context: WorkspaceContext, callId: string): Promise<void> {
  await dispatchCallEvent(context, callId, {type: 'leadAbandoned'});
}
