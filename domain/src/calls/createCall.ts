import type {Call} from './call';
import {getContactName, type Contact} from '../contacts/contact';
import {normalizePhone} from '../phone';

export type NewCall = Pick<
  Call,
  'id' | 'workspaceId' | 'direction' | 'from' | 'to' | 'callerIdNumberId' | 'startedAt' | 'policy'
> &
  Partial<Pick<Call, 'queueId' | 'queueName' | 'callbackId' | 'dialer' | 'saleProbability'>> & {
    contact: Contact | null;
  };

/** Leg and command ids are global at the carrier, and the app chooses outbound call ids. */
export function formatCarrierId(
  call: Pick<Call, 'id' | 'workspaceId'>,
  suffix: string | number,
): string {
  return `${call.workspaceId}:${call.id}:${suffix}`;
}

/** Returns a call before its first event. An inbound call's id is the id of its incoming leg. */
export function createCall({contact, ...fields}: NewCall): Call {
  const isInbound = fields.direction === 'inbound';
  return {
    ...fields,
    customerPhone: isInbound ? normalizePhone(fields.from ?? '') : fields.to,
    contactId: contact?.id ?? null,
    contactName: contact && getContactName(contact),
    previousCall: contact?.lastCall ?? null,
    agentId: null,
    agentName: null,
    queueId: fields.queueId ?? null,
    queueName: fields.queueName ?? null,
    directUserId: null,
    participantIds: [],
    state: 'ringing',
    answeredAt: null,
    endedAt: null,
    endReason: null,
    isAfterHours: false,
    waitSeconds: 0,
    durationSeconds: 0,
    disposition: null,
    note: null,
    menuPath: [],
    visits: [],
    callEvents: [],
    holdSpans: [],
    monitorLog: [],
    recordingState: 'off',
    recordingSpans: [],
    recording: null,
    hasRecording: false,
    awaitsRecording: false,
    voicemail: null,
    callbackId: fields.callbackId ?? null,
    dialer: fields.dialer ?? null,
    saleProbability: fields.saleProbability ?? null,
    transcriptId: null,
    qaScore: null,
    flagged: false,
    phase: {name: 'starting'},
    offer: null,
    customerLeg: isInbound
      ? {id: fields.id, state: 'ringing'}
      : {id: formatCarrierId(fields, 'customer'), state: 'pending'},
    appLegs: [],
    awaitedPrompt: null,
    nextDeadline: null,
    hopCount: 0,
    sequenceNumber: 0,
  };
}
