import {pick, range} from 'es-toolkit';

import {
  AUDIENCE_SAMPLE_SIZE,
  estimateDelivery,
  resolveCampaignPeriod,
  type CampaignPeriod,
  type Contact,
  type DeliveryEstimate,
} from '@domain';

import {resolveRecipientTimezones} from '../compliance';
import {findSmsSender} from '../messages';
import {loadSettings, loadWorkspace, type CommandHandler, type WorkspaceContext} from '../server';
import {INITIAL_AUDIENCE_PROGRESS, iterateAudience} from './iterateAudience';

const RECIPIENT_FIELDS = ['firstName', 'lastName', 'company', 'phone', 'timezone'] as const;
type Recipient = Pick<Contact, (typeof RECIPIENT_FIELDS)[number]>;

function sampleEvenly(recipients: Recipient[]): Recipient[] {
  const sampleSize = Math.min(recipients.length, AUDIENCE_SAMPLE_SIZE);
  return range(sampleSize).flatMap(
    index => recipients[Math.floor((index * recipients.length) / sampleSize)] ?? [],
  );
}

async function loadDeliveryEstimate(
  context: WorkspaceContext,
  senderNumberId: string,
  period: CampaignPeriod,
  {sample, recipientCount}: {sample: Recipient[]; recipientCount: number},
): Promise<DeliveryEstimate | null> {
  const [sender, {timezone}, {sendWindow}] = await Promise.all([
    findSmsSender(context, senderNumberId),
    loadWorkspace(context),
    loadSettings(context),
  ]);
  if (!sender || recipientCount === 0) {
    return null;
  }
  const sampleTimezones = await Promise.all(
    sample.map(recipient => resolveRecipientTimezones(recipient, timezone)),
  );
  const {messagesPerSecond} = sender;
  return estimateDelivery({
    ...period,
    sampleTimezones,
    recipientCount,
    messagesPerSecond,
    sendWindow,
  });
}

export const previewCampaign: CommandHandler<'previewCampaign'> = async (
  context,
  {audienceFilter, senderNumberId, schedule},
) => {
  const period = schedule && resolveCampaignPeriod(schedule);
  const evaluatedAt = period?.scheduledAt ?? context.clock.now();
  const recipients: Recipient[] = [];
  let {exclusions} = INITIAL_AUDIENCE_PROGRESS;
  for await (const page of iterateAudience(context, audienceFilter, evaluatedAt)) {
    recipients.push(...page.recipients.map(contact => pick(contact, RECIPIENT_FIELDS)));
    exclusions = page.progress.exclusions;
    if (exclusions.overLimit > 0) {
      break;
    }
  }

  const audience = {recipientCount: recipients.length, sample: sampleEvenly(recipients)};
  const delivery =
    period && senderNumberId
      ? await loadDeliveryEstimate(context, senderNumberId, period, audience)
      : null;
  return {...audience, exclusions, delivery};
};
