import {skipToken} from '@reduxjs/toolkit/query/react';

import {getCollectionPath, type CollectionQuery} from '@core/backend';
import {useSession} from '@core/session';
import {backendApi} from '@core/store';
import type {CollectionName} from '@domain';

import {FETCH_OPTIONS, useFetchedResult, type FetchedResult} from './useFetchedResult';

/** Counts on the server. Firestore cannot listen to a count, so retry fetches it again. */
export function useCount<Name extends CollectionName>(
  name: Name,
  query: CollectionQuery<NoInfer<Name>> | null = {},
): FetchedResult<number> {
  const path = getCollectionPath(useSession().workspaceId, name);
  return useFetchedResult(
    backendApi.useCountDocumentsQuery(query ? {path, query} : skipToken, FETCH_OPTIONS),
  );
}
