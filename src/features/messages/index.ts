import type {AppFeature} from '@core/registry';

import {MessagesTab} from './screens/MessagesTab';

export type MessagesRoutes = {};

export const messagesFeature: AppFeature<MessagesRoutes> = {
  tabRoots: {Messages: MessagesTab},
};
