import {getLookup} from './callConfig';
import {playPrompt, stopPrompt} from './playback';
import {
  ACCEPT_CALLBACK_DIGIT,
  DECLINE_CALLBACK_DIGIT,
  formatPositionPrompt,
  PROMPT_TEXTS,
} from './promptTexts';
import {routeToTarget} from './routeToTarget';
import {endCallAfterMessage} from './termination';
import {appendLogEntry, type Draft} from './transition';
import {closeVisit, requestCallback} from './visits';
import type {QueuedPhase} from '../callPhase';
import {ANNOUNCEMENT_INTERVAL_MS} from '../calls.config';

export function announcePosition(draft: Draft, phase: QueuedPhase): void {
  const position = getLookup(draft.config, 'queuePositions', draft.call.id);
  playPrompt(draft, 'position', formatPositionPrompt(position));
  phase.announceAt = draft.now + ANNOUNCEMENT_INTERVAL_MS;
}

export function offerCallback(draft: Draft, phase: QueuedPhase): void {
  requestCallback(draft, phase, true);
  playPrompt(draft, 'callbackOffer', PROMPT_TEXTS.callbackOffer);
  phase.callbackOfferAt = null;
  phase.announceAt = draft.now + ANNOUNCEMENT_INTERVAL_MS;
  appendLogEntry(draft, {type: 'callbackOffered'});
}

/** A caller who presses neither digit stays in the queue, and so does their callback. */
export function handleCallbackInput(draft: Draft, digit: string | null): void {
  const {phase} = draft.call;
  if (phase.name !== 'queued' || phase.offeredCallbackId === null) {
    return;
  }
  if (digit === ACCEPT_CALLBACK_DIGIT) {
    appendLogEntry(draft, {type: 'callbackAccepted'});
    closeVisit(draft, 'callback');
    endCallAfterMessage(draft, PROMPT_TEXTS.callbackAccepted, 'callbackRequested');
  } else if (digit === DECLINE_CALLBACK_DIGIT) {
    appendLogEntry(draft, {type: 'callbackDeclined'});
    draft.callbackActions.push({type: 'withdraw', callbackId: phase.offeredCallbackId});
    phase.offeredCallbackId = null;
  }
}

export function overflowQueue(draft: Draft, phase: QueuedPhase): void {
  appendLogEntry(draft, {type: 'overflowed'});
  stopPrompt(draft);
  closeVisit(draft, 'overflow');
  routeToTarget(draft, phase.overflowTarget, 'overflow');
}
