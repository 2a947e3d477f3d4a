import {maxBy} from 'es-toolkit';
import {useEffect} from 'react';

import type {QueryFilter} from '@core/backend';
import {usePagedCollection} from '@core/data';
import {parseSearchTerms} from '@domain';
import {useDebouncedValue} from '@shared/hooks';

const SEARCH_DEBOUNCE_MS = 200;
/** Pages load without a user action until they hold this many matches or this many candidates. */
const MIN_MATCH_COUNT = 15;
const MAX_AUTOMATIC_CANDIDATE_COUNT = 400;

/** Firestore allows one array-contains filter in a query, so it gets the longest term. */
function buildFilters(terms: string[], tag: string | null): QueryFilter<'contacts'>[] {
  const longestTerm = maxBy(terms, term => term.length);
  if (longestTerm) {
    return [['searchPrefixes', 'array-contains', longestTerm]];
  }
  return tag === null ? [] : [['tags', 'array-contains', tag]];
}

/** Pages through the contacts that match searchText and tag, ordered by name. */
export function useContactSearch(searchText: string, tag: string | null = null) {
  const terms = parseSearchTerms(useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS));
  const page = usePagedCollection('contacts', {
    where: buildFilters(terms, tag),
    orderBy: [['sortName', 'asc']],
  });
  const {data: candidates = [], hasMore, loadMore} = page;
  const matches = candidates.filter(
    ({searchPrefixes, tags}) =>
      terms.every(term => searchPrefixes.includes(term)) && (tag === null || tags.includes(tag)),
  );
  const needsMoreMatches = hasMore && matches.length < MIN_MATCH_COUNT;
  const isScanning = needsMoreMatches && candidates.length < MAX_AUTOMATIC_CANDIDATE_COUNT;

  useEffect(() => {
    if (isScanning) {
      loadMore();
    }
  }, [isScanning, loadMore]);

  const isLoadingMore = page.isLoadingMore || isScanning;
  return {
    ...page,
    data: page.data && matches,
    isLoading: page.isLoading || isLoadingMore,
    isLoadingMore,
    isFiltered: terms.length > 0 || tag !== null,
    /** More candidates exist, but the list may not grow enough for scrolling to request them. */
    isIncomplete: hasMore && !isLoadingMore && matches.length < candidates.length,
  };
}

export type ContactSearch = ReturnType<typeof useContactSearch>;
