import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useNotify} from '@core/notify';
import {useServices} from '@core/services';
import {useCurrentUser} from '@core/workspace';
import {MINUTE_MS} from '@domain';
import {useGetNow} from '@shared/hooks';

const NOTIFICATION_ID = 'statusChange';

/** Notifies when the server changes the status, and withdraws that once the user changes it back. */
export function useStatusChangeNotification(): void {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const {requestedStatus, statusReason, statusSince} = useCurrentUser();
  const notify = useNotify();
  const getNow = useGetNow();

  const notifyIfRecent = useEffectEvent((reason: 'ringTimeout' | 'supervisor') => {
    if (getNow() - statusSince < MINUTE_MS) {
      notify({
        kind: 'statusChanges',
        id: NOTIFICATION_ID,
        title: t(`presence.reasons.${reason}.title`, {
          status: t(`presence.statuses.${requestedStatus}`),
        }),
        body: t(`presence.reasons.${reason}.message`),
        route: {name: 'Tabs', params: {screen: 'Home'}},
      });
    }
  });

  useEffect(() => {
    if (statusReason === 'ringTimeout' || statusReason === 'supervisor') {
      notifyIfRecent(statusReason);
      return () => {
        void notifications.cancelNotification(NOTIFICATION_ID);
      };
    }
  }, [notifications, statusReason]);
}
