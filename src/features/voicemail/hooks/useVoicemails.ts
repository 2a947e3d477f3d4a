import type {QueryFilter} from '@core/backend';
import {usePagedCollection} from '@core/data';
import {useHasRole, useSession} from '@core/session';

/** The voicemail that the user may read, newest first. */
export function useVoicemails({isHandled}: {isHandled: boolean}) {
  const {userId} = useSession();
  const accessFilters: QueryFilter<'voicemails'>[] = useHasRole('supervisor')
    ? []
    : [['participantIds', 'array-contains', userId]];

  return usePagedCollection('voicemails', {
    where: [...accessFilters, ['isHandled', '==', isHandled]],
    orderBy: [['receivedAt', 'desc']],
  });
}
