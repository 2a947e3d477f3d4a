import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useMemo} from 'react';

import {
  getCollectionPath,
  getDocumentPath,
  type CollectionQuery,
  type ReadDocument,
} from '@core/backend';
import type {AppError} from '@core/errors';
import {useSession} from '@core/session';
import {
  backendApi,
  INITIAL_LISTENER_STATE,
  useAppDispatch,
  type AppThunk,
  type ListenerTarget,
} from '@core/store';
import type {CollectionName} from '@domain';

import {useIsOnline} from './connectionHooks';
import type {QueryResult} from './QueryResult';

const OFFLINE_ERROR: AppError = {code: 'offline', params: {}};

function retryFailedListeners(): AppThunk {
  return (_dispatch, _getState, {listenerRetries}) => listenerRetries.emit();
}

/** The untyped listener. Features use useCollection and useDocument. */
export function useListener<Data>(target: ListenerTarget | null): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const {state} = backendApi.useListenToTargetQuery(target ?? skipToken, {
    selectFromResult: ({currentData}) => ({state: currentData ?? INITIAL_LISTENER_STATE}),
  });
  const isWaiting = target !== null && state.data === undefined;
  // Firestore raises no error while it is offline, so without this a screen would load forever.
  const isUnreachable = isWaiting && (!isOnline || state.isReconnecting);
  const error = state.error ?? (isUnreachable ? OFFLINE_ERROR : null);

  // A cached listener may be in backoff from an earlier refusal, as when a declined call rings again.
  useEffect(() => dispatch(retryFailedListeners()), [dispatch, target?.path]);

  return useMemo(
    () => ({
      data: state.data as Data | undefined,
      error,
      isLoading: isWaiting && !error,
      isFromCache: state.isFromCache,
      retry: () => dispatch(retryFailedListeners()),
    }),
    [state.data, state.isFromCache, error, isWaiting, dispatch],
  );
}

/** Listens to a query in the open workspace. A null query skips it. */
export function useCollection<Name extends CollectionName>(
  name: Name,
  query: CollectionQuery<NoInfer<Name>> | null = {},
): QueryResult<ReadDocument<Name>[]> {
  const {workspaceId} = useSession();
  return useListener(query && {path: getCollectionPath(workspaceId, name), query});
}

/** Listens to a document in the open workspace. No id skips it. Data is null if it does not exist. */
export function useDocument<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): QueryResult<ReadDocument<Name> | null> {
  const {workspaceId} = useSession();
  return useListener(id ? {path: getDocumentPath(workspaceId, name, id), query: null} : null);
}
