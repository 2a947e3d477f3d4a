import {combineResults, useCollection, type QueryResult} from '@core/data';
import {useQueues, useUsers} from '@core/workspace';
import {countUsedSeats, type Invitation, type Queue, type User} from '@domain';
import {useNow} from '@shared/hooks';

export interface Team {
  users: User[];
  invitations: Invitation[];
  queues: Queue[];
  usedSeatCount: number;
}

export function useTeam(): QueryResult<Team> {
  const now = useNow();
  const {data, ...result} = combineResults({
    users: useUsers(),
    invitations: useCollection('invitations', {}),
    queues: useQueues(),
  });
  return {
    ...result,
    data: data && {
      ...data,
      usedSeatCount: countUsedSeats(data.users.length, data.invitations, now),
    },
  };
}
