import {useCallback} from 'react';

import type {RouteLink} from '@core/registry';
import {useAppDispatch, type AppThunk, type NotificationKind} from '@core/store';
import {i18n} from '@shared/i18n';

export interface NotifyRequest {
  kind: NotificationKind;
  /** A notification replaces the displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Opened when the user presses the notification. */
  route?: RouteLink;
}

function showNotification({kind, route, ...content}: NotifyRequest): AppThunk {
  return (_dispatch, getState, {services}) => {
    const {preferences, session} = getState();
    if (session.claims && !preferences.disabledNotificationKinds.includes(kind)) {
      const {workspaceId} = session.claims;
      void services.notifications.showNotification({
        ...content,
        channelId: kind,
        channelName: i18n.t(`shell.notificationKinds.${kind}`),
        payload: route ? {workspaceId, route: JSON.stringify(route)} : {},
      });
    }
  };
}

/** Returns a stable function that shows a notification unless the user has disabled its kind. */
export function useNotify(): (request: NotifyRequest) => void {
  const dispatch = useAppDispatch();
  return useCallback(request => dispatch(showNotification(request)), [dispatch]);
}
