import {useEffect, useState, type PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {BackendContext, type Backend} from '@core/backend';
import {usePreferences} from '@core/preferences';
import {FeaturesContext, type AppFeature} from '@core/registry';
import {ServicesProvider, useServices, type Services} from '@core/services';
import {startSession} from '@core/session';
import {createAppStore, useAppSelector} from '@core/store';
import {UiProvider} from '@shared/components';
import {ClockOffsetContext} from '@shared/hooks';

/** What an entry point passes in. */
export interface AppDependencies {
  backend: Backend;
  services: Services;
}

function ConfiguredUiProvider({children}: PropsWithChildren) {
  const {nativeComponents} = useServices();
  const [{appearance}] = usePreferences();
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <UiProvider appearance={appearance} nativeComponents={nativeComponents}>
          <ClockOffsetContext value={clockOffsetMs}>{children}</ClockOffsetContext>
        </UiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function AppProviders({
  backend,
  services,
  features,
  children,
}: PropsWithChildren<AppDependencies & {features: AppFeature[]}>) {
  const [store] = useState(() =>
    createAppStore(backend, services, Object.assign({}, ...features.map(({reducers}) => reducers))),
  );

  useEffect(() => {
    const session = startSession(store, backend, services);
    return () => {
      void session.then(stopSession => stopSession());
    };
  }, [backend, services, store]);

  return (
    <ServicesProvider services={services}>
      <BackendContext value={backend}>
        <FeaturesContext value={features}>
          <StoreProvider store={store}>
            <ConfiguredUiProvider>{children}</ConfiguredUiProvider>
          </StoreProvider>
        </FeaturesContext>
      </BackendContext>
    </ServicesProvider>
  );
}
