import {useEffect, useEffectEvent} from 'react';

import {useCollection, useCommand, useIsOnline} from '@core/data';
import {CRM_LOOKUP_TIMEOUT_MS, type CrmLookup, type Integration} from '@domain';
import {useNow} from '@shared/hooks';

/** A lookup that is still pending after this duration has lost its worker. */
const MAX_PENDING_MS = 3 * CRM_LOOKUP_TIMEOUT_MS;

export type LookupResult = Pick<CrmLookup, 'system' | 'state' | 'record'>;

/** Requests a lookup of phone and returns each integration's result as it arrives. */
export function useCrmLookups(phone: string, integrations: Integration[]) {
  const lookups = useCollection('crmLookups', {where: [['phone', '==', phone]]});
  const command = useCommand('lookUpCrmRecords', {errorDisplay: 'inline'});
  const isOnline = useIsOnline();
  const now = useNow(CRM_LOOKUP_TIMEOUT_MS);
  const connectionIds = integrations.map(({connectionId}) => connectionId).join();

  const requestLookup = () => command.execute({phone});
  const requestLookupInEffect = useEffectEvent(requestLookup);
  useEffect(() => {
    void requestLookupInEffect();
  }, [phone, connectionIds, isOnline]);

  function getState(lookup: CrmLookup | undefined): CrmLookup['state'] {
    if (lookup?.state === 'found' || lookup?.state === 'notFound') {
      return lookup.state;
    }
    const isOverdue = lookup && now - lookup.startedAt >= MAX_PENDING_MS;
    const hasFailed =
      lookup?.state === 'unavailable' || isOverdue || command.error || lookups.error;
    return hasFailed && !command.isPending ? 'unavailable' : 'pending';
  }

  const results = integrations.map(({system, connectionId}): LookupResult => {
    const lookup = lookups.data?.find(candidate => candidate.connectionId === connectionId);
    return lookup?.record
      ? {system, state: 'found', record: lookup.record}
      : {system, state: getState(lookup), record: null};
  });
  return {results, requestLookup};
}
