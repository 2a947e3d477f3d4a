import {endAppLeg} from './appLegs';
import {endConversation} from './conversation';
import {getPlaybackDeadline, playPrompt} from './playback';
import {PROMPT_TEXTS} from './promptTexts';
import {finishRecording} from './recording';
import {appendLogEntry, issueCommand, type Draft} from './transition';
import {closeVisit} from './visits';
import type {CallEndReason} from '../callPhase';
import {MAX_VOICEMAIL_SECONDS} from '../calls.config';
import {getLiveAppLegs} from '../callSelectors';

/** The only way for a call to end. It has no effect on an ended call. */
export function endCall(draft: Draft, reason: CallEndReason): void {
  const {call, now} = draft;
  if (call.phase.name === 'ended') {
    return;
  }
  if (call.callbackId !== null && call.answeredAt === null) {
    const result = call.customerLeg.state === 'pending' ? 'notDialed' : 'unanswered';
    draft.callbackActions.push({type: 'finishAttempt', callbackId: call.callbackId, result});
  }
  closeVisit(draft, 'abandoned');
  endConversation(draft);
  getLiveAppLegs(call).forEach(leg => endAppLeg(draft, leg));
  call.phase = {name: 'ended'};
  call.customerLeg.state = 'ended';
  call.awaitedPrompt = null;
  call.endedAt = now;
  call.endReason = reason;
  finishRecording(draft);
  appendLogEntry(draft, {type: 'ended', reason});
}

export function endCallAfterMessage(draft: Draft, text: string, endReason: CallEndReason): void {
  draft.call.phase = {name: 'closing', endReason};
  playPrompt(draft, 'closing', text);
}

export function startVoicemail(draft: Draft): void {
  const {call, now} = draft;
  const text = call.isAfterHours ? PROMPT_TEXTS.afterHoursVoicemail : PROMPT_TEXTS.voicemail;
  const maxSeconds = MAX_VOICEMAIL_SECONDS;
  issueCommand(draft, 'recordVoicemail', {legId: call.customerLeg.id, text, maxSeconds});
  call.phase = {name: 'voicemail', deadline: getPlaybackDeadline(now, text, maxSeconds)};
  call.awaitedPrompt = null;
  appendLogEntry(draft, {type: 'voicemailStarted'});
}
