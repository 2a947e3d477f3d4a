import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlanAction} from '@core/paidFeatures';
import {usePlan} from '@core/workspace';
import {
  estimateTotalSegments,
  findMergeTags,
  getBulkDailyLimit,
  type CampaignContent,
  type CampaignPreview,
} from '@domain';
import {Banner, DetailRow, ListGroup, Section} from '@shared/components';
import {useDebouncedValue, useNow} from '@shared/hooks';
import {formatCount, formatDayAndTime, NO_DATA} from '@shared/utils';

interface DeliverySummaryProps {
  content: CampaignContent;
  preview: CampaignPreview;
}

export function DeliverySummary({
  content,
  preview: {recipientCount, sample, delivery},
}: DeliverySummaryProps) {
  const {t} = useTranslation();
  const planAction = usePlanAction();
  const now = useNow();
  const dailyLimit = getBulkDailyLimit(usePlan().limits.dailyMessageCount);
  const body = useDebouncedValue(content.body);
  const segmentCount = useMemo(
    () => estimateTotalSegments(body, sample, recipientCount),
    [body, sample, recipientCount],
  );
  const isSampled = sample.length < recipientCount;
  const hasUnevenSegments = segmentCount % recipientCount > 0;

  function formatEstimate(count: number, isApproximate = isSampled): string {
    return isApproximate ? t('campaigns.estimate.about', {count}) : formatCount(count);
  }

  return (
    <Section
      title={t('campaigns.estimate.title')}
      hint={hasUnevenSegments ? t('campaigns.estimate.segmentsHint') : undefined}>
      <ListGroup>
        <DetailRow
          label={t('campaigns.estimate.segments')}
          value={
            segmentCount > 0
              ? formatEstimate(segmentCount, isSampled && findMergeTags(body).length > 0)
              : NO_DATA
          }
        />
        {delivery && delivery.heldCount > 0 && (
          <DetailRow
            label={t('campaigns.estimate.held')}
            value={formatEstimate(delivery.heldCount)}
          />
        )}
        <DetailRow
          label={t('campaigns.estimate.finish')}
          value={delivery ? formatDayAndTime(delivery.finishAt, content.timezone, now) : NO_DATA}
        />
      </ListGroup>
      {delivery && delivery.expiredCount > 0 && (
        <Banner
          tone="warning"
          message={t('campaigns.estimate.expired', {count: delivery.expiredCount})}
        />
      )}
      {recipientCount > dailyLimit && (
        <Banner
          tone="warning"
          message={t('campaigns.estimate.dailyLimit', {limit: dailyLimit})}
          action={planAction}
        />
      )}
    </Section>
  );
}
