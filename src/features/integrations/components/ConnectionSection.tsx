import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow, Section, Spinner} from '@shared/components';

import type {IntegrationActions} from '../hooks/useIntegrationActions';

export function ConnectionSection({actions}: {actions: IntegrationActions}) {
  const {t} = useTranslation();
  return (
    <Section title={t('integrations.detail.connection')}>
      <ListGroup>
        <ListRow
          icon="lan-check"
          tone="success"
          title={t('integrations.detail.test')}
          trailing={actions.isTesting && <Spinner />}
          hasChevron={false}
          onPress={actions.testConnection}
        />
        <ListRow
          icon="key-outline"
          tone="warning"
          title={t('integrations.detail.reconnect')}
          onPress={actions.openConnectForm}
        />
        <ListRow
          icon="link-off"
          title={t('integrations.detail.disconnect')}
          trailing={actions.isDisconnecting && <Spinner />}
          isDestructive
          onPress={actions.disconnectIntegration}
        />
      </ListGroup>
    </Section>
  );
}
