import {difference} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {z} from 'zod';

import {useNotify, type NotifyRequest} from '@core/notify';
import {useRememberedValue, type RememberedValue} from '@core/preferences';
import {useServices} from '@core/services';

/** Keyed by notification kind. */
const NOTIFIED_IDS: RememberedValue<Record<string, string[]>> = {
  key: 'reminders.notifiedIds',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
};

/**
 * Shows each reminder once, across restarts, and withdraws it when it leaves the list. Pass
 * undefined while the list is unknown.
 */
export function useReminders(
  kind: NotifyRequest['kind'],
  reminders: Omit<NotifyRequest, 'kind'>[] | undefined,
): void {
  const {notifications} = useServices();
  const notify = useNotify();
  const [notifiedIdsByKind, setNotifiedIdsByKind] = useRememberedValue(NOTIFIED_IDS);
  const ids = reminders?.map(({id}) => id);
  const idsKey = JSON.stringify(ids);

  const syncNotifications = useEffectEvent(() => {
    if (!reminders || !ids) {
      return;
    }
    const notifiedIds = notifiedIdsByKind[kind] ?? [];
    for (const reminder of reminders.filter(({id}) => !notifiedIds.includes(id))) {
      notify({kind, ...reminder});
    }
    for (const id of difference(notifiedIds, ids)) {
      void notifications.cancelNotification(id);
    }
    setNotifiedIdsByKind(current => ({...current, [kind]: ids}));
  });

  useEffect(() => syncNotifications(), [idsKey]);
}
