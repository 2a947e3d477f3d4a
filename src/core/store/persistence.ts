import type {Store} from '@reduxjs/toolkit';
import {attemptAsync, noop} from 'es-toolkit';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';

import type {Account} from '@core/backend';
import type {Unsubscribe} from '@core/observable';
import type {KeyValueStorage} from '@core/secureStorage';
import {workspaceClaimsSchema} from '@domain';

import {preferencesChanged, preferencesSchema} from './preferencesSlice';
import {valuesRemembered} from './rememberedValuesSlice';
import {sessionRestored, type WorkspaceData} from './sessionSlice';
import type {AppState} from './types';

const STORAGE_KEY = 'appState';

const storedStateSchema = z.object({
  preferences: preferencesSchema,
  rememberedValues: z.record(z.string(), z.unknown()),
  account: z.custom<Account | null>(),
  claims: workspaceClaimsSchema.nullable(),
  workspaceData: z.custom<WorkspaceData | null>(),
});

function selectStoredState(state: AppState): z.infer<typeof storedStateSchema> {
  const {preferences, rememberedValues} = state;
  const {account, claims, workspaceData} = state.session;
  return {preferences, rememberedValues, account, claims, workspaceData};
}

/** Keeps the initial state if nothing readable is stored. */
export async function restoreState(store: Store<AppState>, storage: KeyValueStorage) {
  const [, storedState] = await attemptAsync(async () =>
    storedStateSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '')),
  );
  if (storedState) {
    const {preferences, rememberedValues, ...session} = storedState;
    store.dispatch(preferencesChanged(preferences));
    store.dispatch(valuesRemembered(rememberedValues));
    store.dispatch(sessionRestored(session));
  }
}

export function persistState(store: Store<AppState>, storage: KeyValueStorage): Unsubscribe {
  let storedState = selectStoredState(store.getState());
  return store.subscribe(() => {
    const nextState = selectStoredState(store.getState());
    if (!shallowEqual(nextState, storedState)) {
      storedState = nextState;
      // Each write holds the whole state, so the next change repairs a failed one.
      storage.setItem(STORAGE_KEY, JSON.stringify(nextState)).catch(noop);
    }
  });
}
