import {useTranslation} from 'react-i18next';

import {useReminders} from '@core/reminders';
import {useSession} from '@core/session';
import {isCallbackDue} from '@domain';
import {formatTimeOfDay, getDeviceTimezone} from '@shared/utils';

import {useCallbackNow, useOpenCallbacks} from '../hooks/useOpenCallbacks';
import {formatCallbackName} from '../services/formatCallback';

/** Notifies the owner of a scheduled callback each time that it becomes due. */
export function CallbackReminders() {
  const {t} = useTranslation();
  const {userId} = useSession();
  const now = useCallbackNow();
  const dueCallbacks = useOpenCallbacks().data?.filter(
    callback =>
      callback.ownerId === userId && callback.state === 'pending' && isCallbackDue(callback, now),
  );

  useReminders(
    'callbacks',
    dueCallbacks?.map(callback => ({
      id: `callback:${callback.id}:${callback.dueAt}`,
      title: t('callbacks.notification.title', {name: formatCallbackName(callback)}),
      body: t('callbacks.notification.body', {
        time: formatTimeOfDay(callback.dueAt ?? now, getDeviceTimezone()),
      }),
      route: {name: 'Tabs', params: {screen: 'Calls', params: {segment: 'queue'}}},
    })),
  );

  return null;
}
