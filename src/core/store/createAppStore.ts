import {combineSlices, configureStore, type Reducer} from '@reduxjs/toolkit';
import {mapValues} from 'es-toolkit';

import type {Backend} from '@core/backend';
import {Emitter} from '@core/observable';
import type {Services} from '@core/services';

import {backendApi} from './backendApi';
import {connectionSlice} from './connectionSlice';
import {diagnosticsSlice} from './diagnosticsSlice';
import {preferencesSlice} from './preferencesSlice';
import {rememberedValuesSlice} from './rememberedValuesSlice';
import {sessionSlice} from './sessionSlice';
import type {StoreDependencies} from './types';

/** Stops every listener, drops the cached data and resets the feature slices. */
export const resetWorkspaceState = backendApi.util.resetApiState;

function addWorkspaceReset(reducer: Reducer): Reducer {
  return (state, action) => reducer(resetWorkspaceState.match(action) ? undefined : state, action);
}

export function createAppStore(
  backend: Backend,
  services: Services,
  featureReducers: Record<string, Reducer>,
) {
  const dependencies: StoreDependencies = {backend, services, listenerRetries: new Emitter()};
  const resettableReducers: {} = mapValues(featureReducers, addWorkspaceReset);
  return configureStore({
    reducer: combineSlices(
      backendApi,
      connectionSlice,
      diagnosticsSlice,
      preferencesSlice,
      rememberedValuesSlice,
      sessionSlice,
      resettableReducers,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks walk every cached document on each snapshot.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(backendApi.middleware),
    // The default batches by animation frame, but a call must also ring while no frames are drawn.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
