import {DateTime} from 'luxon';

import {
  CALLING_WINDOW,
  CommandError,
  createCall,
  getDestinationBlock,
  isWithinDailyWindow,
  type Call,
  type NewCall,
} from '@domain';

import {loadPhoneConsent, resolveRecipientTimezones} from '../../compliance';
import {getCollection, type WorkspaceContext} from '../../server';
import {loadCallSetup, type CallSetup} from '../callSetup';
import {loadCallerId} from './loadCallerId';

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

/** Checks the destination, its consent and its local time, and returns the call to create. */
export async function prepareOutboundCall(
  context: WorkspaceContext,
  request: OutboundCallRequest,
): Promise<Call> {
  const {callId, to, callerIdNumberId} = request;
  const numberRefs = callerIdNumberId
    ? [getCollection(context, 'numbers').doc(callerIdNumberId)]
    : [];
  const [setup, consent] = await Promise.all([
    loadCallSetup(context, to, numberRefs),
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
  return createCall({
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
}
