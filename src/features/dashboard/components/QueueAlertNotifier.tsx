import {useEffect, useEffectEvent, useState} from 'react';

import {useNotify} from '@core/notify';
import {useServices} from '@core/services';
import {useHasRole} from '@core/session';
import {MINUTE_MS, type EpochMs} from '@domain';
import {useGetNow} from '@shared/hooks';

import {useOverTargetQueues} from '../hooks/useQueueStatuses';
import {formatQueueAlert} from '../services/formatQueueAlert';
import type {QueueStatus} from '../services/queueStatus';

/** A queue that keeps crossing its target notifies at most once in this time. */
const NOTIFICATION_COOLDOWN_MS = 5 * MINUTE_MS;

interface QueueNotificationProps {
  status: QueueStatus;
  cooldownEndsByQueueId: Map<string, EpochMs>;
}

/** Notifies once the queue's cooldown has ended, and withdraws the notification on unmount. */
function QueueNotification({status, cooldownEndsByQueueId}: QueueNotificationProps) {
  const {notifications} = useServices();
  const notify = useNotify();
  const getNow = useGetNow();
  const queueId = status.queue.id;
  const id = `queueAlert:${queueId}`;

  const showNotification = useEffectEvent(() => {
    const {title, message: body} = formatQueueAlert(status);
    notify({kind: 'queueAlerts', id, title, body, route: {name: 'QueueDetail', params: {queueId}}});
    cooldownEndsByQueueId.set(queueId, getNow() + NOTIFICATION_COOLDOWN_MS);
  });

  useEffect(() => {
    const delayMs = Math.max(0, (cooldownEndsByQueueId.get(queueId) ?? 0) - getNow());
    const timeout = setTimeout(() => showNotification(), delayMs);
    return () => {
      clearTimeout(timeout);
      void notifications.cancelNotification(id);
    };
  }, [cooldownEndsByQueueId, getNow, id, notifications, queueId]);

  return null;
}

function QueueNotifications() {
  const [cooldownEndsByQueueId] = useState(() => new Map<string, EpochMs>());
  return useOverTargetQueues().map(status => (
    <QueueNotification
      key={status.queue.id}
      status={status}
      cooldownEndsByQueueId={cooldownEndsByQueueId}
    />
  ));
}

export function QueueAlertNotifier() {
  return useHasRole('supervisor') && <QueueNotifications />;
}
