import {combineResults, useCollection, type QueryResult} from '@core/data';
import {useQueues, useUsers} from '@core/workspace';
import type {TargetDirectory} from '@domain';

/** Only admins can read menus. */
export function useTargetDirectory(): QueryResult<TargetDirectory> {
  return combineResults({
    menus: useCollection('ivrMenus', {orderBy: [['name', 'asc']]}),
    queues: useQueues(),
    users: useUsers(),
  });
}
