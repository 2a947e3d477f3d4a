import type {CallEventOf} from './callEvent';
import {PROMPT_TEXTS} from './promptTexts';
import {appendLogEntry, closeSpans, issueCommand, type Draft} from './transition';

/** The notice is not awaited, so an agent's answer does not cut it off. */
export function playRecordingNotice(draft: Draft): void {
  const {policy, customerLeg} = draft.call;
  if (policy.isRecorded && policy.playsRecordingNotice) {
    issueCommand(draft, 'playPrompt', {legId: customerLeg.id, text: PROMPT_TEXTS.recordingNotice});
  }
}

export function startRecording({call, now}: Draft): void {
  if (call.policy.isRecorded && call.recordingState === 'off') {
    call.recordingState = 'recording';
    call.recordingSpans.push({startedAt: now, endedAt: null});
  }
}

export function setRecordingPaused(draft: Draft, isPaused: boolean): void {
  const {call, now} = draft;
  if (isPaused && call.recordingState === 'recording') {
    call.recordingState = 'paused';
    closeSpans(call.recordingSpans, now);
    appendLogEntry(draft, {type: 'recordingPaused'});
  } else if (!isPaused && call.recordingState === 'paused') {
    call.recordingState = 'recording';
    call.recordingSpans.push({startedAt: now, endedAt: null});
    appendLogEntry(draft, {type: 'recordingResumed'});
  }
}

export function finishRecording({call, now}: Draft): void {
  closeSpans(call.recordingSpans, now);
  if (call.recordingState === 'recording' || call.recordingState === 'paused') {
    call.recordingState = 'processing';
  }
}

export function storeRecording({call}: Draft, event: CallEventOf<'recording.ready'>): void {
  const {recordingId, startedAt, durationMs, waveform, transcriptText} = event;
  const recording = {id: recordingId, startedAt, durationMs, waveform};
  if (event.kind === 'voicemail') {
    call.voicemail = {recording, transcriptText};
  } else {
    call.recording = recording;
    call.recordingState = 'ready';
    call.hasRecording = true;
  }
}
