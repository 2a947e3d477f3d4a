import {addAppLeg} from './appLegs';
import type {CallEventOf} from './callEvent';
import {startConversation} from './conversation';
import {startRecording} from './recording';
import {appendLogEntry, issueCommand, type Draft} from './transition';
import {openVisit} from './visits';
import {CALLBACK_CLAIM_TIMEOUT_MS} from '../../callbacks/callback';
import {SECOND_MS} from '../../common';
import type {Call} from '../call';
import {
  CARRIER_EVENT_GRACE_MS,
  DIAL_TIMEOUT_SECONDS,
  MACHINE_DETECTION_TIMEOUT_MS,
} from '../calls.config';
import type {CallHandling} from '../callVisit';

export function getCallerId({id, from}: Call): string {
  if (from === null) {
    throw new Error(`Outbound call ${id} must have a from number`);
  }
  return from;
}

export function dialCustomer(draft: Draft): void {
  const {call, now} = draft;
  issueCommand(draft, 'dialLeg', {
    legId: call.customerLeg.id,
    from: getCallerId(call),
    to: call.to,
    ringTimeoutSeconds: DIAL_TIMEOUT_SECONDS,
    detectMachine: call.agentId === null,
  });
  const deadline = now + DIAL_TIMEOUT_SECONDS * SECOND_MS + CARRIER_EVENT_GRACE_MS;
  call.phase = {name: 'dialing', deadline};
  call.customerLeg.state = 'dialing';
  appendLogEntry(draft, {type: 'dialed'});
}

/** With an agent, dialing waits for their audio, so that the customer never answers to silence. */
export function startOutboundCall(draft: Draft, {agent}: CallEventOf<'outboundStarted'>): void {
  const {call, now} = draft;
  if (call.phase.name !== 'starting' || call.agentId !== null) {
    return;
  }
  if (!agent) {
    return dialCustomer(draft);
  }
  call.agentId = agent.id;
  call.agentName = agent.name;
  if (call.callbackId === null) {
    return addAppLeg(draft, {userId: agent.id});
  }
  addAppLeg(draft, {userId: agent.id, deadline: now + CALLBACK_CLAIM_TIMEOUT_MS});
  draft.callbackActions.push({type: 'claim', callbackId: call.callbackId, agent});
}

export function connectOutboundCall(
  draft: Draft,
  agent: Pick<CallHandling, 'agentId' | 'agentName'>,
): void {
  const {queueId, queueName, startedAt, callbackId} = draft.call;
  if (callbackId !== null) {
    draft.callbackActions.push({type: 'finishAttempt', callbackId, result: 'answered'});
  }
  openVisit(draft, {
    kind: 'outbound',
    origin: 'initial',
    queueId,
    queueName,
    enqueuedAt: startedAt,
  });
  startConversation(draft, agent);
  startRecording(draft);
}

export function handleCustomerAnswered(draft: Draft): void {
  const {phase, customerLeg, agentId, agentName} = draft.call;
  if (phase.name !== 'dialing' || customerLeg.state === 'connected') {
    return;
  }
  customerLeg.state = 'connected';
  if (agentId !== null && agentName !== null) {
    connectOutboundCall(draft, {agentId, agentName});
  } else {
    phase.deadline = draft.now + MACHINE_DETECTION_TIMEOUT_MS;
  }
}
