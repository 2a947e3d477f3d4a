import {issueCommand, type Draft} from './transition';
import {SECOND_MS, type EpochMs} from '../../common';
import type {AwaitedPrompt} from '../callPhase';
import {
  CARRIER_EVENT_GRACE_MS,
  DIGIT_TIMEOUT_SECONDS,
  MAX_SPEECH_MS_PER_CHARACTER,
} from '../calls.config';

/** Returns when the carrier must have spoken text, waited for waitSeconds and reported it. */
export function getPlaybackDeadline(now: EpochMs, text: string, waitSeconds: number): EpochMs {
  const speechMs = text.length * MAX_SPEECH_MS_PER_CHARACTER;
  return now + speechMs + waitSeconds * SECOND_MS + CARRIER_EVENT_GRACE_MS;
}

/** Plays text to the customer and awaits its prompt.ended event. */
export function playPrompt(draft: Draft, purpose: AwaitedPrompt['purpose'], text: string): void {
  const gathersDigit = purpose === 'ivr' || purpose === 'callbackOffer';
  const timeoutSeconds = gathersDigit ? DIGIT_TIMEOUT_SECONDS : 0;
  const commandId = issueCommand(draft, 'playPrompt', {
    legId: draft.call.customerLeg.id,
    text,
    ...(gathersDigit && {gather: {timeoutSeconds}}),
  });
  const deadline = getPlaybackDeadline(draft.now, text, timeoutSeconds);
  draft.call.awaitedPrompt = {commandId, purpose, deadline};
}

export function stopPrompt(draft: Draft): void {
  if (draft.call.awaitedPrompt) {
    issueCommand(draft, 'stopPlayback', {legId: draft.call.customerLeg.id});
    draft.call.awaitedPrompt = null;
  }
}
