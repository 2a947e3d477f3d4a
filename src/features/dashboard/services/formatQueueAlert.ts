import {i18n} from '@shared/i18n';

import type {QueueStatus} from './queueStatus';

/** The text of the banner and the notification for a queue that is over its target. */
export function formatQueueAlert({queue, entries, availableCount}: QueueStatus) {
  return {
    title: i18n.t('dashboard.overTarget.title', {queueName: queue.name}),
    message: i18n.t('dashboard.overTarget.message', {
      waitingCount: entries.length,
      count: availableCount,
    }),
  };
}
