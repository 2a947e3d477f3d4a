import {useTranslation} from 'react-i18next';

import {formatPhone, type Campaign, type EpochMs} from '@domain';
import {Card, DetailRow, ListGroup, Section} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatDayAndTime, formatTimezone, joinDetails} from '@shared/utils';

import {MergeTagText} from './MergeTagText';
import {useAudienceLabels} from '../hooks/useAudienceLabels';
import {listExclusionSegments} from '../services/listExclusionSegments';

export function CampaignOverview({campaign}: {campaign: Campaign}) {
  const {t} = useTranslation();
  const now = useNow();
  const audienceLabels = useAudienceLabels(campaign.audienceFilter);
  const {body, state, timezone, finishedAt} = campaign;
  const exclusionText = joinDetails(
    ...listExclusionSegments(campaign.exclusions).map(({label}) => label),
  );
  const formatEventTime = (at: EpochMs) => formatDayAndTime(at, timezone, now);

  return (
    <>
      <Section title={t('campaigns.editor.message')}>
        <Card>
          <MergeTagText selectable body={body} />
        </Card>
      </Section>
      <Section
        title={t('campaigns.detail.details')}
        hint={t('campaigns.detail.timezoneHint', {timezone: formatTimezone(timezone)})}>
        <ListGroup>
          <DetailRow
            label={t('campaigns.detail.sender')}
            value={formatPhone(campaign.senderPhone)}
          />
          <DetailRow label={t('campaigns.audience.title')} value={audienceLabels.join('\n')} />
          {exclusionText !== '' && (
            <DetailRow label={t('campaigns.detail.excluded')} value={exclusionText} />
          )}
          <DetailRow
            label={t('campaigns.detail.start')}
            value={formatEventTime(campaign.scheduledAt)}
          />
          {finishedAt === null ? (
            <DetailRow
              label={t('campaigns.schedule.expiry')}
              value={formatEventTime(campaign.expiresAt)}
            />
          ) : (
            <DetailRow
              label={t(state === 'done' ? 'campaigns.list.finished' : 'campaigns.states.cancelled')}
              value={formatEventTime(finishedAt)}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
