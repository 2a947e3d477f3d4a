import {useCollection, type QueryResult} from '@core/data';
import {useHasRole, useSession} from '@core/session';
import type {User} from '@domain';

/** The members whose figures the user may read. An agent therefore gets no one else's updates. */
export function useReportAgents(): QueryResult<User[]> {
  const {userId} = useSession();
  const isSupervisor = useHasRole('supervisor');
  return useCollection(
    'users',
    isSupervisor ? {orderBy: [['name', 'asc']]} : {where: [['id', '==', userId]]},
  );
}
