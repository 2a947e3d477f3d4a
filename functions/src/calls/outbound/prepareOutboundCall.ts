import {DateTime} from 'luxon';

import {
  CALLING_WINDOW,
  CommandError,
  createCall,
  getDestinationBlock,
  getPhoneCountry,
  isWithinDailyWindow,
  selectSenderNumber,
  type Call,
  type NewCall,
  type PhoneNumber,
} from '@domain';

import {loadPhoneConsent, resolveRecipientTimezones} from '../../compliance';
import {getCollection, loadDocuments, type WorkspaceContext} from '../../server';
import {loadCallSetup, type CallSetup} from '../callSetup';

export interface OutboundCallRequest {
  /** The idempotency key, which becomes the id of the call. */
  callId: string;
  to: string;
  /** Defaults to an owned number in the destination's country. */
  callerIdNumberId?: string | null;
  isOutsideHoursConfirmed?: boolean | null;
  fields?: Pick<NewCall, 'queueId' | 'queueName' | 'callbackId' | 'dialer' | 'saleProbability'>;
}

/** A callback whose number has since been released falls back to the default caller ID. */
function selectCallerId(
  numbers: PhoneNumber[],
  {to, callerIdNumberId, fields}: OutboundCallRequest,
  {settings}: CallSetup,
): PhoneNumber {
  const requestedNumbers = numbers.filter(({id}) => id === callerIdNumberId);
  const usesDefault = !callerIdNumberId || (fields?.callbackId && requestedNumbers.length === 0);
  const callerId = selectSenderNumber(
    usesDefault ? numbers : requestedNumbers,
    'voice',
    getPhoneCountry(to),
    settings.defaultNumberId,
  );
  if (!callerId) {
    const message = `No active voice number matches callerIdNumberId ${callerIdNumberId}`;
    throw new CommandError('noVoiceNumber', message);
  }
  return callerId;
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
  const {callId, to} = request;
  const [setup, consent, numbers] = await Promise.all([
    loadCallSetup(context, to),
    loadPhoneConsent(context, to),
    loadDocuments(getCollection(context, 'numbers')),
  ]);
  const block =
    getDestinationBlock(to, setup.settings.blockedCountries) ??
    (consent.doNotCall ? 'doNotCall' : null);
  if (block) {
    throw new CommandError(block, `The destination of call ${callId} is refused: ${block}`);
  }
  const callerId = selectCallerId(numbers, request, setup);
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
