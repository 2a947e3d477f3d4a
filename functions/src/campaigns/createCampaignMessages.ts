import {
  createCampaignMessage,
  createSendWindowCheck,
  type Campaign,
  type EpochMs,
  type Message,
} from '@domain';

import {getCountIncrements} from '../messages';
import {
  getCollection,
  loadSettings,
  loadWorkspace,
  retryOnConflict,
  type WorkspaceContext,
} from '../server';
import {reloadLeasedCampaign} from './campaignLease';
import {iterateAudience} from './iterateAudience';
import {resolveSendTimezones} from './resolveSendTimezones';

/** Commits messages with the campaign's change. Returns false if the lease has been revoked. */
function commitMessages(
  context: WorkspaceContext,
  campaign: Campaign,
  messages: Message[],
  change: Partial<Campaign>,
): Promise<boolean> {
  return retryOnConflict(async () => {
    const snapshot = await reloadLeasedCampaign(context, campaign);
    if (!snapshot) {
      return false;
    }
    const batch = context.firestore.batch();
    const collection = getCollection(context, 'messages');
    messages.forEach(message => batch.create(collection.doc(message.id), message));
    batch.update(
      snapshot.ref,
      {...change, ...getCountIncrements([], messages)},
      {lastUpdateTime: snapshot.updateTime},
    );
    await batch.commit();
    return true;
  });
}

/**
 * Creates one message per recipient, continuing from audienceCursor. Each page commits with the
 * cursor, so an interruption neither repeats nor omits anyone. Returns true once all exist.
 */
export async function createCampaignMessages(
  context: WorkspaceContext,
  campaign: Campaign,
  deadline: EpochMs,
): Promise<boolean> {
  const [workspace, {sendWindow}] = await Promise.all([
    loadWorkspace(context),
    loadSettings(context),
  ]);
  const pages = iterateAudience(context, campaign.audienceFilter, campaign.scheduledAt, {
    cursor: campaign.audienceCursor,
    recipientCount: campaign.counts.targeted,
    exclusions: campaign.exclusions,
  });

  for await (const {recipients, progress} of pages) {
    const now = context.clock.now();
    const checkSendWindow = createSendWindowCheck(sendWindow, campaign.expiresAt, now);
    const messages = await Promise.all(
      recipients.map(async contact => {
        const timezones = await resolveSendTimezones(contact, workspace.timezone, checkSendWindow);
        return createCampaignMessage(campaign, contact, {timezones, checkSendWindow, now});
      }),
    );
    const change = {audienceCursor: progress.cursor, exclusions: progress.exclusions};
    const hasLease = await commitMessages(context, campaign, messages, change);
    if (!hasLease || context.clock.now() >= deadline) {
      return false;
    }
  }
  return commitMessages(context, campaign, [], {isAudienceComplete: true});
}
