import {isEqual} from 'es-toolkit';

import {getCallReference, issueCommand, type Draft} from './transition';
import type {TelephonyParams} from '../../telephony';
import type {Call} from '../call';
import type {AppLeg} from '../callLeg';
import {getAgentLeg, getLiveAppLegs, isSpanOpen} from '../callSelectors';

type ConferenceRole = Pick<TelephonyParams<'joinConference'>, 'mode' | 'whisperToLegId'>;

/** How the carrier should treat one live leg. */
interface LegMedia {
  /** Null leaves the leg's conference membership as it is. */
  role: ConferenceRole | null;
  isHeld: boolean;
  recordingState: 'recording' | 'paused' | null;
  isTranscribed: boolean;
  standingReference: string | null;
}

const INITIAL_MEDIA: LegMedia = {
  role: null,
  isHeld: false,
  recordingState: null,
  isTranscribed: false,
  standingReference: null,
};

function isCustomerHeld(call: Call): boolean {
  if (call.phase.name === 'connected') {
    return call.holdSpans.some(isSpanOpen) || getAgentLeg(call)?.state !== 'connected';
  }
  return call.phase.name === 'queued' || call.phase.name === 'ringingUser';
}

function isConversationTranscribed(call: Call): boolean {
  const isTalking = call.phase.name === 'connected' && !isCustomerHeld(call);
  return isTalking && call.policy.isTranscribed && call.recordingSpans.some(isSpanOpen);
}

/** A dialed leg joins the conference while it rings, so that the agent hears the ringback tone. */
function getCustomerMedia(call: Call): LegMedia {
  const {recordingState, policy} = call;
  const isRecordingOpen = recordingState === 'recording' || recordingState === 'paused';
  return {
    role: getAgentLeg(call)?.state === 'connected' ? {mode: 'participant'} : null,
    isHeld: isCustomerHeld(call),
    recordingState: policy.isRecorded && isRecordingOpen ? recordingState : null,
    isTranscribed: isConversationTranscribed(call),
    standingReference: null,
  };
}

function getConferenceRole(call: Call, {monitorMode}: AppLeg): ConferenceRole {
  if (monitorMode === null || monitorMode === 'barge') {
    return {mode: 'participant'};
  }
  const agentLeg = getAgentLeg(call);
  return monitorMode === 'whisper' && agentLeg?.state === 'connected'
    ? {mode: 'whisper', whisperToLegId: agentLeg.id}
    : {mode: 'listen'};
}

function getAppLegMedia(call: Call, leg: AppLeg): LegMedia {
  const role = leg.state === 'connecting' ? null : getConferenceRole(call, leg);
  const isTranscribed = role?.mode === 'participant' && isConversationTranscribed(call);
  return {...INITIAL_MEDIA, role, isTranscribed, standingReference: leg.standingReference};
}

function getMediaByLegId(call: Call): Map<string, LegMedia> {
  const media = new Map(getLiveAppLegs(call).map(leg => [leg.id, getAppLegMedia(call, leg)]));
  const {id, state} = call.customerLeg;
  return state === 'pending' || state === 'ended' ? media : media.set(id, getCustomerMedia(call));
}

function releaseLeg(draft: Draft, legId: string, media: LegMedia): void {
  if (media.standingReference === null) {
    issueCommand(draft, 'endLeg', {legId});
    return;
  }
  if (media.isTranscribed) {
    issueCommand(draft, 'setTranscription', {legId, isEnabled: false});
  }
  issueCommand(draft, 'leaveConference', {legId, clientReference: media.standingReference});
}

function updateLeg(draft: Draft, legId: string, previous: LegMedia, next: LegMedia): void {
  if (next.role && !isEqual(previous.role, next.role)) {
    const conferenceId = getCallReference(draft.call);
    issueCommand(draft, 'joinConference', {legId, conferenceId, ...next.role});
  }
  if (previous.isHeld !== next.isHeld) {
    issueCommand(draft, 'setHold', {legId, isHeld: next.isHeld});
  }
  if (next.recordingState && previous.recordingState !== next.recordingState) {
    issueCommand(draft, 'setRecording', {legId, state: next.recordingState});
  }
  if (previous.isTranscribed !== next.isTranscribed) {
    issueCommand(draft, 'setTranscription', {legId, isEnabled: next.isTranscribed});
  }
}

/**
 * Conference membership, hold, recording, transcription and the end of legs follow from the call's
 * state. The other steps only change that state, and this one issues commands for the difference.
 */
export function issueMediaCommands(draft: Draft, previousCall: Call): void {
  const previousMedia = getMediaByLegId(previousCall);
  const nextMedia = getMediaByLegId(draft.call);
  for (const [legId, media] of previousMedia) {
    if (!nextMedia.has(legId)) {
      releaseLeg(draft, legId, media);
    }
  }
  for (const [legId, media] of nextMedia) {
    updateLeg(draft, legId, previousMedia.get(legId) ?? INITIAL_MEDIA, media);
  }
}
