import {connectAppLeg, handleAppLegEnded, handleMediaChange} from './appMedia';
import type {CallEventOf, LegEvent} from './callEvent';
import {handleIvrInput} from './inbound';
import {classifyLead} from './leads';
import {handleCustomerAnswered} from './outbound';
import {handleCallbackInput} from './queueWait';
import {storeRecording} from './recording';
import {endCall} from './termination';
import type {Draft} from './transition';
import type {AppLeg} from '../callLeg';
import type {CallEndReason, CallPhase} from '../callPhase';
import {getLiveAppLegs} from '../callSelectors';

export function finishPrompt(draft: Draft, digit: string | null): void {
  const {awaitedPrompt, phase} = draft.call;
  draft.call.awaitedPrompt = null;
  if (phase.name === 'closing') {
    endCall(draft, phase.endReason);
  } else if (awaitedPrompt?.purpose === 'ivr') {
    handleIvrInput(draft, digit);
  } else if (awaitedPrompt?.purpose === 'callbackOffer') {
    handleCallbackInput(draft, digit);
  }
}

function getEndReason(phase: CallPhase, {reason}: CallEventOf<'leg.ended'>): CallEndReason {
  if (phase.name === 'closing') {
    return phase.endReason;
  }
  if (phase.name === 'voicemail') {
    return 'voicemail';
  }
  return reason === 'hangup' || reason === 'command' ? 'customerHangup' : reason;
}

function handleCustomerLegEvent(draft: Draft, event: LegEvent): void {
  const {customerLeg, awaitedPrompt, phase} = draft.call;
  switch (event.type) {
    case 'leg.ringing':
      if (customerLeg.state === 'dialing') {
        customerLeg.state = 'ringing';
      }
      return;
    case 'leg.answered':
      return handleCustomerAnswered(draft);
    case 'leg.classified':
      return classifyLead(draft, event.result);
    case 'leg.ended':
      return endCall(draft, getEndReason(phase, event));
    case 'prompt.ended':
      if (awaitedPrompt?.commandId === event.commandId) {
        finishPrompt(draft, event.digit);
      }
      return;
    case 'recording.ready':
      return storeRecording(draft, event);
  }
}

function handleAppLegEvent(draft: Draft, leg: AppLeg, event: LegEvent): void {
  switch (event.type) {
    case 'leg.answered':
      if (leg.state === 'connecting') {
        connectAppLeg(draft, leg);
      }
      return;
    case 'leg.mediaLost':
    case 'leg.mediaRestored':
      return handleMediaChange(draft, leg, event);
    case 'leg.ended':
      return handleAppLegEnded(draft, leg);
  }
}

export function handleLegEvent(draft: Draft, event: LegEvent): void {
  const appLeg = getLiveAppLegs(draft.call).find(({id}) => id === event.legId);
  if (appLeg) {
    handleAppLegEvent(draft, appLeg, event);
  } else if (event.legId === draft.call.customerLeg.id) {
    handleCustomerLegEvent(draft, event);
  }
}
