import {memoize} from 'es-toolkit';

import type {EpochMs} from '../common';
import type {AudienceContact} from './audience';
import type {Campaign} from './campaign';
import {renderMergeTags} from './mergeTags';
import type {PhoneConsent} from '../compliance/consent';
import {getNextWindowTime} from '../compliance/dailyWindow';
import {getDestinationBlock} from '../compliance/destinations';
import {getContactName} from '../contacts/contact';
import {
  createMessage,
  type Message,
  type MessageChange,
  type MessageSkipReason,
} from '../messages/message';
import {MAX_MESSAGE_LENGTH} from '../messages/messages.config';
import type {CountryCode} from '../phone';
import type {DailyWindow} from '../workspace/workspace';

/** Returns the change that holds a message for timezones, or null if their send window is open. */
export type SendWindowCheck = (timezones: string[]) => MessageChange | null;

export function createSendWindowCheck(
  sendWindow: DailyWindow,
  expiresAt: EpochMs,
  now: EpochMs,
): SendWindowCheck {
  return memoize(
    (timezones: string[]): MessageChange | null => {
      const opensAt = getNextWindowTime(sendWindow, timezones, now) ?? Infinity;
      return opensAt > now ? {state: 'held', dueAt: Math.min(opensAt, expiresAt)} : null;
    },
    {getCacheKey: timezones => timezones.join()},
  );
}

function skipMessage(reason: MessageSkipReason): MessageChange {
  return {state: 'skipped', reason, dueAt: null};
}

/** The id derives from the phone, so a campaign cannot hold two messages for one number. */
export function createCampaignMessage(
  campaign: Campaign,
  contact: AudienceContact,
  {
    timezones,
    checkSendWindow,
    now,
  }: {timezones: string[]; checkSendWindow: SendWindowCheck; now: EpochMs},
): Message {
  const body = renderMergeTags(campaign.body, contact);
  return createMessage({
    id: `${campaign.id}_${contact.phone}`,
    phone: contact.phone,
    contactId: contact.id,
    contactName: getContactName(contact),
    numberId: campaign.senderNumberId,
    origin: 'campaign',
    campaignId: campaign.id,
    campaignName: campaign.name,
    body,
    timezones,
    at: now,
    ...(body.length > MAX_MESSAGE_LENGTH ? skipMessage('tooLong') : checkSendWindow(timezones)),
  });
}

export interface DispatchConditions {
  isExpired: boolean;
  hasSender: boolean;
  blockedCountries: CountryCode[];
  checkSendWindow: SendWindowCheck;
}

/** Returns the change for a due message that must not be sent now, or null if it may be claimed. */
export function getDispatchBlock(
  message: Message,
  consent: PhoneConsent,
  {isExpired, hasSender, blockedCountries, checkSendWindow}: DispatchConditions,
): MessageChange | null {
  // The claim has expired, and its worker may have submitted the message before it stopped.
  if (message.state === 'sending') {
    return {state: 'unconfirmed', dueAt: null};
  }
  if (consent.optOutSms) {
    return skipMessage('optedOut');
  }
  if (consent.isCampaignSuspended) {
    return skipMessage('possibleOptOut');
  }
  if (isExpired) {
    return skipMessage('expired');
  }
  if (!hasSender) {
    return skipMessage('senderUnavailable');
  }
  // Parsing a number is slow, and only the blocked countries can differ from the audience's check.
  if (blockedCountries.length > 0 && getDestinationBlock(message.phone, blockedCountries)) {
    return skipMessage('blocked');
  }
  return checkSendWindow(message.timezones);
}
