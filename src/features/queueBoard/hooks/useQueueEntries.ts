import {useCollection, type QueryResult} from '@core/data';
import {isQueueFilterable, sortQueueEntries, type QueueEntry} from '@domain';

/** The callers in queueIds, or in all queues for null, in serving order. */
export function useQueueEntries(queueIds: string[] | null): QueryResult<QueueEntry[]> {
  const query =
    queueIds && isQueueFilterable(queueIds) ? {where: [['queueId', 'in', queueIds]] as const} : {};
  const hasNoQueues = queueIds?.length === 0;
  const result = useCollection('queueEntries', hasNoQueues ? null : query);
  const entries = hasNoQueues
    ? []
    : result.data?.filter(({queueId}) => queueIds === null || queueIds.includes(queueId));
  return {...result, data: entries && sortQueueEntries(entries)};
}
