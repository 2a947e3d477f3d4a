import {randomUUID} from 'node:crypto';

import type {TelephonyParams} from '@domain';

import type {TestCarrier} from './testCarriers';

export const CUSTOMER_NUMBER = '+14155550123';
export const BUSINESS_NUMBER = '+442079460100';
export const CLIENT_REFERENCE = 'workspace/call';

/** Adds a new commandId and the test clientReference to params. */
export function buildCommand<const Params extends object>(params: Params) {
  return {commandId: randomUUID(), clientReference: CLIENT_REFERENCE, ...params};
}

export function buildDialCommand(overrides: Partial<TelephonyParams<'dialLeg'>> = {}) {
  return buildCommand({
    legId: 'outgoing',
    from: BUSINESS_NUMBER,
    to: CUSTOMER_NUMBER,
    ringTimeoutSeconds: 20,
    detectMachine: false,
    ...overrides,
  });
}

export function buildSmsCommand() {
  return buildCommand({from: BUSINESS_NUMBER, to: CUSTOMER_NUMBER, body: 'Your order shipped'});
}

/** Returns the legId of an answered incoming call whose events have been taken. */
export async function startAnsweredCall({telephony, control, takeEvents}: TestCarrier) {
  const legId = await control.placeCall({from: CUSTOMER_NUMBER, to: BUSINESS_NUMBER});
  await telephony.answerLeg(buildCommand({legId}));
  await takeEvents();
  return legId;
}

export async function connectAppLeg({telephony, control}: TestCarrier, legId: string) {
  const {token} = await telephony.createVoiceSession(buildCommand({legId}));
  await control.connectVoiceSession(token);
}

/** Joins the one test conference. A whisper addresses the leg "agent". */
export function joinConference(
  {telephony}: TestCarrier,
  legId: string,
  mode: TelephonyParams<'joinConference'>['mode'] = 'participant',
): Promise<void> {
  const whisperToLegId = mode === 'whisper' ? 'agent' : undefined;
  return telephony.joinConference(
    buildCommand({legId, conferenceId: 'conference', mode, whisperToLegId}),
  );
}

export async function startRecordedCall(carrier: TestCarrier): Promise<string> {
  const legId = await startAnsweredCall(carrier);
  await carrier.telephony.setRecording(buildCommand({legId, state: 'recording' as const}));
  return legId;
}
