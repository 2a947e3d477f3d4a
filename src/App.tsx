import {appFeatures} from '@navigation/appFeatures';
import {RootNavigator} from '@navigation/RootNavigator';

import {AppProviders, type AppDependencies} from './AppProviders';

export function App({backend, services}: AppDependencies) {
  return (
    <AppProviders backend={backend} services={services} features={appFeatures}>
      <RootNavigator />
    </AppProviders>
  );
}
