import {addAppLeg} from './appLegs';
import {getLookup} from './callConfig';
import type {CallEventOf} from './callEvent';
import {connectOutboundCall, getCallerId} from './outbound';
import {formatAbandonPrompt} from './promptTexts';
import {endCall, endCallAfterMessage} from './termination';
import type {Draft} from './transition';
import {LEAD_CONNECT_TIMEOUT_MS} from '../calls.config';

/** The classification implies an answer, so it may arrive before leg.answered. */
export function classifyLead(draft: Draft, result: 'human' | 'machine'): void {
  const {call, now} = draft;
  if (call.phase.name !== 'dialing' || call.agentId !== null) {
    return;
  }
  call.customerLeg.state = 'connected';
  if (result === 'machine') {
    return endCall(draft, 'answeringMachine');
  }
  call.phase = {name: 'awaitingAgent', deadline: now + LEAD_CONNECT_TIMEOUT_MS};
}

/** Has no effect if the lead no longer waits or the agent is no longer idle. */
export function connectLead(draft: Draft, event: CallEventOf<'leadMatched'>): void {
  const {userId, standingLeg, saleProbability} = event;
  if (draft.call.phase.name !== 'awaitingAgent') {
    return;
  }
  const agent = getLookup(draft.config, 'idleAgents', userId);
  if (!agent) {
    return;
  }
  const {id, clientReference: standingReference} = standingLeg;
  addAppLeg(draft, {id, userId, standingReference, state: 'connected', deadline: null});
  connectOutboundCall(draft, {agentId: agent.id, agentName: agent.name});
  draft.call.saleProbability = saleProbability;
}

export function abandonLead(draft: Draft): void {
  const {call} = draft;
  if (call.phase.name === 'awaitingAgent') {
    const text = formatAbandonPrompt(call.policy.businessName, getCallerId(call));
    endCallAfterMessage(draft, text, 'leadAbandoned');
  }
}
