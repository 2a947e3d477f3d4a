import {useCollection} from '@core/data';
import {useCurrentUser, useQueues} from '@core/workspace';
import {isQueueFilterable, listIdleMembers, type Queue} from '@domain';

/** Returns the queues whose next caller rings the user. It reads only agents who are idle longer. */
export function useLongestIdleQueues(): Queue[] {
  const {id, idleSince, queueIds} = useCurrentUser();
  const {data: queues = []} = useQueues();
  const {data: idleAgents = []} = useCollection(
    'users',
    idleSince !== null && isQueueFilterable(queueIds)
      ? {
          where: [
            ['queueIds', 'array-contains-any', queueIds],
            ['idleSince', '<=', idleSince],
          ],
          orderBy: [['idleSince', 'asc']],
        }
      : null,
  );
  return queues.filter(queue => listIdleMembers(queue, idleAgents)[0]?.id === id);
}
