import {compact, uniq} from 'es-toolkit';

import {endAppLeg} from './appLegs';
import {stopPrompt} from './playback';
import {appendLogEntry, closeSpans, getElapsedSeconds, type Draft} from './transition';
import {closeVisit} from './visits';
import {getCallbackId} from '../../callbacks/callback';
import {WRAP_UP_TIMEOUT_MS} from '../calls.config';
import {getAgentLeg} from '../callSelectors';
import type {CallHandling} from '../callVisit';

function resolveQueueCallbacks({call, callbackActions}: Draft): void {
  if (call.customerPhone === null) {
    return;
  }
  for (const queueId of uniq(compact(call.visits.map(visit => visit.queueId)))) {
    const callbackId = getCallbackId('queue', queueId, call.customerPhone);
    callbackActions.push({type: 'resolve', callbackId});
  }
}

/** Answers the open visit. */
export function startConversation(
  draft: Draft,
  {agentId, agentName}: Pick<CallHandling, 'agentId' | 'agentName'>,
): void {
  const {call, now} = draft;
  const visit = call.visits.at(-1);
  if (!visit) {
    throw new Error(`Call ${call.id} has no visit for agent ${agentId} to answer`);
  }
  stopPrompt(draft);
  closeVisit(draft, 'answered');
  visit.handling = {
    agentId,
    agentName,
    startedAt: now,
    endedAt: null,
    talkSeconds: null,
    wrapUpDeadline: null,
    wrapUpSeconds: null,
    wrapUpSavedAt: null,
    disposition: null,
    isConversion: false,
    note: null,
  };
  call.phase = {name: 'connected'};
  call.agentId = agentId;
  call.agentName = agentName;
  call.answeredAt ??= now;
  appendLogEntry(draft, {type: 'answered', agentName});
  resolveQueueCallbacks(draft);
}

/** Removes the agent from the call. An agent who reached the customer goes to wrap-up. */
export function endConversation(draft: Draft): void {
  const {call, now} = draft;
  const agentLeg = getAgentLeg(call);
  if (agentLeg) {
    endAppLeg(draft, agentLeg);
  }
  closeSpans(call.holdSpans, now);
  const handling = call.visits.at(-1)?.handling;
  if (handling?.endedAt === null) {
    handling.endedAt = now;
    handling.talkSeconds = getElapsedSeconds(handling.startedAt, now);
    handling.wrapUpDeadline = now + WRAP_UP_TIMEOUT_MS;
  }
}
