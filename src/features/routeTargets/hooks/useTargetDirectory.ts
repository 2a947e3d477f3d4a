import {combineResults, useCollection, type QueryResult} from '@core/data';
import {useQueues, useUsers} from '@core/workspace';
import type {IvrMenu, TargetDirectory} from '@domain';

/** Only admins can read menus. */
export function useIvrMenus(): QueryResult<IvrMenu[]> {
  return useCollection('ivrMenus', {orderBy: [['name', 'asc']]});
}

export function useTargetDirectory(): QueryResult<TargetDirectory> {
  return combineResults({menus: useIvrMenus(), queues: useQueues(), users: useUsers()});
}
