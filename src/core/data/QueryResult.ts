import {mapValues} from 'es-toolkit';

import type {AppError} from '@core/errors';

export interface QueryResult<Data> {
  /** Undefined while loading or skipped, and if the first load failed. */
  data: Data | undefined;
  error: AppError | null;
  isLoading: boolean;
  /** True while the server has not confirmed that data is current. */
  isFromCache: boolean;
  retry: () => void;
}

/** Merges named results into one that has data once all of them do. */
export function combineResults<Data extends object>(results: {
  [Key in keyof Data]: QueryResult<Data[Key]>;
}): QueryResult<Data> {
  const resultList = Object.values<QueryResult<unknown>>(results);
  const hasData = resultList.every(({data}) => data !== undefined);
  const error = resultList.find(result => result.error)?.error ?? null;
  return {
    data: hasData ? (mapValues(results, ({data}) => data) as Data) : undefined,
    error,
    isLoading: !error && resultList.some(({isLoading}) => isLoading),
    isFromCache: resultList.some(({isFromCache}) => isFromCache),
    retry: () => resultList.forEach(({retry}) => retry()),
  };
}
