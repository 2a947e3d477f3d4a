import {useTranslation} from 'react-i18next';

import {useConnectionStatus} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {useAgentStatus} from '@features/presence';
import {Badge} from '@shared/components';

import {StatusButton} from './StatusButton';
import {getSelectedStatus} from '../services/teamStatus';

export function OwnStatusButton() {
  const {t} = useTranslation();
  const {status, changeStatus} = useAgentStatus();
  return (
    <StatusButton
      title={t('presence.statusLabel')}
      group={status}
      selectedStatus={getSelectedStatus(useCurrentUser())}
      onChange={changeStatus}
    />
  );
}

/** Says whether the figures on the screen still update. */
export function LiveBadge() {
  const {t} = useTranslation();
  const isLive = useConnectionStatus() === 'connected';
  return isLive ? (
    <Badge tone="success" icon="access-point" label={t('dashboard.live')} />
  ) : (
    <Badge icon="pause" label={t('dashboard.paused')} />
  );
}
