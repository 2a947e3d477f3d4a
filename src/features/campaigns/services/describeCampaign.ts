import {
  getCampaignSendDurationMs,
  MINUTE_MS,
  SECOND_MS,
  type Campaign,
  type CampaignDocument,
  type EpochMs,
} from '@domain';
import {i18n} from '@shared/i18n';
import {
  formatDayAndTime,
  formatDurationUnits,
  formatInstant,
  formatPercent,
  formatRelativeTime,
  joinDetails,
} from '@shared/utils';

function describeProgress(campaign: Campaign, messagesPerSecond: number | undefined): string {
  const {queued, held} = campaign.counts;
  if (!campaign.isAudienceComplete) {
    return i18n.t('campaigns.summary.preparing');
  }
  if (campaign.stallReason) {
    return i18n.t(`campaigns.stalls.${campaign.stallReason}.title`);
  }
  if (held > 0) {
    return i18n.t('campaigns.summary.held', {count: held});
  }
  const remainingMs = messagesPerSecond ? getCampaignSendDurationMs(queued, messagesPerSecond) : 0;
  if (remainingMs < MINUTE_MS) {
    return i18n.t('campaigns.summary.almostDone');
  }
  const roundedSeconds = (Math.round(remainingMs / MINUTE_MS) * MINUTE_MS) / SECOND_MS;
  return i18n.t('campaigns.summary.timeLeft', {duration: formatDurationUnits(roundedSeconds)});
}

function describeResult({targeted, delivered, replied}: Campaign['counts']): string {
  if (targeted === 0) {
    return i18n.t('campaigns.summary.noRecipients');
  }
  return joinDetails(
    i18n.t('campaigns.summary.delivered', {percent: formatPercent(delivered / targeted)}),
    replied > 0 && i18n.t('campaigns.summary.replies', {count: replied}),
  );
}

/** Returns the line under a campaign's name. messagesPerSecond is its sender's rate, if known. */
export function describeCampaign(
  campaign: CampaignDocument,
  now: EpochMs,
  messagesPerSecond?: number,
): string {
  switch (campaign.state) {
    case 'draft':
      return i18n.t('campaigns.summary.edited', {
        time: formatRelativeTime(campaign.updatedAt, now),
      });
    case 'scheduled':
      return joinDetails(
        formatDayAndTime(campaign.scheduledAt, campaign.timezone, now),
        i18n.t('campaigns.summary.people', {count: campaign.expectedRecipientCount}),
      );
    case 'sending':
      return describeProgress(campaign, messagesPerSecond);
    case 'paused':
      return campaign.isAudienceComplete
        ? i18n.t('campaigns.summary.remaining', {
            count: campaign.counts.queued + campaign.counts.held,
          })
        : i18n.t('campaigns.summary.pausedWhilePreparing');
    case 'done':
      return describeResult(campaign.counts);
    case 'cancelled':
      return i18n.t('campaigns.summary.cancelled', {
        date: formatInstant(campaign.finishedAt ?? now, campaign.timezone, 'shortDate'),
      });
  }
}
