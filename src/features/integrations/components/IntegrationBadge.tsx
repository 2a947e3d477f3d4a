import {useTranslation} from 'react-i18next';

import {useHasPaidFeature} from '@core/workspace';
import type {Integration} from '@domain';
import {Badge} from '@shared/components';

export function IntegrationBadge({integration}: {integration: Integration}) {
  const {t} = useTranslation();
  if (!useHasPaidFeature('integrations')) {
    return <Badge tone="neutral" label={t('integrations.states.paused')} />;
  }
  if (integration.error) {
    return (
      <Badge tone="danger" icon="alert-circle-outline" label={t('integrations.states.error')} />
    );
  }
  return integration.syncProgress ? (
    <Badge tone="primary" icon="sync" label={t('integrations.states.syncing')} />
  ) : (
    <Badge tone="success" label={t('integrations.states.connected')} />
  );
}
