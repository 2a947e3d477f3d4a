import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {combineResults, useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasPaidFeature} from '@core/workspace';
import {NoSenderView, useSmsSenders} from '@features/messages';
import {FormSkeleton, QueryView, Screen} from '@shared/components';

import {CampaignForm} from '../components/CampaignForm';
import {CampaignsGate} from '../components/CampaignsGate';
import type {CampaignEditorSource} from '../hooks/useCampaignEditor';

export function CampaignEditorScreen({route}: RouteProps<'CampaignEditor'>) {
  const {t} = useTranslation();
  const {campaignId, ...options} = route.params;
  const isInPlan = useHasPaidFeature('campaigns');
  const campaign = useDocument('campaigns', campaignId);
  const query = combineResults({
    senders: useSmsSenders(),
    campaign: campaignId ? campaign : {...campaign, data: null},
  });
  // The form keeps its first source, because its own writes change and delete the document.
  const [source, setSource] = useState<CampaignEditorSource | null>(null);
  if (!source && isInPlan && query.data?.senders.length) {
    setSource({...query.data, ...options});
  }

  if (source) {
    return <CampaignForm source={source} />;
  }
  return (
    <Screen
      title={t(campaignId ? 'campaigns.detail.title' : 'campaigns.create')}
      backButton="close">
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => (
          <CampaignsGate>
            <NoSenderView />
          </CampaignsGate>
        )}
      </QueryView>
    </Screen>
  );
}
