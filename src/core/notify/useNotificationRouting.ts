import {useEffect} from 'react';

import {useOpenRoute} from '@core/registry';
import {useServices} from '@core/services';
import {useSession} from '@core/session';

/** Opens the route of each pressed notification that belongs to the open workspace. */
export function useNotificationRouting(): void {
  const {notifications} = useServices();
  const {workspaceId} = useSession();
  const openRoute = useOpenRoute();

  useEffect(
    () =>
      notifications.subscribeToPresses(payload => {
        if (payload.route && payload.workspaceId === workspaceId) {
          openRoute(JSON.parse(payload.route));
        }
      }),
    [notifications, openRoute, workspaceId],
  );
}
