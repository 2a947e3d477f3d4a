import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import type {Campaign, CampaignCountName} from '@domain';
import {
  CardSkeleton,
  IconButton,
  ListGroup,
  QueryView,
  Screen,
  ScreenBody,
  SegmentedControl,
} from '@shared/components';

import {CampaignControls} from '../components/CampaignControls';
import {CampaignNotices} from '../components/CampaignNotices';
import {CampaignOverview} from '../components/CampaignOverview';
import {CampaignProgressCard} from '../components/CampaignProgressCard';
import {CampaignProgressSkeleton} from '../components/CampaignProgressSkeleton';
import {CampaignRow} from '../components/CampaignRow';
import {RecipientList} from '../components/RecipientList';
import {useCampaignExport} from '../hooks/useCampaignExport';

const VIEWS = ['overview', 'recipients'] as const;

function CampaignHeaderActions({campaign}: {campaign: Campaign}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const exportResults = useCampaignExport(campaign);
  return (
    <>
      {isAdmin && (
        <IconButton
          icon="content-copy"
          label={t('campaigns.detail.duplicate')}
          onPress={() =>
            navigation.navigate('CampaignEditor', {campaignId: campaign.id, isCopy: true})
          }
        />
      )}
      {campaign.counts.targeted > 0 && (
        <IconButton
          icon="export-variant"
          label={t('campaigns.export.action')}
          isLoading={exportResults.isPending}
          onPress={() => exportResults.execute()}
        />
      )}
    </>
  );
}

function CampaignDetail({campaign}: {campaign: Campaign}) {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  // Null shows the overview.
  const [recipientFilter, setRecipientFilter] = useState<CampaignCountName | null>(null);
  const hasStarted = campaign.state !== 'scheduled' && campaign.state !== 'cancelled';

  return (
    <Screen
      title={t('campaigns.detail.title')}
      layout="fixed"
      actions={<CampaignHeaderActions campaign={campaign} />}
      footer={isAdmin && campaign.finishedAt === null && <CampaignControls campaign={campaign} />}
      toolbar={
        hasStarted && (
          <SegmentedControl
            label={t('campaigns.detail.title')}
            options={VIEWS.map(value => ({value, label: t(`campaigns.detail.${value}`)}))}
            value={recipientFilter ? 'recipients' : 'overview'}
            onChange={view => setRecipientFilter(view === 'recipients' ? 'targeted' : null)}
          />
        )
      }>
      {recipientFilter ? (
        <RecipientList
          campaign={campaign}
          filter={recipientFilter}
          onChangeFilter={setRecipientFilter}
        />
      ) : (
        <ScreenBody>
          {hasStarted ? (
            <CampaignProgressCard campaign={campaign} onPressCount={setRecipientFilter} />
          ) : (
            <ListGroup>
              <CampaignRow campaign={campaign} />
            </ListGroup>
          )}
          <CampaignNotices campaign={campaign} onPressCount={setRecipientFilter} />
          <CampaignOverview campaign={campaign} />
        </ScreenBody>
      )}
    </Screen>
  );
}

export function CampaignDetailScreen({route}: RouteProps<'CampaignDetail'>) {
  const {t} = useTranslation();
  const query = useDocument('campaigns', route.params.campaignId);
  if (query.data && query.data.state !== 'draft') {
    return <CampaignDetail campaign={query.data} />;
  }
  return (
    <Screen title={t('campaigns.detail.title')}>
      <QueryView
        query={query}
        skeleton={
          <>
            <CampaignProgressSkeleton />
            <CardSkeleton height={72} />
            <CardSkeleton height={180} />
          </>
        }>
        {() => null}
      </QueryView>
    </Screen>
  );
}
