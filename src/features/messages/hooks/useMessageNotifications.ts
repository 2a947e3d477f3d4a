import {useEffect, useState} from 'react';

import {useNotify} from '@core/notify';
import {useSession} from '@core/session';
import {useAppSelector} from '@core/store';
import {usePhoneNumbers} from '@core/workspace';
import {formatPhone} from '@domain';
import {useGetNow} from '@shared/hooks';

import {selectMessagesState} from '../messagesSlice';
import {useUnreadThreads} from './useUnreadThreads';

/** Notifies of each new message. A message to a member's direct number notifies only that member. */
export function useMessageNotifications(): void {
  const showNotification = useNotify();
  const {userId} = useSession();
  const threads = useUnreadThreads().data;
  const phoneNumbers = usePhoneNumbers().data;
  const visibleThreadId = useAppSelector(state => selectMessagesState(state).visibleThreadId);
  const [mountedAt] = useState(useGetNow());
  const [seenMessageIds] = useState(() => new Set<string>());

  useEffect(() => {
    for (const {id, contactName, numberId, lastMessage, lastMessageAt} of threads ?? []) {
      const isNew = lastMessageAt >= mountedAt && !seenMessageIds.has(lastMessage.id);
      const target = phoneNumbers?.find(phoneNumber => phoneNumber.id === numberId)?.assignedTo;
      const isForUser = target?.type !== 'user' || target.id === userId;
      seenMessageIds.add(lastMessage.id);
      if (isNew && isForUser && lastMessage.direction === 'inbound' && id !== visibleThreadId) {
        showNotification({
          kind: 'messages',
          id: `thread:${id}`,
          title: contactName ?? formatPhone(id),
          body: lastMessage.body,
          route: {name: 'MessageThread', params: {phone: id}},
        });
      }
    }
  }, [mountedAt, phoneNumbers, seenMessageIds, showNotification, threads, userId, visibleThreadId]);
}
