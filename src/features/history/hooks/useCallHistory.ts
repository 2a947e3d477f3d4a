import {useState} from 'react';

import {useIsOnline, usePagedCollection, type PagedResult} from '@core/data';
import {useSession} from '@core/session';
import type {Call, EpochMs} from '@domain';
import {hasErrorCode} from '@shared/i18n';

import {HISTORY_PAGE_SIZE, useMirrorReader, useMirrorWriter} from './mirrorHooks';
import {buildHistoryQuery, type CallCriteria} from '../services/callCriteria';

interface CallHistory extends PagedResult<Call> {
  /** Set while the calls come from SQLite. */
  syncedAt: EpochMs | null;
}

/** Pages through Firestore, or through its SQLite mirror while the server is unreachable. */
export function useCallHistory(criteria: CallCriteria): CallHistory {
  const query = buildHistoryQuery(useSession(), criteria);
  const live = usePagedCollection('calls', query, HISTORY_PAGE_SIZE);
  const isUnreachable = !useIsOnline() || hasErrorCode(live.error, 'offline');
  const [requestedCount, setRequestedCount] = useState(HISTORY_PAGE_SIZE);
  const limit = Math.max(requestedCount, live.data?.length ?? 0);
  const mirror = useMirrorReader(isUnreachable ? criteria : null, limit);
  useMirrorWriter(live);

  if (isUnreachable && !mirror) {
    return {...live, error: null, isLoading: true, syncedAt: null};
  }
  if (!mirror?.syncedAt) {
    return {...live, syncedAt: null};
  }
  const hasMore = mirror.calls.length === limit;
  return {
    data: mirror.calls,
    syncedAt: mirror.syncedAt,
    error: null,
    isLoading: false,
    isFromCache: false,
    isLoadingMore: false,
    hasMore,
    loadMore: () => hasMore && setRequestedCount(2 * limit),
    retry: live.retry,
  };
}
