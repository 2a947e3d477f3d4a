import {useTranslation} from 'react-i18next';

import {useOpenRoute} from '@core/registry';
import {useHasRole} from '@core/session';
import {getLiveCallRoute} from '@features/alerts';
import {ElapsedTime, NoticeBar} from '@shared/components';

import {useMonitorSession} from '../hooks/useMonitorSession';
import {getPartyNames, MODE_ICONS} from '../services/monitorLabels';

/** Leads back to the monitored call. A user who was demoted meanwhile leaves the call instead. */
export function MonitorReturnBar() {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const isSupervisor = useHasRole('supervisor');
  const session = useMonitorSession();
  if (!session) {
    return null;
  }
  const {call, mode, startedAt, leaveCall} = session;
  return (
    <NoticeBar
      tone="primary"
      icon={MODE_ICONS[mode]}
      message={t(`monitor.modes.${mode}.status`, getPartyNames(call))}
      detail={isSupervisor ? <ElapsedTime since={startedAt} /> : t('monitor.leave')}
      onPress={isSupervisor ? () => openRoute(getLiveCallRoute(call.id)) : leaveCall}
    />
  );
}
