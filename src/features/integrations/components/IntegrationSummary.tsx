import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {getCrmSystemInfo, type Integration} from '@domain';
import {DetailRow, ListGroup, ListRow} from '@shared/components';
import {formatInstant} from '@shared/utils';

import {IntegrationBadge} from './IntegrationBadge';
import {SystemTile} from './SystemTile';

export function IntegrationSummary({integration}: {integration: Integration}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const {system, location, connectedAt} = integration;
  const {name, domain} = getCrmSystemInfo(system);
  const address = location.subdomain ? `${location.subdomain}.${domain}` : location.siteUrl;
  return (
    <ListGroup>
      <ListRow
        leading={<SystemTile system={system} />}
        title={name}
        subtitle={t('integrations.detail.connectedOn', {
          date: formatInstant(connectedAt, timezone, 'dateWithYear'),
        })}
        trailing={<IntegrationBadge integration={integration} />}
      />
      {address ? <DetailRow label={t('integrations.fields.siteUrl')} value={address} /> : null}
    </ListGroup>
  );
}
