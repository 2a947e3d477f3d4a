import {useTranslation} from 'react-i18next';

import {MAX_CAMPAIGN_RECIPIENT_COUNT} from '@domain';
import {Caption, Column, ErrorBanner, SegmentedBar, Text} from '@shared/components';

import type {CampaignPreviewState} from '../hooks/useCampaignPreview';
import {listExclusionSegments} from '../services/listExclusionSegments';

const TOO_LARGE_ERROR = {
  code: 'campaignAudienceTooLarge',
  params: {limit: MAX_CAMPAIGN_RECIPIENT_COUNT},
};

export function AudienceCount({
  preview: {data, error, isUpdating, retry},
}: {
  preview: CampaignPreviewState;
}) {
  const {t} = useTranslation();
  if (error) {
    return <ErrorBanner error={error} onRetry={retry} />;
  }
  if (data?.exclusions.overLimit && !isUpdating) {
    return <ErrorBanner error={TOO_LARGE_ERROR} />;
  }
  const count = data?.recipientCount ?? 0;
  const countLabel =
    count > 0 ? t('campaigns.audience.recipients', {count}) : t('campaigns.audience.noRecipients');
  const exclusions = data ? listExclusionSegments(data.exclusions) : [];
  return (
    <Column>
      <SegmentedBar
        segments={[{value: count, tone: 'primary', label: countLabel}, ...exclusions]}
      />
      <Caption aria-live="polite">
        {isUpdating || !data ? (
          t('campaigns.audience.counting')
        ) : (
          <>
            <Text color="text" weight="semibold">
              {countLabel}
            </Text>
            {exclusions.map(({label}) => ` · ${label}`)}
          </>
        )}
      </Caption>
    </Column>
  );
}
