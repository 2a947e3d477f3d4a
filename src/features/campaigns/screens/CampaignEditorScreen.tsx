import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {combineResults, useDocument} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasPaidFeature} from '@core/workspace';
import {NoSenderView, useSmsSenders} from '@features/messages';
import {CardSkeleton, FormSkeleton, ListSkeleton} from '@shared/components';
import {FormScreenFallback} from '@shared/forms';

import {CampaignForm} from '../components/CampaignForm';
import {CampaignsGate} from '../components/CampaignsGate';
import type {CampaignEditorSource} from '../hooks/useCampaignEditor';

function CampaignFormSkeleton() {
  return (
    <>
      <FormSkeleton fieldCount={1} />
      <ListSkeleton rowCount={2} />
      <CardSkeleton />
      <CardSkeleton height={160} />
    </>
  );
}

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
    <FormScreenFallback
      title={t(campaignId ? 'campaigns.detail.title' : 'campaigns.create')}
      query={query}
      skeleton={<CampaignFormSkeleton />}>
      <CampaignsGate>
        <NoSenderView />
      </CampaignsGate>
    </FormScreenFallback>
  );
}
