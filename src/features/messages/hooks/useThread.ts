import {useMemo} from 'react';

import type {QueryFilter} from '@core/backend';
import {useCollection, useDocument, usePagedCollection} from '@core/data';
import {useHasRole, useSession} from '@core/session';
import {isMessageInThread} from '@domain';
import {useNow} from '@shared/hooks';

import {useOutbox} from './useOutbox';
import {buildTimeline} from '../services/buildTimeline';

const MAX_CALL_COUNT = 20;

/** An agent may read only their own calls. */
function useRecentCalls(phone: string) {
  const {userId} = useSession();
  const accessFilters: QueryFilter<'calls'>[] = useHasRole('supervisor')
    ? []
    : [['participantIds', 'array-contains', userId]];
  return useCollection('calls', {
    where: [['customerPhone', '==', phone], ...accessFilters],
    orderBy: [['startedAt', 'desc']],
    limit: MAX_CALL_COUNT,
  });
}

export function useThread(phone: string) {
  const now = useNow();
  const outbox = useOutbox();
  const thread = useDocument('messageThreads', phone).data ?? null;
  const calls = useRecentCalls(phone).data;
  const messages = usePagedCollection('messages', {
    where: [['phone', '==', phone]],
    orderBy: [['at', 'desc']],
  });

  const items = useMemo(
    () =>
      buildTimeline(
        {
          messages: messages.data ?? [],
          hasOlderMessages: messages.hasMore || !messages.data,
          calls: calls ?? [],
          outbox: outbox.filter(entry => entry.phone === phone),
        },
        now,
      ),
    [calls, messages.data, messages.hasMore, now, outbox, phone],
  );

  return {
    thread,
    timeline: {...messages, data: items},
    lastNumberId: (thread ?? messages.data?.find(isMessageInThread))?.numberId ?? null,
  };
}
