import {noop} from 'es-toolkit';
import {useEffect} from 'react';

import {useCollection, useIsOnline} from '@core/data';
import {useServices} from '@core/services';
import {useSession} from '@core/session';
import {useNow} from '@shared/hooks';

import {HISTORY_PAGE_SIZE, useMirrorWriter} from '../hooks/mirrorHooks';
import {buildHistoryQuery, type CallCriteria} from '../services/callCriteria';
import {storeSyncTime} from '../services/callMirror';

/** Returns true while the server confirms that the mirrored page is current. */
function useMirroredPage(criteria: CallCriteria): boolean {
  const query = buildHistoryQuery(useSession(), criteria);
  const page = useCollection('calls', {...query, limit: HISTORY_PAGE_SIZE});
  useMirrorWriter(page);
  return useIsOnline() && page.data !== undefined && !page.isFromCache && !page.error;
}

/** Mirrors the first page of calls and of recordings, even if the user never opens History. */
export function HistoryMirror() {
  const {cache} = useServices();
  const session = useSession();
  const now = useNow();
  const isCurrent = useMirroredPage({});
  useMirroredPage({hasRecording: true});

  useEffect(() => {
    if (isCurrent) {
      storeSyncTime(cache, session, now).catch(noop);
    }
  }, [cache, isCurrent, now, session]);

  return null;
}
