import type {CollectionQuery} from '@core/backend';
import {useCollection, type QueryResult} from '@core/data';
import {useHasRole} from '@core/session';
import type {Alert} from '@domain';

export const ALERT_PAGE_SIZE = 100;

export function buildAlertQuery(state: Alert['state']): CollectionQuery<'alerts'> {
  return {where: [['state', '==', state]], orderBy: [['raisedAt', 'desc']]};
}

/** The workspace's newest open alerts. Skipped for an agent. */
export function useOpenAlerts(): QueryResult<Alert[]> {
  const isSupervisor = useHasRole('supervisor');
  const query = {...buildAlertQuery('open'), limit: ALERT_PAGE_SIZE};
  return useCollection('alerts', isSupervisor ? query : null);
}
