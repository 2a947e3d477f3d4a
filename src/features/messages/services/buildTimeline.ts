import {sortBy} from 'es-toolkit';

import {isMessageInThread, type Call, type EpochMs, type Message} from '@domain';
import {groupByDay} from '@shared/components';

import type {OutboxEntry} from '../messagesSlice';

export type TimelineItem = {key: string} & (
  | {type: 'day'; title: string}
  | {type: 'message'; message: Message}
  | {type: 'call'; call: Call}
  | {type: 'outbox'; entry: OutboxEntry}
);

interface TimelineSources {
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  calls: Call[];
  outbox: OutboxEntry[];
}

/** Returns the items newest first. The server's copy of a message replaces its outbox entry. */
export function buildTimeline(
  {messages, hasOlderMessages, calls, outbox}: TimelineSources,
  timezone: string,
  now: EpochMs,
): TimelineItem[] {
  const loadedSince = hasOlderMessages ? (messages.at(-1)?.at ?? now) : 0;
  const messageItems = messages
    .filter(isMessageInThread)
    .map(message => ({type: 'message', key: message.id, at: message.at, message}) as const);
  const callItems = calls
    .filter(({startedAt, endedAt}) => endedAt !== null && startedAt >= loadedSince)
    .map(call => ({type: 'call', key: `call:${call.id}`, at: call.startedAt, call}) as const);
  const outboxItems = outbox
    .filter(({messageId}) => !messages.some(({id}) => id === messageId))
    .map(entry => ({type: 'outbox', key: entry.messageId, at: now, entry}) as const);

  const items = [...sortBy([...messageItems, ...callItems], ['at']), ...outboxItems];
  return groupByDay(items, ({at}) => at, timezone, now)
    .flatMap<TimelineItem>(({title = '', items: dayItems}) => [
      {type: 'day', key: `day:${dayItems[0]?.key}`, title},
      ...dayItems,
    ])
    .reverse();
}
