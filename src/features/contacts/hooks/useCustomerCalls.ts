import {usePagedCollection} from '@core/data';
import {useParticipantFilters} from '@core/session';

/** The calls with phone that the user may read, newest first. */
export function useCustomerCalls(phone: string, pageSize: number) {
  const participantFilters = useParticipantFilters();
  return usePagedCollection(
    'calls',
    {
      where: [['customerPhone', '==', phone], ...participantFilters],
      orderBy: [['startedAt', 'desc']],
    },
    pageSize,
  );
}
