import type {SerializedError} from '@reduxjs/toolkit';
import {noop} from 'es-toolkit';
import {useEffect} from 'react';

import type {AppError} from '@core/errors';
import {useServices} from '@core/services';

import type {QueryResult} from './QueryResult';

/** Shows the cached result at once and fetches the current one behind it. */
export const FETCH_OPTIONS = {refetchOnMountOrArgChange: true};

interface FetchState {
  currentData?: unknown;
  error?: AppError | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

export interface FetchedResult<Data> extends QueryResult<Data> {
  /** True while retry reloads data that is already shown. */
  isRefreshing: boolean;
}

/** Adapts a one-off RTK Query request, and repeats a failed one when the network returns. */
export function useFetchedResult<Data>(fetchState: FetchState): FetchedResult<Data> {
  const {currentData, isFetching, isUninitialized, refetch} = fetchState;
  const {connectivity} = useServices();
  const error = isFetching ? null : ((fetchState.error as AppError | undefined) ?? null);

  useEffect(() => {
    if (error) {
      return connectivity.isOnline.subscribe(isOnline => isOnline && refetch());
    }
  }, [connectivity, error, refetch]);

  return {
    data: currentData as Data | undefined,
    error,
    isLoading: isFetching && currentData === undefined,
    isRefreshing: isFetching && currentData !== undefined,
    isFromCache: currentData !== undefined && error !== null,
    retry: isUninitialized ? noop : refetch,
  };
}
