import {addAppLeg, endAppLeg} from './appLegs';
import type {CallEventOf} from './callEvent';
import {endConversation} from './conversation';
import {dialCustomer} from './outbound';
import {PROMPT_TEXTS} from './promptTexts';
import {startRecording} from './recording';
import {requeueCaller} from './routeToTarget';
import {endCall, endCallAfterMessage} from './termination';
import {appendLogEntry, type Draft} from './transition';
import type {AppLeg} from '../callLeg';
import {MEDIA_RECONNECT_TIMEOUT_MS} from '../calls.config';

export function connectAppLeg(draft: Draft, leg: AppLeg): void {
  const wasReconnecting = leg.state === 'reconnecting';
  leg.state = 'connected';
  leg.deadline = null;
  if (leg.monitorMode !== null) {
    return;
  }
  if (wasReconnecting) {
    appendLogEntry(draft, {type: 'mediaRestored'});
  }
  if (draft.call.phase.name === 'starting') {
    dialCustomer(draft);
  } else if (draft.call.phase.name === 'connected') {
    startRecording(draft);
  }
}

function interruptAppLeg(draft: Draft, leg: AppLeg): void {
  if (leg.state === 'connected' && leg.monitorMode === null) {
    appendLogEntry(draft, {type: 'mediaLost'});
  }
  leg.state = 'reconnecting';
  leg.deadline ??= draft.now + MEDIA_RECONNECT_TIMEOUT_MS;
}

/** The latest event by occurredAt wins, whatever the order of delivery. */
export function handleMediaChange(
  draft: Draft,
  leg: AppLeg,
  {type, eventId, occurredAt}: CallEventOf<'leg.mediaLost' | 'leg.mediaRestored'>,
): void {
  if (occurredAt < leg.mediaChangedAt || leg.mediaEventIds.includes(eventId)) {
    return;
  }
  leg.mediaEventIds = occurredAt > leg.mediaChangedAt ? [eventId] : [...leg.mediaEventIds, eventId];
  leg.mediaChangedAt = occurredAt;
  return type === 'leg.mediaLost' ? interruptAppLeg(draft, leg) : connectAppLeg(draft, leg);
}

/**
 * An agent hangs up with a command, so an agent leg that the carrier ends is dropped audio. A new
 * leg replaces it, to which the app can reconnect before the same deadline.
 */
export function handleAppLegEnded(draft: Draft, leg: AppLeg): void {
  if (leg.monitorMode === null) {
    interruptAppLeg(draft, leg);
    addAppLeg(draft, {userId: leg.userId, deadline: leg.deadline});
  }
  endAppLeg(draft, leg);
}

/** Continues the call without the leg's user. */
export function dropAppLeg(draft: Draft, leg: AppLeg): void {
  const {call} = draft;
  if (leg.monitorMode !== null) {
    return endAppLeg(draft, leg);
  }
  if (call.phase.name !== 'connected') {
    return endCall(draft, 'failed');
  }
  endConversation(draft);
  if (call.direction === 'outbound' && call.queueId === null) {
    return endCallAfterMessage(draft, PROMPT_TEXTS.agentLost, 'agentLost');
  }
  requeueCaller(draft);
}
