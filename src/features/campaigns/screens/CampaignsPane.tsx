import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {usePlanAction} from '@core/paidFeatures';
import {useHasRole} from '@core/session';
import {useHasPaidFeature} from '@core/workspace';
import type {CampaignDocument} from '@domain';
import {useMessageSearch} from '@features/messages';
import {
  Banner,
  EmptyView,
  FloatingActionButton,
  GroupedList,
  ListSkeleton,
  NoResultsView,
  QueryView,
  ScreenBody,
} from '@shared/components';
import {getErrorMessage} from '@shared/i18n';

import {CampaignProgressCard} from '../components/CampaignProgressCard';
import {CampaignProgressSkeleton} from '../components/CampaignProgressSkeleton';
import {CampaignRow} from '../components/CampaignRow';
import {CampaignsGate} from '../components/CampaignsGate';
import {useCampaignList, type CampaignGroups} from '../hooks/useCampaignList';

function hasNoCampaigns({active, upcoming, finished}: CampaignGroups): boolean {
  return active.length + upcoming.length + finished.length === 0;
}

export function CampaignsPane() {
  const {t} = useTranslation();
  const planAction = usePlanAction();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const isInPlan = useHasPaidFeature('campaigns');
  const {searchText, searchField, clearSearch} = useMessageSearch(t('campaigns.list.search'));
  const campaigns = useCampaignList(searchText);
  const hasCampaigns = campaigns.data !== undefined && !hasNoCampaigns(campaigns.data);
  const create = {
    label: t('campaigns.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('CampaignEditor', {}),
  } as const;

  function openCampaign({id: campaignId, state}: CampaignDocument) {
    navigation.navigate(state === 'draft' ? 'CampaignEditor' : 'CampaignDetail', {campaignId});
  }

  function renderEmptyView() {
    if (searchText) {
      return <NoResultsView onClear={clearSearch} />;
    }
    const role = isAdmin ? 'admin' : 'supervisor';
    return (
      <CampaignsGate>
        <EmptyView
          illustration="campaigns"
          title={t(`campaigns.list.empty.${role}.title`)}
          message={t(`campaigns.list.empty.${role}.message`)}
          action={isAdmin ? create : undefined}
        />
      </CampaignsGate>
    );
  }

  return (
    <ScreenBody
      layout="fixed"
      toolbar={searchField}
      floatingAction={isAdmin && isInPlan && hasCampaigns && <FloatingActionButton {...create} />}>
      <QueryView
        query={campaigns}
        skeleton={
          <>
            <CampaignProgressSkeleton />
            <ListSkeleton rowCount={4} />
          </>
        }
        isEmpty={hasNoCampaigns}
        empty={renderEmptyView()}>
        {({active, upcoming, finished}) => (
          <GroupedList
            header={
              (!isInPlan || active.length > 0) && (
                <>
                  {!isInPlan && (
                    <Banner
                      tone="warning"
                      icon="lock-outline"
                      title={t('campaigns.title')}
                      message={getErrorMessage({code: 'featureNotInPlan'})}
                      action={planAction}
                    />
                  )}
                  {active.map(campaign => (
                    <CampaignProgressCard
                      key={campaign.id}
                      campaign={campaign}
                      onPress={() => openCampaign(campaign)}
                    />
                  ))}
                </>
              )
            }
            sections={[
              {title: t('campaigns.list.upcoming'), items: upcoming},
              {title: t('campaigns.list.finished'), items: finished},
            ]}
            getKey={({id}) => id}
            renderItem={campaign => (
              <CampaignRow campaign={campaign} onPress={() => openCampaign(campaign)} />
            )}
            onEndReached={campaigns.loadMore}
            isLoadingMore={campaigns.isLoadingMore}
          />
        )}
      </QueryView>
    </ScreenBody>
  );
}
