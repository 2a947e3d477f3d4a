import {compact} from 'es-toolkit';
import type {DocumentReference} from 'firebase-admin/firestore';
import {DateTime} from 'luxon';

import {
  CALLING_WINDOW,
  CommandError,
  createCall,
  getDestinationBlock,
  isWithinDailyWindow,
  type Call,
  type NewCall,
  type User,
} from '@domain';

import {loadPhoneConsent, resolveRecipientTimezones} from '../../compliance';
import {getCollection, type WorkspaceContext} from '../../server';
import {loadCallSetup, type CallSetup} from '../callSetup';
import {loadCallerId} from './loadCallerId';
import {getCallRefs} from '../commit/commitCallEvent';
import type {SnapshotCache} from '../commit/SnapshotCache';

export interface OutboundCallRequest {
  /** The idempotency key, which becomes the id of the call. */
  callId: string;
  to: string;
  /** Defaults to an owned number in the destination's country. */
  callerIdNumberId?: string | null;
  isOutsideHoursConfirmed?: boolean | null;
  fields?: Pick<NewCall, 'queueId' | 'queueName' | 'callbackId' | 'dialer' | 'saleProbability'>;
}

async function assertWithinCallingHours(phone: string, {contact, policy}: CallSetup, now: number) {
  const recipient = {phone, timezone: contact?.timezone ?? null};
  const timezones = await resolveRecipientTimezones(recipient, policy.timezone);
  const timezone = timezones.find(zone => !isWithinDailyWindow(CALLING_WINDOW, [zone], now));
  if (timezone) {
    const localTime = DateTime.fromMillis(now, {zone: timezone}).toFormat('HH:mm');
    const message = `Local time ${localTime} in ${timezone} is outside CALLING_WINDOW`;
    throw new CommandError('outsideCallingHours', message, {localTime, timezone});
  }
}

/** The documents that the request names and that its checks or its first commit read. */
function listRequestRefs(
  context: WorkspaceContext,
  agent: User | null,
  {callId, callerIdNumberId, fields}: OutboundCallRequest,
): DocumentReference<unknown>[] {
  return compact([
    ...getCallRefs(context, callId),
    agent && getCollection(context, 'users').doc(agent.id),
    callerIdNumberId && getCollection(context, 'numbers').doc(callerIdNumberId),
    fields?.callbackId && getCollection(context, 'callbacks').doc(fields.callbackId),
  ]);
}

/** Checks the destination, its consent and its local time. Returns the call to create and the reads. */
export async function prepareOutboundCall(
  context: WorkspaceContext,
  agent: User | null,
  request: OutboundCallRequest,
): Promise<{newCall: Call; snapshots: SnapshotCache}> {
  const {callId, to} = request;
  const [setup, consent] = await Promise.all([
    loadCallSetup(context, to, listRequestRefs(context, agent, request)),
    loadPhoneConsent(context, to),
  ]);
  const block =
    getDestinationBlock(to, setup.settings.blockedCountries) ??
    (consent.doNotCall ? 'doNotCall' : null);
  if (block) {
    throw new CommandError(block, `The destination of call ${callId} is refused: ${block}`);
  }
  const callerId = await loadCallerId(context, setup, request);
  if (!request.isOutsideHoursConfirmed) {
    await assertWithinCallingHours(to, setup, context.clock.now());
  }
  const newCall = createCall({
    id: callId,
    workspaceId: context.workspaceId,
    direction: 'outbound',
    from: callerId.e164,
    to,
    callerIdNumberId: callerId.id,
    startedAt: context.clock.now(),
    policy: setup.policy,
    contact: setup.contact,
    ...request.fields,
  });
  return {newCall, snapshots: setup.snapshots};
}
