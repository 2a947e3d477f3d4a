import {getLookup} from './callConfig';
import type {CallEventOf} from './callEvent';
import {endConversation} from './conversation';
import {setRecordingPaused} from './recording';
import {routeToTarget} from './routeToTarget';
import {endCall} from './termination';
import {appendLogEntry, closeSpans, issueCommand, type Draft} from './transition';
import {CommandError} from '../../api/CommandError';
import {getAgentHandling, getAgentLeg, isSpanOpen} from '../callSelectors';
import type {CallHandling} from '../callVisit';

/** Throws callNotActive unless the user is the agent who is with the customer now. */
function requireConversation({call}: Draft, userId: string): CallHandling {
  const handling = getAgentHandling(call, userId);
  if (!handling || handling.endedAt !== null) {
    throw new CommandError('callNotActive', `User ${userId} is not connected to call ${call.id}`);
  }
  return handling;
}

export function changeHold(draft: Draft, {userId, isHeld}: CallEventOf<'holdChanged'>): void {
  requireConversation(draft, userId);
  const {holdSpans} = draft.call;
  if (isHeld === holdSpans.some(isSpanOpen)) {
    return;
  }
  if (isHeld) {
    holdSpans.push({startedAt: draft.now, endedAt: null});
  } else {
    closeSpans(holdSpans, draft.now);
  }
  appendLogEntry(draft, {type: isHeld ? 'held' : 'resumed'});
}

/** Digits may be a PIN, so they are not logged. */
export function sendDigits(draft: Draft, {userId, digits}: CallEventOf<'digitsSent'>): void {
  requireConversation(draft, userId);
  issueCommand(draft, 'sendDigits', {legId: draft.call.customerLeg.id, digits});
}

export function changeRecordingPause(
  draft: Draft,
  {userId, isPaused}: CallEventOf<'recordingPauseChanged'>,
): void {
  requireConversation(draft, userId);
  setRecordingPaused(draft, isPaused);
}

/** The transferring agent leaves for wrap-up at once. */
export function transferCall(draft: Draft, event: CallEventOf<'transferRequested'>): void {
  const {userId, target} = event;
  const {agentName} = requireConversation(draft, userId);
  const isQueue = target.type === 'queue';
  const recipient = getLookup(draft.config, isQueue ? 'queues' : 'idleAgents', target.id);
  if (!recipient) {
    const message = `Transfer target ${target.type} ${target.id} cannot take a call`;
    throw new CommandError(isQueue ? 'notFound' : 'agentUnavailable', message);
  }
  appendLogEntry(draft, {type: 'transferred', agentName, targetName: recipient.name});
  endConversation(draft);
  routeToTarget(draft, target, 'transfer');
}

/** Has no effect for a participant who has left, because both sides often hang up together. */
export function hangUpAgent(draft: Draft, userId: string): void {
  const {call} = draft;
  if (getAgentLeg(call)?.userId === userId) {
    endCall(draft, 'agentHangup');
  } else if (!call.participantIds.includes(userId)) {
    throw new CommandError('permissionDenied', `User ${userId} is not in call ${call.id}`);
  }
}
