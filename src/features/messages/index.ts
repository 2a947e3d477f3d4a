import type {AppFeature} from '@core/registry';

import {MessagesTab} from './screens/MessagesTab';

export type MessagesRoutes = {MessageThread: {phone: string}; NewMessage: undefined};

export const messagesFeature: AppFeature<MessagesRoutes> = {
  tabRoots: {Messages: MessagesTab},
};
