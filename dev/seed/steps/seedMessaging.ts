import {countCampaignMessages, DAY_MS, getContactName, MINUTE_MS, type Campaign} from '@domain';
import {loadSettings, loadWorkspace} from '@functions/server';

import {buildCampaignDraft} from '../../builders/campaigns';
import {MessageHistory} from '../messaging/MessageHistory';
import {CAMPAIGN_OWNER_ID, planCampaign, simulateCampaign} from '../messaging/simulateCampaign';
import {
  HOLIDAY_CAMPAIGN,
  PRODUCT_CAMPAIGN,
  RENEWAL_CAMPAIGN,
  SURVEY_CAMPAIGN,
  MESSAGE_THREADS,
  WEBINAR_CAMPAIGN,
  WIN_BACK_DRAFT,
} from '../northwind/messaging';
import {MAIN_NUMBER} from '../northwind/numbers';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

const MAX_UNREAD_AGE_MS = 2 * DAY_MS;

function addMessageThreads({contacts, users, now}: SeedContext, history: MessageHistory): void {
  for (const contact of contacts) {
    for (const {minutesAgo, body, authorId} of MESSAGE_THREADS[contact.id] ?? []) {
      const fields = {
        phone: contact.phone,
        contactId: contact.id,
        contactName: getContactName(contact),
        numberId: MAIN_NUMBER.id,
        body,
        at: now - minutesAgo * MINUTE_MS,
      };
      const author = users.find(({id}) => id === authorId);
      if (author) {
        history.addMemberMessage({...fields, authorId: author.id, authorName: author.name});
      } else {
        history.addCustomerMessage(fields);
      }
    }
  }
}

/** No timer is scheduled: reconcileState starts the scheduled campaign and releases held messages. */
export async function seedMessaging(context: SeedContext): Promise<void> {
  const [{name}, {helpText}] = await Promise.all([loadWorkspace(context), loadSettings(context)]);
  const history = new MessageHistory(name, helpText);
  const startedCampaigns: Campaign[] = [];
  for (const profile of [HOLIDAY_CAMPAIGN, RENEWAL_CAMPAIGN, PRODUCT_CAMPAIGN]) {
    startedCampaigns.push(await simulateCampaign(context, history, profile));
  }
  addMessageThreads(context, history);
  const {campaign: webinar} = await planCampaign(context, WEBINAR_CAMPAIGN);
  const {campaign: survey} = await planCampaign(context, SURVEY_CAMPAIGN);

  const threads = [...history.threads.values()].map(thread =>
    context.now - thread.lastMessageAt > MAX_UNREAD_AGE_MS
      ? {...thread, unreadCount: 0, isUnread: false}
      : thread,
  );
  await writeDocuments(context, 'messages', history.messages);
  await writeDocuments(context, 'messageThreads', threads);
  await writeDocuments(context, 'campaigns', [
    ...startedCampaigns.map(campaign => ({
      ...campaign,
      counts: countCampaignMessages(
        history.messages.filter(({campaignId}) => campaignId === campaign.id),
      ),
    })),
    webinar,
    {...survey, state: 'cancelled', finishedAt: survey.updatedAt, nextRunAt: null},
    buildCampaignDraft({
      ...WIN_BACK_DRAFT,
      ownerId: CAMPAIGN_OWNER_ID,
      senderNumberId: MAIN_NUMBER.id,
      localTime: '',
      updatedAt: context.now - DAY_MS,
    }),
  ]);
}
