import type {CallErrorCode} from '@domain';

export const callErrors: Record<CallErrorCode, string> = {
  offerExpired: 'This call is no longer ringing for you.',
  callNotActive: 'This call has ended or moved on.',
  alreadyInCall: 'Finish your current call and its wrap-up first.',
  agentUnavailable: 'That teammate can’t take a call right now. Pick someone else or a queue.',
  noVoiceNumber: 'There’s no number to call from. Pick another caller ID or buy a number first.',
  outsideCallingHours: 'It’s {{localTime}} for this contact, which is outside calling hours.',
  recordingUnavailable: 'This recording isn’t available.',
};
