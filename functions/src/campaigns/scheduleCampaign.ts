import {
  CommandError,
  createScheduledCampaign,
  getCampaignBodyError,
  getCampaignScheduleError,
  getContactLabel,
  MAX_CAMPAIGN_RECIPIENT_COUNT,
  MAX_MESSAGE_LENGTH,
  renderMergeTags,
  resolveCampaignPeriod,
  type CampaignDocument,
} from '@domain';

import {loadSmsSender} from '../messages';
import {commitGuardedWrite, getCollection, retryOnConflict, type CommandHandler} from '../server';
import {scheduleCampaignRun} from './campaignLease';
import {iterateAudience} from './iterateAudience';

/** Returns the number of recipients. Throws if it, or any merged body, is outside its limits. */
export async function validateAudience(
  pages: ReturnType<typeof iterateAudience>,
  body: string,
): Promise<number> {
  let recipientCount = 0;
  for await (const {recipients, progress} of pages) {
    if (progress.exclusions.overLimit > 0) {
      const limit = MAX_CAMPAIGN_RECIPIENT_COUNT;
      throw new CommandError('campaignAudienceTooLarge', `recipientCount must be <= ${limit}`, {
        limit,
      });
    }
    const contact = recipients.find(
      recipient => renderMergeTags(body, recipient).length > MAX_MESSAGE_LENGTH,
    );
    if (contact) {
      throw new CommandError(
        'mergedMessageTooLong',
        `The merged body for contact ${contact.id} exceeds ${MAX_MESSAGE_LENGTH} characters`,
        {name: getContactLabel(contact), limit: MAX_MESSAGE_LENGTH},
      );
    }
    recipientCount = progress.recipientCount;
  }
  if (recipientCount === 0) {
    throw new CommandError('campaignAudienceEmpty', 'audienceFilter matches no recipient');
  }
  return recipientCount;
}

function assertReplaceable({id, state, ownerId}: CampaignDocument, userId: string): void {
  if (state === 'draft' && ownerId !== userId) {
    throw new CommandError('permissionDenied', `Draft ${id} belongs to ${ownerId}, not ${userId}`);
  }
  if (state !== 'draft' && state !== 'scheduled') {
    throw new CommandError('campaignNotScheduled', `Campaign ${id} is in state ${state}`);
  }
}

export const scheduleCampaign: CommandHandler<'scheduleCampaign'> = async (
  context,
  {campaignId, content},
) => {
  const contentError =
    getCampaignScheduleError(content, context.clock.now()) ?? getCampaignBodyError(content.body);
  if (contentError) {
    throw contentError;
  }
  const period = resolveCampaignPeriod(content);
  const sender = await loadSmsSender(context, content.senderNumberId);
  const pages = iterateAudience(context, content.audienceFilter, period.scheduledAt);
  const campaign = createScheduledCampaign({
    ...content,
    ...period,
    id: campaignId,
    ownerId: context.member.id,
    updatedAt: context.clock.now(),
    senderPhone: sender.e164,
    expectedRecipientCount: await validateAudience(pages, content.body),
  });

  await retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'campaigns').doc(campaignId).get();
    const previous = snapshot.data();
    if (previous) {
      assertReplaceable(previous, context.member.id);
    }
    await commitGuardedWrite(snapshot, campaign);
  });
  await scheduleCampaignRun(context, campaignId, period.scheduledAt);
};
