import {usePagedCollection} from '@core/data';

/** One more than the largest count that a badge shows. */
const UNREAD_PAGE_SIZE = 100;

export function useUnreadThreads() {
  return usePagedCollection(
    'messageThreads',
    {where: [['isUnread', '==', true]], orderBy: [['lastMessageAt', 'desc']]},
    UNREAD_PAGE_SIZE,
  );
}
