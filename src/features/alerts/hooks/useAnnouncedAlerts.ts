import {z} from 'zod';

import {useCollection} from '@core/data';
import {useRememberedValue, type RememberedValue} from '@core/preferences';
import {useCurrentUser} from '@core/workspace';
import {MINUTE_MS, type Alert} from '@domain';
import {useNow} from '@shared/hooks';

import {ALERT_PAGE_SIZE, useOpenAlerts} from './useOpenAlerts';
import {sortByUrgency} from '../services/formatAlert';

/** An older open alert stays in the list, without a banner or a notification. */
const MAX_ANNOUNCED_AGE_MS = 10 * MINUTE_MS;
const MAX_DISMISSED_COUNT = 2 * ALERT_PAGE_SIZE;

const DISMISSED_IDS: RememberedValue<string[]> = {
  key: 'alerts.dismissedIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Includes acknowledged alerts, so that a quick supervisor cannot take the advice away. */
function useOwnCallAlerts() {
  const {id: userId, activeCallId, activity} = useCurrentUser();
  return useCollection(
    'alerts',
    activeCallId && activity === 'onCall'
      ? {
          where: [
            ['callId', '==', activeCallId],
            ['participantIds', 'array-contains', userId],
          ],
        }
      : null,
  );
}

/** The alerts that have a banner and a notification on this device, most urgent first. */
export function useAnnouncedAlerts() {
  const {id: userId} = useCurrentUser();
  const now = useNow();
  const [dismissedIds, setDismissedIds] = useRememberedValue(DISMISSED_IDS);
  const ownQuery = useOwnCallAlerts();
  const openQuery = useOpenAlerts();

  function selectAnnounced(alerts: Alert[] = []) {
    return sortByUrgency(alerts.filter(({id}) => !dismissedIds.includes(id)));
  }

  function dismissAlerts(alerts: Alert[]) {
    setDismissedIds(ids => [...ids, ...alerts.map(({id}) => id)].slice(-MAX_DISMISSED_COUNT));
  }

  return {
    isLoaded: [ownQuery, openQuery].every(({isLoading, error}) => !isLoading && !error),
    ownAlerts: selectAnnounced(ownQuery.data),
    teamAlerts: selectAnnounced(
      openQuery.data?.filter(
        ({agentId, raisedAt}) => agentId !== userId && now - raisedAt < MAX_ANNOUNCED_AGE_MS,
      ),
    ),
    dismissAlerts,
  };
}
