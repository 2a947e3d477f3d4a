import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {getCrmSystemInfo} from '@domain';
import {EmptyView, ListSkeleton, QueryView, Screen, Section} from '@shared/components';

import {CapabilityList} from '../components/CapabilityList';
import {ConnectionSection} from '../components/ConnectionSection';
import {ContactSyncSection} from '../components/ContactSyncSection';
import {FailureBanner} from '../components/FailureBanner';
import {IntegrationSummary} from '../components/IntegrationSummary';
import {useActiveIntegrations} from '../hooks/useActiveIntegrations';
import {useIntegrationActions} from '../hooks/useIntegrationActions';

export function IntegrationDetailScreen({route}: RouteProps<'IntegrationDetail'>) {
  const {t} = useTranslation();
  const {system} = route.params;
  const {name} = getCrmSystemInfo(system);
  const integrationsQuery = useActiveIntegrations();
  const data = integrationsQuery.data?.find(({id}) => id === system);
  const actions = useIntegrationActions(system, data?.location);

  return (
    <Screen title={name}>
      <QueryView
        query={{...integrationsQuery, data}}
        skeleton={
          <>
            <ListSkeleton rowCount={1} />
            <Section title={t('integrations.detail.features')}>
              <ListSkeleton rowCount={3} />
            </Section>
          </>
        }
        empty={
          <EmptyView
            illustration="integrations"
            title={t('integrations.detail.disconnected', {name})}
            message={t('integrations.detail.disconnectedMessage')}
            action={{label: t('integrations.connect.submit'), onPress: actions.openConnectForm}}
          />
        }>
        {integration => (
          <>
            <IntegrationSummary integration={integration} />
            {integration.error && (
              <FailureBanner systemName={name} error={integration.error} actions={actions} />
            )}
            <Section title={t('integrations.detail.features')}>
              <CapabilityList system={system} integration={integration} />
            </Section>
            {integration.syncsContacts && <ContactSyncSection integration={integration} />}
            <ConnectionSection actions={actions} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
