import {useState} from 'react';

import type {CollectionQuery, ReadDocument} from '@core/backend';
import type {CollectionName} from '@domain';

import {useCollection} from './listenerHooks';
import type {QueryResult} from './QueryResult';

const DEFAULT_PAGE_SIZE = 30;

export interface PagedResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface LoadedRange<Item> {
  queryKey: string;
  limit: number;
  /** Stays on screen until the listener with the larger limit has data. */
  previousItems: Item[];
}

/**
 * Listens to the first documents of a query. Each loadMore doubles the limit of one listener, so
 * rows can move without gaps or duplicates and the total reads stay linear in the rows shown.
 */
export function usePagedCollection<Name extends CollectionName>(
  name: Name,
  query: Omit<CollectionQuery<NoInfer<Name>>, 'limit'> | null,
  pageSize = DEFAULT_PAGE_SIZE,
): PagedResult<ReadDocument<Name>> {
  const queryKey = JSON.stringify([name, query]);
  const [lastRange, setLastRange] = useState<LoadedRange<ReadDocument<Name>> | null>(null);
  const range = lastRange?.queryKey === queryKey ? lastRange : null;
  const limit = range?.limit ?? pageSize;
  const page = useCollection(name, query && {...query, limit});

  function loadMore() {
    if (page.data?.length === limit) {
      setLastRange({queryKey, limit: 2 * limit, previousItems: page.data});
    }
  }

  return {
    ...page,
    data: page.data ?? range?.previousItems,
    isLoading: page.isLoading && range === null,
    isLoadingMore: page.isLoading && range !== null,
    hasMore: page.data ? page.data.length === limit : range !== null,
    loadMore,
  };
}
