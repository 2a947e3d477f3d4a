import type {AppFeature} from '@core/registry';

import {CallsTab} from './screens/CallsTab';

export type CallsTabRoutes = {};

export const callsTabFeature: AppFeature<CallsTabRoutes> = {
  tabRoots: {Calls: CallsTab},
};
