import type {TelephonyParams} from '@domain';
import {TelephonyError} from '@functions/telephony';

import type {CommandHandlers} from './CommandExecutor';
import type {Simulation} from './createSimulation';
import type {Leg} from '../calls/Leg';
import {toActiveLeg} from '../calls/legSnapshots';

export function createCommandHandlers(simulation: Simulation): CommandHandlers {
  const {legs, signaling, playback, recorder, recordings, voiceSessions, numbers, smsGateway} =
    simulation;

  /** Returns the active leg. Its later events carry this command's clientReference. */
  function bindLeg({legId, clientReference}: {legId: string; clientReference: string}): Leg {
    const leg = legs.getActiveLeg(legId);
    leg.clientReference = clientReference;
    return leg;
  }

  function joinConference(params: TelephonyParams<'joinConference'>): void {
    const {conferenceId, mode, whisperToLegId = null} = params;
    if (mode === 'whisper' && whisperToLegId === null) {
      throw new TelephonyError('refused', 'mode "whisper" requires whisperToLegId');
    }
    legs.setConference(bindLeg(params), {conferenceId, mode, whisperToLegId});
  }

  return {
    dialLeg: params => signaling.dialLeg(params),
    answerLeg: params => signaling.answerIncomingLeg(bindLeg(params), params.commandId),
    endLeg: params => signaling.endLeg(bindLeg(params), 'command', params.commandId),
    playPrompt: params => playback.playPrompt(bindLeg(params), params),
    stopPlayback: params => playback.stopPlayback(bindLeg(params)),
    setHold: params => playback.setHold(bindLeg(params), params.isHeld),
    recordVoicemail: params => playback.recordVoicemail(bindLeg(params), params),
    joinConference,
    leaveConference: params => legs.setConference(bindLeg(params), null),
    sendDigits: params => playback.sendDigits(bindLeg(params), params.digits),
    setRecording: params => recorder.setRecording(bindLeg(params), params),
    setTranscription: params => legs.updateLeg(bindLeg(params), {isTranscribing: params.isEnabled}),
    createVoiceSession: params => voiceSessions.createSession(params),
    getRecordingUrl: ({recordingId}) => recordings.createDownloadUrl(recordingId),
    listRecordings: ({legId}) => recorder.listRecordings(legs.getLeg(legId)),
    deleteRecording: ({recordingId}) => recordings.deleteRecording(recordingId),
    listActiveLegs: () =>
      legs
        .listLegs()
        .filter(({state}) => state !== 'ended')
        .map(toActiveLeg),
    listMissedLegs: ({endedSince}) =>
      legs
        .listLegs()
        .filter(
          leg => leg.clientReference === null && leg.endedAt !== null && leg.endedAt >= endedSince,
        )
        .map(({legId, from, to, startedAt}) => ({legId, from, to, startedAt})),
    searchNumbers: params => numbers.searchNumbers(params),
    purchaseNumber: params => numbers.purchaseNumber(params),
    releaseNumber: params => numbers.releaseNumber(params),
    sendSms: params => smsGateway.sendSms(params),
  };
}
