import type {NavigatorScreenParams} from '@react-navigation/native';

import type {TabRoutes} from '@core/registry';

import type {FeatureRoutes} from './appFeatures';

export type AppRoutes = FeatureRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
