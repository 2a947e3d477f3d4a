import type {AppFeature} from '@core/registry';

import {MessagesBackground} from './components/MessagesBackground';
import {messagesSlice} from './messagesSlice';
import {InboxPane} from './screens/InboxPane';
import {MessagesTab} from './screens/MessagesTab';
import {MessageThreadScreen} from './screens/MessageThreadScreen';

export {EncodingHint} from './components/EncodingHint';
export {NoSenderView} from './components/NoSenderView';
export {SegmentCounter} from './components/SegmentCounter';
export {SenderSheet} from './components/SenderSheet';
export {useMessageSearch} from './hooks/useMessageSearch';
export {useUnsentMessageCount} from './hooks/useOutbox';
export {useSmsSenders} from './hooks/useSmsSenders';
export {loadUnsentMessageCount} from './services/outbox';

export type MessagesRoutes = {MessageThread: {phone: string}};

export const messagesFeature: AppFeature<MessagesRoutes> = {
  screens: {MessageThread: {component: MessageThreadScreen, access: 'agent'}},
  tabRoots: {Messages: MessagesTab},
  tabSegments: [
    {
      tab: 'Messages',
      id: 'inbox',
      labelKey: 'messages.inbox.title',
      minimumRole: 'agent',
      component: InboxPane,
    },
  ],
  slots: {background: MessagesBackground},
  reducers: {[messagesSlice.name]: messagesSlice.reducer},
};
