import {CommandError, type CallEvent, type VoiceSession} from '@domain';

import {
  getCollection,
  loadDocument,
  waitForAll,
  type MemberContext,
  type ServerFeature,
} from '../server';
import {assertParticipantOrSupervisor} from './assertParticipant';
import {commitCallEvent, type CommitOptions} from './commit/commitCallEvent';
import {SnapshotCache} from './commit/SnapshotCache';
import {completeCallCommit, dispatchCallEvent} from './dispatchCallEvent';
import {issueRecordingUrl} from './issueRecordingUrl';
import {issueVoiceSession} from './issueVoiceSession';
import {placeAgentCall} from './outbound/placeAgentCall';

/** Reuses authorization's read of the member. If it is stale, the commit conflicts and reads again. */
function buildCommitOptions(context: MemberContext): CommitOptions {
  const snapshots = new SnapshotCache(context);
  snapshots.addSnapshots([context.memberSnapshot]);
  return {snapshots};
}

async function applyMemberEvent(context: MemberContext, callId: string, event: CallEvent) {
  await dispatchCallEvent(context, callId, event, buildCommitOptions(context));
}

/** For an event that gives the member a leg in the call. */
async function joinCall(
  context: MemberContext,
  callId: string,
  event: CallEvent,
): Promise<VoiceSession> {
  const commit = await commitCallEvent(context, callId, event, buildCommitOptions(context));
  const voiceSession = issueVoiceSession(context, commit.call, context.member.id);
  await waitForAll([voiceSession, completeCallCommit(context, commit)]);
  return voiceSession;
}

/** The acting user always comes from the verified request, never from its input. */
function getActor({member}: MemberContext) {
  return {userId: member.id, userName: member.name};
}

export const callCommandHandlers: ServerFeature['commandHandlers'] = {
  answerCall: (context, {callId, offerId}) =>
    joinCall(context, callId, {type: 'offerAccepted', offerId, ...getActor(context)}),
  declineCall: (context, {callId, offerId}) =>
    applyMemberEvent(context, callId, {type: 'offerDeclined', offerId, ...getActor(context)}),
  setCallHold: (context, {callId, isHeld}) =>
    applyMemberEvent(context, callId, {type: 'holdChanged', isHeld, ...getActor(context)}),
  sendCallDigits: (context, {callId, digits}) =>
    applyMemberEvent(context, callId, {type: 'digitsSent', digits, ...getActor(context)}),
  setRecordingPaused: (context, {callId, isPaused}) =>
    applyMemberEvent(context, callId, {
      type: 'recordingPauseChanged',
      isPaused,
      ...getActor(context),
    }),
  transferCall: (context, {callId, target}) =>
    applyMemberEvent(context, callId, {type: 'transferRequested', target, ...getActor(context)}),
  endCall: (context, {callId}) =>
    applyMemberEvent(context, callId, {type: 'agentHungUp', ...getActor(context)}),
  startMonitoring: (context, {callId, mode}) =>
    joinCall(context, callId, {type: 'monitoringStarted', mode, ...getActor(context)}),
  setMonitorMode: (context, {callId, mode}) =>
    applyMemberEvent(context, callId, {type: 'monitorModeChanged', mode, ...getActor(context)}),
  stopMonitoring: (context, {callId}) =>
    applyMemberEvent(context, callId, {type: 'monitoringStopped', ...getActor(context)}),
  placeCall: (context, input) => placeAgentCall(context, context.member, input),

  async reconnectCall(context, {callId}) {
    const call = await loadDocument(getCollection(context, 'calls').doc(callId));
    return issueVoiceSession(context, call, context.member.id);
  },

  async getCallRecordingUrl(context, {callId}) {
    const call = await loadDocument(getCollection(context, 'calls').doc(callId));
    assertParticipantOrSupervisor(context.member, call);
    if (!call.recording) {
      const message = `Call ${callId} has recordingState ${call.recordingState}`;
      throw new CommandError('recordingUnavailable', message);
    }
    return issueRecordingUrl(context, call.recording);
  },
};
