import type {AppFeature} from '@core/registry';

import {HomeTab} from './screens/HomeTab';

export type HomeRoutes = {};

export const homeFeature: AppFeature<HomeRoutes> = {
  tabRoots: {Home: HomeTab},
};
