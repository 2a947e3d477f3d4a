import {HOUR_MS, SECOND_MS} from '@domain';

import type {RequestContext, RequestTable} from './createRequestContext';
import {buildCallback, buildVoicemail} from '../../builders/calls';
import {buildAlert, buildKeywordRule} from '../../builders/supervision';

/** Rings a new agent through a queue of their own. */
async function prepareOffer({addMember, createId, createPhone, workspace, driver}: RequestContext) {
  const caller = await addMember();
  const queueId = createId();
  await workspace.addQueue({id: queueId, name: queueId, memberIds: [caller.id]});
  await workspace.updateDocument('numbers', 'london', {assignedTo: {type: 'queue', id: queueId}});
  const callId = await driver.receiveCall({from: createPhone()});
  return {caller, input: await driver.getOfferInput(callId)};
}

async function prepareActiveCall<const Fields extends object>(
  context: RequestContext,
  fields: Fields,
) {
  const {caller, input} = await prepareOffer(context);
  await context.driver.answerCall(caller, input.callId);
  return {caller, input: {callId: input.callId, ...fields}};
}

async function prepareMonitoring(context: RequestContext) {
  const {input} = await prepareActiveCall(context, {mode: 'listen'});
  return {caller: await context.addMember('supervisor'), input};
}

async function prepareMonitorChange(context: RequestContext) {
  const {caller, input} = await prepareMonitoring(context);
  await context.driver.connectAudio(await context.runCommand(caller, 'startMonitoring', input));
  return {caller, input: {...input, mode: 'whisper' as const}};
}

async function prepareRecordedCall(context: RequestContext) {
  const {caller, input} = await prepareActiveCall(context, {});
  await context.advanceClock(SECOND_MS);
  await context.driver.endCall(caller, input.callId);
  return {caller, input};
}

async function prepareVoicemail(context: RequestContext) {
  const {caller, input} = await prepareRecordedCall(context);
  const {id, recording} = await context.driver.getCall(input.callId);
  const voicemail = buildVoicemail({id, recording: recording!, participantIds: [caller.id]});
  await context.workspace.setDocument('voicemails', id, voicemail);
  return {caller, input: {voicemailId: id, isHandled: true}};
}

async function prepareCallback<Fields extends object>(
  {addMember, addContact, workspace}: RequestContext,
  fields: Fields,
) {
  const [caller, contact] = await Promise.all([addMember(), addContact()]);
  const callback = buildCallback({contactPhone: contact.phone, ownerId: caller.id});
  await workspace.setDocument('callbacks', callback.id, callback);
  return {caller, input: {callbackId: callback.id, ...fields}};
}

async function prepareKeywordRule({admin, createId, workspace}: RequestContext) {
  const ruleId = createId();
  const rule = buildKeywordRule({id: ruleId, phrase: ruleId});
  await workspace.setDocument('keywordRules', ruleId, rule);
  return {caller: admin, input: {...rule, ruleId, liveAlert: false}};
}

export const callRequests = {
  answerCall: prepareOffer,
  declineCall: prepareOffer,
  reconnectCall: context => prepareActiveCall(context, {}),
  setCallHold: context => prepareActiveCall(context, {isHeld: true}),
  sendCallDigits: context => prepareActiveCall(context, {digits: '1'}),
  setRecordingPaused: context => prepareActiveCall(context, {isPaused: true}),
  transferCall: async context =>
    prepareActiveCall(context, {target: {type: 'user', id: (await context.addMember()).id}}),
  endCall: context => prepareActiveCall(context, {}),
  async placeCall({addMember, addContact, addNumber, createId}) {
    const [caller, contact, number] = await Promise.all([addMember(), addContact(), addNumber()]);
    return {caller, input: {callId: createId(), to: contact.phone, callerIdNumberId: number.id}};
  },
  startMonitoring: prepareMonitoring,
  setMonitorMode: prepareMonitorChange,
  stopMonitoring: prepareMonitorChange,
  getCallRecordingUrl: prepareRecordedCall,
  async setCallFlagged(context) {
    const {input} = await prepareRecordedCall(context);
    return {caller: context.admin, input: {...input, isFlagged: true}};
  },
  getVoicemailUrl: prepareVoicemail,
  setVoicemailHandled: prepareVoicemail,
  claimCallback: context => prepareCallback(context, {callId: context.createId()}),
  cancelCallback: context => prepareCallback(context, {}),
  rescheduleCallback: context => prepareCallback(context, {dueAt: context.clock.now() + HOUR_MS}),
  resumePresence: async ({addMember}) => ({caller: await addMember(), input: {}}),
  setAgentStatus: async ({admin, addMember}) => ({
    caller: admin,
    input: {userId: (await addMember()).id, status: 'away'},
  }),
  saveKeywordRule: prepareKeywordRule,
  deleteKeywordRule: prepareKeywordRule,
  async acknowledgeAlerts({admin, createId, workspace}) {
    const alert = buildAlert({id: createId()});
    await workspace.setDocument('alerts', alert.id, alert);
    return {caller: admin, input: {alertIds: [alert.id]}};
  },
} satisfies Partial<RequestTable>;
