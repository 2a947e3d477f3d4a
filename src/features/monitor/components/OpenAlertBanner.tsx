import {useTranslation} from 'react-i18next';

import {useCommand} from '@core/data';
import {useSession} from '@core/session';
import {formatAlertHeadline, SEVERITY_STYLES, sortByUrgency, useOpenAlerts} from '@features/alerts';
import {Banner} from '@shared/components';

/** The call's most urgent open alert. Acknowledging it reveals the next one. */
export function OpenAlertBanner({callId}: {callId: string}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const acknowledge = useCommand('acknowledgeAlerts');
  const {data: openAlerts = []} = useOpenAlerts();
  const [alert, ...otherAlerts] = sortByUrgency(openAlerts.filter(item => item.callId === callId));
  if (!alert) {
    return null;
  }
  return (
    <Banner
      {...SEVERITY_STYLES[alert.severity]}
      title={formatAlertHeadline(alert, userId)}
      message={otherAlerts.length > 0 && t('alerts.moreCount', {count: otherAlerts.length})}
      action={{
        label: t('alerts.acknowledge'),
        isLoading: acknowledge.isPending,
        onPress: () => acknowledge.execute({alertIds: [alert.id]}),
      }}
    />
  );
}
