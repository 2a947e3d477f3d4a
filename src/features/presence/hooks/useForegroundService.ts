import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {usePermission} from '@core/permissionStatus';
import {useServices} from '@core/services';
import {useCurrentUser, useWorkspace} from '@core/workspace';

import {getDisplayedStatus} from '../getDisplayedStatus';

/** Keeps the heartbeat, listeners and microphone running while the app is in the background. */
export function useForegroundService(isEnabled: boolean): void {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const user = useCurrentUser();
  const body = useWorkspace().name;
  // The service gains its microphone type only when it starts after the permission is granted.
  const microphoneStatus = usePermission('microphone').status;
  const title = user.activity
    ? t(`presence.activities.${user.activity}`)
    : t(`presence.statuses.${getDisplayedStatus(user)}`);

  useEffect(() => {
    if (isEnabled) {
      const channelName = t('presence.serviceChannel');
      void notifications.startForegroundService({title, body, channelName});
    }
  }, [body, isEnabled, microphoneStatus, notifications, t, title]);

  useEffect(() => {
    if (isEnabled) {
      return () => {
        void notifications.stopForegroundService();
      };
    }
  }, [isEnabled, notifications]);
}
