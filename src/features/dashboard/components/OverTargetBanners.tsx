import type {Queue} from '@domain';
import {Banner, type ButtonAction} from '@shared/components';

import {useOverTargetQueues} from '../hooks/useQueueStatuses';
import {formatQueueAlert} from '../services/formatQueueAlert';

/** The queue list shows the others, so more banners would only push it off the screen. */
const MAX_BANNER_COUNT = 2;

interface OverTargetBannersProps {
  /** Limits the banners to one queue. */
  queueId?: string;
  getAction: (queue: Queue) => ButtonAction | undefined;
}

export function OverTargetBanners({queueId, getAction}: OverTargetBannersProps) {
  return useOverTargetQueues()
    .filter(({queue}) => queueId === undefined || queue.id === queueId)
    .slice(0, MAX_BANNER_COUNT)
    .map(status => (
      <Banner
        key={status.queue.id}
        tone="warning"
        icon="timer-alert-outline"
        {...formatQueueAlert(status)}
        action={getAction(status.queue)}
      />
    ));
}
