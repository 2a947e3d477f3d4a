import {formatPhone} from '../../phone';

export const ACCEPT_CALLBACK_DIGIT = '1';
export const DECLINE_CALLBACK_DIGIT = '2';

/** What callers hear, apart from the menus and messages that admins write. */
export const PROMPT_TEXTS = {
  recordingNotice: 'This call may be recorded.',
  transcriptionNotice: 'This call may be transcribed and monitored.',
  unassignedNumber: 'Sorry, this number is not taking calls. Goodbye.',
  voicemail: 'Sorry, no one can take your call. Please leave a message after the tone.',
  afterHoursVoicemail: 'We are closed right now. Please leave a message after the tone.',
  callbackOffer: `We can call you back. Press ${ACCEPT_CALLBACK_DIGIT} for a callback, or ${DECLINE_CALLBACK_DIGIT} to keep waiting.`,
  callbackAccepted: 'Thank you. We will call you back on this number. Goodbye.',
  agentLost: 'Sorry, we have lost the connection. Goodbye.',
};

export function formatPositionPrompt(position: number): string {
  return position <= 1
    ? 'You are next in line. Please hold.'
    : `You are number ${position} in line. Please hold.`;
}

export function formatAbandonPrompt(businessName: string, callerId: string): string {
  return `This was a call from ${businessName}. Sorry, no one was free to speak with you. You can reach us on ${formatPhone(callerId)}.`;
}
