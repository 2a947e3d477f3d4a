import {useMemo} from 'react';

import {useDocument, usePagedCollection} from '@core/data';
import {useWorkspace} from '@core/workspace';
import {isMessageInThread} from '@domain';
import {useCustomerCalls} from '@features/contacts';
import {useNow} from '@shared/hooks';

import {useOutbox} from './useOutbox';
import {buildTimeline} from '../services/buildTimeline';

const MAX_CALL_COUNT = 20;

export function useThread(phone: string) {
  const {timezone} = useWorkspace();
  const now = useNow();
  const outbox = useOutbox();
  const thread = useDocument('messageThreads', phone).data ?? null;
  const calls = useCustomerCalls(phone, MAX_CALL_COUNT).data;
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
        timezone,
        now,
      ),
    [calls, messages.data, messages.hasMore, now, outbox, phone, timezone],
  );

  return {
    thread,
    timeline: {...messages, data: items},
    lastNumberId: (thread ?? messages.data?.find(isMessageInThread))?.numberId ?? null,
  };
}
