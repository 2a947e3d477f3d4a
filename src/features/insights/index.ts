import type {AppFeature} from '@core/registry';

import {InsightsTab} from './screens/InsightsTab';

export type InsightsRoutes = {};

export const insightsFeature: AppFeature<InsightsRoutes> = {
  tabRoots: {Insights: InsightsTab},
};
