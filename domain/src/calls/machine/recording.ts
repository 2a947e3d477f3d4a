import type {CallEventOf} from './callEvent';
import {PROMPT_TEXTS} from './promptTexts';
import {appendLogEntry, closeSpans, issueCommand, type Draft} from './transition';
import type {LegRecording} from '../../telephony';
import type {Call} from '../call';
import {isSpanOpen} from '../callSelectors';

/** The notice is not awaited, so an agent's answer does not cut it off. */
export function playRecordingNotice(draft: Draft): void {
  const {isRecorded, isTranscribed, playsRecordingNotice} = draft.call.policy;
  if ((isRecorded || isTranscribed) && playsRecordingNotice) {
    const text = isRecorded ? PROMPT_TEXTS.recordingNotice : PROMPT_TEXTS.transcriptionNotice;
    issueCommand(draft, 'playPrompt', {legId: draft.call.customerLeg.id, text});
  }
}

function openRecordingSpan({call, now}: Draft): void {
  call.recordingState = call.policy.isRecorded ? 'recording' : 'transcribing';
  call.recordingSpans.push({startedAt: now, endedAt: null});
}

export function startRecording(draft: Draft): void {
  const {policy, recordingState} = draft.call;
  if ((policy.isRecorded || policy.isTranscribed) && recordingState === 'off') {
    openRecordingSpan(draft);
  }
}

export function setRecordingPaused(draft: Draft, isPaused: boolean): void {
  const {call, now} = draft;
  if (isPaused && call.recordingSpans.some(isSpanOpen)) {
    call.recordingState = 'paused';
    closeSpans(call.recordingSpans, now);
    appendLogEntry(draft, {type: 'recordingPaused'});
  } else if (!isPaused && call.recordingState === 'paused') {
    openRecordingSpan(draft);
    appendLogEntry(draft, {type: 'recordingResumed'});
  }
}

function isRecordingMissing({recordingState, endReason, voicemail}: Call): boolean {
  return recordingState === 'processing' || (endReason === 'voicemail' && voicemail === null);
}

/** Requires call.endReason to be set. */
export function finishRecording({call, now}: Draft): void {
  closeSpans(call.recordingSpans, now);
  if (call.recordingState !== 'off' && call.recordingState !== 'ready') {
    call.recordingState = call.policy.isRecorded ? 'processing' : 'off';
  }
  call.awaitsRecording = isRecordingMissing(call);
}

export function storeRecording({call}: Draft, legRecording: LegRecording): void {
  const {kind, recordingId, startedAt, durationMs, waveform, transcriptText} = legRecording;
  const recording = {id: recordingId, startedAt, durationMs, waveform};
  if (kind === 'voicemail') {
    call.voicemail = {recording, transcriptText};
  } else {
    call.recording = recording;
    call.recordingState = 'ready';
    call.hasRecording = true;
  }
  call.awaitsRecording &&= isRecordingMissing(call);
}

/** A recording that a complete list lacks was never made, so the call stops awaiting it. */
export function storeListedRecordings(draft: Draft, event: CallEventOf<'recordingsListed'>): void {
  const {call} = draft;
  event.recordings.forEach(recording => storeRecording(draft, recording));
  if (event.isComplete) {
    call.awaitsRecording = false;
    call.recordingState = call.recordingState === 'processing' ? 'off' : call.recordingState;
  }
}
