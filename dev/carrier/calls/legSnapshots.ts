import {compact} from 'es-toolkit';

import type {ActiveLeg} from '@domain';

import {listAudibleLegs} from './audioRouting';
import type {Leg} from './Leg';
import type {LegSnapshot} from '../control/types';

export function toActiveLeg(leg: Leg): ActiveLeg {
  const {legId, kind, clientReference, from, to, startedAt, answeredAt} = leg;
  return {legId, kind, clientReference, from, to, startedAt, answeredAt};
}

function getRecordingState({state, callRecording}: Leg): LegSnapshot['recordingState'] {
  if (!callRecording || state === 'ended') {
    return null;
  }
  return callRecording.isPaused ? 'paused' : 'recording';
}

export function toLegSnapshot(leg: Leg): LegSnapshot {
  const {state, endedAt, endReason, isMediaLost, isTranscribing, conference} = leg;
  return {
    ...toActiveLeg(leg),
    state,
    endedAt,
    endReason,
    isMediaLost,
    isTranscribing,
    conference,
    isHeld: leg.holdClip !== null,
    promptText: leg.prompt?.text ?? null,
    isGathering: leg.prompt?.isGathering ?? false,
    recordingState: getRecordingState(leg),
    isRecordingVoicemail: leg.voicemail !== null && state !== 'ended',
    recordingIds: compact([leg.callRecording, leg.voicemail]).map(
      ({recording}) => recording.recordingId,
    ),
    heardAudio: [...leg.heardAudio],
    audibleLegIds: listAudibleLegs(leg).map(({legId}) => legId),
  };
}
