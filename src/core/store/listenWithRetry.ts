import {debounce} from 'es-toolkit';

import type {Database, Snapshot, UntypedQuery} from '@core/backend';
import {convertToAppError, type AppError} from '@core/errors';
import type {Listener, Unsubscribe} from '@core/observable';
import {SECOND_MS} from '@domain';

/** Firestore also reports fromCache briefly while it is online, for example for a new listener. */
const RECONNECTING_DEBOUNCE_MS = 2 * SECOND_MS;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export interface ListenerTarget {
  path: string;
  /** Null if path names a document. */
  query: UntypedQuery | null;
}

export interface ListenerState {
  /** Undefined until the first complete snapshot. */
  data: unknown;
  error: AppError | null;
  isFromCache: boolean;
  isReconnecting: boolean;
}

export const INITIAL_LISTENER_STATE: ListenerState = {
  data: undefined,
  error: null,
  isFromCache: false,
  isReconnecting: false,
};

/** Subscribes to target and resubscribes with exponential backoff after each error. */
export function listenWithRetry(
  database: Database,
  {path, query}: ListenerTarget,
  onChange: Listener<ListenerState>,
) {
  let state = INITIAL_LISTENER_STATE;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function updateState(change: Partial<ListenerState>) {
    state = {...state, ...change};
    onChange(state);
  }

  const reportReconnecting = debounce(
    () => updateState({isReconnecting: true}),
    RECONNECTING_DEBOUNCE_MS,
  );

  function handleSnapshot({data, isFromCache}: Snapshot<unknown>) {
    if (!isFromCache) {
      reportReconnecting.cancel();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      updateState({data, error: null, isFromCache, isReconnecting: false});
      return;
    }
    // A retry first replays the cached copy from before the refusal, such as a declined call's offer.
    if (state.error?.code === 'permissionDenied') {
      return;
    }
    reportReconnecting();
    // Before the server has answered, the cache holds only what other listeners happened to load,
    // so a query result or a missing document proves nothing.
    const hasServerResult = state.data !== undefined && state.error === null;
    const isComplete = hasServerResult || (query === null && data !== null);
    updateState(isComplete ? {data, isFromCache} : {isFromCache});
  }

  function handleError(cause: unknown) {
    const error = convertToAppError(cause);
    const isRefused = error.code === 'permissionDenied';
    reportReconnecting.cancel();
    retryTimeout = setTimeout(startListening, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    updateState({data: isRefused ? undefined : state.data, error, isReconnecting: !isRefused});
  }

  function startListening() {
    stopListening();
    const observer = {onSnapshot: handleSnapshot, onError: handleError};
    unsubscribe = query
      ? database.subscribeToQuery(path, query, observer)
      : database.subscribeToDocument(path, observer);
  }

  function stopListening() {
    clearTimeout(retryTimeout);
    reportReconnecting.cancel();
    unsubscribe?.();
  }

  function retryIfFailed() {
    if (state.error) {
      startListening();
    }
  }

  startListening();
  return {retryIfFailed, stopListening};
}
