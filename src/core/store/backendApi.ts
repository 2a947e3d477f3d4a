import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import {convertToAppError, type AppError} from '@core/errors';
import type {CommandInput, CommandName} from '@domain';

import {listenerInterrupted, listenerSettled} from './connectionSlice';
import {diagnosticLogged} from './diagnosticsSlice';
import {
  INITIAL_LISTENER_STATE,
  listenWithRetry,
  type ListenerState,
  type ListenerTarget,
} from './listenWithRetry';
import {sendCommand} from './sendCommand';
import type {AppDispatch, StoreDependencies} from './types';

/** A screen that reopens within this time renders at once and repeats no reads. */
const UNUSED_DATA_LIFETIME_SECONDS = 30;

function convertToQueryResult<Data>(request: Promise<Data>) {
  return request.then(
    data => ({data}),
    (error: unknown) => ({error: convertToAppError(error)}),
  );
}

/** A full path can contain a customer's phone number, so diagnostics name only its collection. */
function getCollectionName(path: string): string {
  return path.split('/')[2] ?? 'workspaces';
}

/** The untyped cache behind the hooks in @core/data. */
export const backendApi = createApi({
  reducerPath: 'backend',
  baseQuery: fakeBaseQuery<AppError>(),
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  endpoints: build => ({
    listenToTarget: build.query<ListenerState, ListenerTarget>({
      queryFn: () => ({data: INITIAL_LISTENER_STATE}),
      async onCacheEntryAdded(target, cacheEntry) {
        const {dispatch, requestId} = cacheEntry;
        const {backend, listenerRetries} = cacheEntry.extra as StoreDependencies;
        await cacheEntry.cacheDataLoaded;

        let previousState = INITIAL_LISTENER_STATE;
        const listener = listenWithRetry(backend.database, target, state => {
          cacheEntry.updateCachedData(() => state);
          if (state.isReconnecting !== previousState.isReconnecting) {
            dispatch((state.isReconnecting ? listenerInterrupted : listenerSettled)(requestId));
          }
          if (state.error && !previousState.error) {
            const subject = getCollectionName(target.path);
            const errorCode = state.error.code;
            dispatch(diagnosticLogged({type: 'listenerFailed', subject, errorCode}));
          }
          previousState = state;
        });
        const unsubscribeFromRetries = listenerRetries.subscribe(listener.retryIfFailed);

        await cacheEntry.cacheEntryRemoved;
        unsubscribeFromRetries();
        listener.stopListening();
        dispatch(listenerSettled(requestId));
      },
    }),

    runCommand: build.query<unknown, {name: CommandName; input: CommandInput<CommandName>}>({
      queryFn: ({name, input}, {dispatch}) =>
        convertToQueryResult<unknown>((dispatch as AppDispatch)(sendCommand(name, input))),
    }),
  }),
});
