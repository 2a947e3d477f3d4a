import {useTranslation} from 'react-i18next';

import {useConnectionStatus} from '@core/data';
import {NoticeBar} from '@shared/components';

export function ConnectionBar() {
  const {t} = useTranslation();
  const status = useConnectionStatus();
  if (status === 'connected') {
    return null;
  }
  const icon = status === 'offline' ? 'cloud-off-outline' : 'cloud-sync-outline';
  return <NoticeBar icon={icon} message={t(`shell.connection.${status}`)} />;
}
