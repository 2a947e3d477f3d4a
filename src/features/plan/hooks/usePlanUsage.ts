import {combineResults, useCollection, useDocument, type QueryResult} from '@core/data';
import {usePhoneNumbers, useUsers, useWorkspace} from '@core/workspace';
import {countUsedSeats, getLocalDate, listHeldNumbers} from '@domain';
import {useNow} from '@shared/hooks';

import type {PlanUsage} from '../services/planUsage';

export function usePlanUsage(): QueryResult<PlanUsage> {
  const now = useNow();
  const {timezone} = useWorkspace();
  const {data, ...result} = combineResults({
    users: useUsers(),
    invitations: useCollection('invitations', {}),
    numbers: usePhoneNumbers(),
    dailyUsage: useDocument('dailyUsage', getLocalDate(now, timezone)),
  });
  return {
    ...result,
    data: data && {
      seatCount: countUsedSeats(data.users.length, data.invitations, now),
      numberCount: listHeldNumbers(data.numbers).length,
      dailyCallCount: data.dailyUsage?.callCount ?? 0,
      dailyMessageCount: data.dailyUsage?.messageCount ?? 0,
    },
  };
}
