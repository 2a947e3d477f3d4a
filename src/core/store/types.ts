import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {Backend} from '@core/backend';
import type {Emitter} from '@core/observable';
import type {Services} from '@core/services';

import type {ConnectionState} from './connectionSlice';
import type {DiagnosticEntry} from './diagnosticsSlice';
import type {Preferences} from './preferencesSlice';
import type {SessionState} from './sessionSlice';

/** The core slices. A feature reads its own slice through that slice's selectors. */
export interface AppState {
  connection: ConnectionState;
  diagnostics: DiagnosticEntry[];
  preferences: Preferences;
  rememberedValues: Record<string, unknown>;
  session: SessionState;
}

/** The extra argument of every thunk. */
export interface StoreDependencies {
  backend: Backend;
  services: Services;
  /** Makes every failed listener skip the rest of its backoff delay. */
  listenerRetries: Emitter;
}

export type AppDispatch = ThunkDispatch<AppState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  StoreDependencies,
  UnknownAction
>;
