import {usePagedCollection} from '@core/data';
import {useParticipantFilters} from '@core/session';

/** The voicemail that the user may read, newest first. */
export function useVoicemails({isHandled}: {isHandled: boolean}) {
  const participantFilters = useParticipantFilters();

  return usePagedCollection('voicemails', {
    where: [...participantFilters, ['isHandled', '==', isHandled]],
    orderBy: [['receivedAt', 'desc']],
  });
}
