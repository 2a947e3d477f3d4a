import {uniqBy} from 'es-toolkit';

import {usePagedCollection} from '@core/data';
import {formatPhone, type MessageThread} from '@domain';
import {matchesSearch} from '@shared/utils';

import type {OutboxEntry} from '../messagesSlice';
import {useOutbox} from './useOutbox';
import {useUnreadThreads} from './useUnreadThreads';

/** Firestore has no text search, so a search filters this many of the latest threads at first. */
const SEARCH_PAGE_SIZE = 300;

export type InboxFilter = 'all' | 'unread' | 'review';

export interface InboxRow {
  phone: string;
  /** Undefined if the first message is still in the outbox, or the thread has not loaded. */
  thread?: MessageThread;
  /** The latest unsent message. */
  outboxEntry?: OutboxEntry;
}

function matchesThread({id, contactName, lastMessage}: MessageThread, searchText: string): boolean {
  const text = [contactName, id, formatPhone(id), lastMessage.body].join(' ');
  // A number typed in national form starts with a trunk prefix that E.164 omits.
  return matchesSearch(text, searchText.replace(/^0+/, ''));
}

export function useInbox(filter: InboxFilter, searchText: string) {
  const outbox = useOutbox();
  const queries = {
    all: usePagedCollection(
      'messageThreads',
      {orderBy: [['lastMessageAt', 'desc']]},
      searchText ? SEARCH_PAGE_SIZE : undefined,
    ),
    unread: useUnreadThreads(),
    review: usePagedCollection('messageThreads', {where: [['possibleOptOutBody', '!=', null]]}),
  };
  const threads = queries[filter];
  const isFiltered = filter !== 'all' || searchText !== '';

  const outboxRows = (isFiltered ? [] : [...outbox].reverse()).map(outboxEntry => ({
    phone: outboxEntry.phone,
    thread: threads.data?.find(({id}) => id === outboxEntry.phone),
    outboxEntry,
  }));
  const threadRows = (threads.data ?? [])
    .filter(thread => !searchText || matchesThread(thread, searchText))
    .map(thread => ({phone: thread.id, thread}));

  return {
    rows: {
      ...threads,
      data: uniqBy<InboxRow, string>([...outboxRows, ...threadRows], ({phone}) => phone),
    },
    isFiltered,
    hasThreads: Boolean(queries.all.data?.length),
    unreadCount: queries.unread.data?.length ?? 0,
    reviewCount: queries.review.data?.length ?? 0,
  };
}
