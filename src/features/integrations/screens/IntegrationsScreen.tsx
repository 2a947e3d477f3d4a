import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlanAction} from '@core/paidFeatures';
import {useHasPaidFeature} from '@core/workspace';
import {Banner, GroupedList, NoResultsView, QueryView, Screen} from '@shared/components';

import {CatalogRow} from '../components/CatalogRow';
import {CatalogToolbar} from '../components/CatalogToolbar';
import {useActiveIntegrations} from '../hooks/useActiveIntegrations';
import {groupCatalog, type CatalogFilter} from '../services/groupCatalog';

const NO_FILTER: CatalogFilter = {searchText: '', category: null};

export function IntegrationsScreen() {
  const {t} = useTranslation();
  const integrationsQuery = useActiveIntegrations();
  const isInPlan = useHasPaidFeature('integrations');
  const planAction = usePlanAction();
  const [filter, setFilter] = useState(NO_FILTER);

  function renderBanner() {
    if (!isInPlan) {
      return (
        <Banner
          tone="warning"
          icon="lock-outline"
          message={t('integrations.catalog.notInPlan')}
          action={planAction}
        />
      );
    }
    const isIntroVisible =
      integrationsQuery.data?.length === 0 && !filter.searchText && !filter.category;
    return (
      isIntroVisible && (
        <Banner
          icon="card-account-phone-outline"
          title={t('integrations.catalog.introTitle')}
          message={t('integrations.catalog.introMessage')}
        />
      )
    );
  }

  return (
    <Screen
      title={t('integrations.title')}
      layout="fixed"
      toolbar={<CatalogToolbar filter={filter} onChange={setFilter} />}>
      <QueryView query={integrationsQuery} isEmpty={() => false}>
        {integrations => (
          <GroupedList
            sections={groupCatalog(
              integrations.map(({system}) => system),
              filter,
            )}
            getKey={system => system}
            renderItem={system => (
              <CatalogRow
                system={system}
                integration={integrations.find(({id}) => id === system)}
              />
            )}
            header={renderBanner()}
            empty={<NoResultsView onClear={() => setFilter(NO_FILTER)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
