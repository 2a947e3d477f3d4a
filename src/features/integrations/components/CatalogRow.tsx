import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getCrmSystemInfo, type CrmSystem, type Integration} from '@domain';
import {ListRow} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatRelativeTime} from '@shared/utils';

import {IntegrationBadge} from './IntegrationBadge';
import {SystemTile} from './SystemTile';

interface CatalogRowProps {
  system: CrmSystem;
  /** Absent if the system is not connected. */
  integration?: Integration;
}

export function CatalogRow({system, integration}: CatalogRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {name, category, isFullFeatured} = getCrmSystemInfo(system);

  function getSubtitle(): string {
    if (integration?.error) {
      return t(`integrations.failures.${integration.error.operation}`);
    }
    if (integration?.lastSyncAt) {
      return t('integrations.detail.syncedAgo', {
        time: formatRelativeTime(integration.lastSyncAt, now),
      });
    }
    return isFullFeatured
      ? t(`integrations.categories.${category}`)
      : t('integrations.capabilities.lookup');
  }

  return (
    <ListRow
      leading={<SystemTile system={system} />}
      title={name}
      subtitle={getSubtitle()}
      trailing={integration && <IntegrationBadge integration={integration} />}
      onPress={() =>
        navigation.navigate(integration ? 'IntegrationDetail' : 'ConnectIntegration', {system})
      }
    />
  );
}
