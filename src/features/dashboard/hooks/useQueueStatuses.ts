import {combineResults, type QueryResult} from '@core/data';
import {useQueues, useUsers} from '@core/workspace';
import {MINUTE_MS, SECOND_MS} from '@domain';
import {useQueueEntries} from '@features/queueBoard';
import {useNow} from '@shared/hooks';

import {isOverTarget, listQueueStatuses, type QueueStatus} from '../services/queueStatus';

export function useQueueStatuses(): QueryResult<QueueStatus[]> {
  const {data, ...result} = combineResults({
    queues: useQueues(),
    entries: useQueueEntries(null),
    users: useUsers(),
  });
  return {...result, data: data && listQueueStatuses(data.queues, data.entries, data.users)};
}

/**
 * Renders its component every second while a caller waits. Returns no queue while the data is
 * unconfirmed, since a caller who has long been answered would otherwise appear to keep waiting.
 */
export function useOverTargetQueues(): QueueStatus[] {
  const {data: statuses = [], isFromCache} = useQueueStatuses();
  const hasCallers = statuses.some(({entries}) => entries.length > 0);
  const now = useNow(hasCallers ? SECOND_MS : MINUTE_MS);
  return isFromCache ? [] : statuses.filter(status => isOverTarget(status, now));
}
