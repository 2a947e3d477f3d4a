import {pick, zip} from 'es-toolkit';
import {DateTime} from 'luxon';

import {
  applyCampaignRunResult,
  applyDeliveryReceipts,
  claimMessage,
  createCampaignMessage,
  createSendWindowCheck,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type AudienceContact,
  type Campaign,
  type DeliveryReceipt,
  type EpochMs,
  type Message,
} from '@domain';
import {iterateAudience} from '@functions/campaigns/iterateAudience';
import {resolveRecipientTimezones, updatePhoneConsent} from '@functions/compliance';
import {loadSettings} from '@functions/server';

import type {MessageHistory} from './MessageHistory';
import {buildCampaign, buildCampaignTime} from '../../builders/campaigns';
import {FEATURED_CONTACTS} from '../northwind/contacts';
import type {CampaignProfile} from '../northwind/messaging';
import {MAIN_NUMBER, NORTHWIND_TIMEZONE} from '../northwind/numbers';
import type {WeightedItems} from '../Random';
import type {SeedContext} from '../SeedContext';

export const CAMPAIGN_OWNER_ID = 'alex';

const CAMPAIGN_START_HOUR = 10;

const RECEIPTS: WeightedItems<Omit<DeliveryReceipt, 'commandId'>> = [
  [{state: 'delivered', failureReason: null}, 95],
  [{state: 'sent', failureReason: null}, 2.5],
  [{state: 'failed', failureReason: 'unreachable'}, 1.5],
  [{state: 'failed', failureReason: 'invalidNumber'}, 1],
];

/** A campaign that is a day or more away starts at CAMPAIGN_START_HOUR, whatever the time now. */
function getStartTime(now: EpochMs, startOffsetMs: number): EpochMs {
  const time = DateTime.fromMillis(now + startOffsetMs, {zone: NORTHWIND_TIMEZONE});
  return Math.abs(startOffsetMs) < DAY_MS
    ? time.startOf('minute').toMillis()
    : time.startOf('day').set({hour: CAMPAIGN_START_HOUR}).toMillis();
}

/** Returns the campaign as scheduled, with its current audience. */
export async function planCampaign(context: SeedContext, profile: CampaignProfile) {
  const startAt = getStartTime(context.now, profile.startOffsetMs);
  const campaign = buildCampaign({
    ...pick(profile, ['id', 'name', 'body', 'audienceFilter']),
    ...buildCampaignTime(startAt, NORTHWIND_TIMEZONE),
    ownerId: CAMPAIGN_OWNER_ID,
    updatedAt: Math.min(startAt, context.now) - HOUR_MS,
    senderNumberId: MAIN_NUMBER.id,
    senderPhone: MAIN_NUMBER.e164,
  });
  const recipients: AudienceContact[] = [];
  let {exclusions} = campaign;
  for await (const page of iterateAudience(
    context,
    campaign.audienceFilter,
    campaign.scheduledAt,
  )) {
    recipients.push(...page.recipients);
    exclusions = page.progress.exclusions;
  }
  return {
    campaign: {...campaign, expectedRecipientCount: recipients.length},
    recipients,
    exclusions,
  };
}

function deliverIfDue({now, random}: SeedContext, message: Message): Message {
  if (message.dueAt === null || message.dueAt > now) {
    return message;
  }
  const claimedMessage = {...message, ...claimMessage(message, message.dueAt)};
  const receipt = {...random.sampleWeighted(RECEIPTS), commandId: message.commandId};
  return {...claimedMessage, ...applyDeliveryReceipts(claimedMessage, [receipt])};
}

/** Adds a started campaign's messages and replies to history, and stores the resulting opt-outs. */
export async function simulateCampaign(
  context: SeedContext,
  history: MessageHistory,
  profile: CampaignProfile,
): Promise<Campaign> {
  const {campaign, recipients, exclusions} = await planCampaign(context, profile);
  const {sendWindow} = await loadSettings(context);
  const now = campaign.scheduledAt;
  const checkSendWindow = createSendWindowCheck(sendWindow, campaign.expiresAt, now);
  const messages: Message[] = [];
  for (const contact of recipients) {
    const timezones = await resolveRecipientTimezones(contact, NORTHWIND_TIMEZONE);
    const message = createCampaignMessage(campaign, contact, {timezones, checkSendWindow, now});
    const isBeforePause = messages.length < (profile.pausedAfterCount ?? Infinity);
    messages.push(isBeforePause ? deliverIfDue(context, message) : message);
  }
  history.messages.push(...messages);

  const repliableMessages = messages.filter(
    ({state, phone, contactId, at}) =>
      state === 'delivered' &&
      at === now &&
      !history.threads.has(phone) &&
      !FEATURED_CONTACTS.some(({id}) => id === contactId),
  );
  for (const [body, message] of zip(profile.replies, repliableMessages)) {
    if (body && message) {
      const at = now + context.random.sampleInteger(1, 15) * MINUTE_MS;
      const addressFields = pick(message, ['phone', 'contactId', 'contactName', 'numberId']);
      history.addCustomerMessage({...addressFields, body, at});
    }
  }
  await Promise.all(
    [...history.consents].map(([phone, consent]) => updatePhoneConsent(context, phone, consent)),
  );

  const startedCampaign = {...campaign, exclusions, isAudienceComplete: true};
  if (profile.pausedAfterCount) {
    return {...startedCampaign, state: 'paused', nextRunAt: campaign.expiresAt};
  }
  const finishedAt = Math.max(now, ...messages.map(({at}) => at)) + MINUTE_MS;
  return {...startedCampaign, ...applyCampaignRunResult(campaign, {type: 'complete'}, finishedAt)};
}
