import {compact} from 'es-toolkit';
import {useMemo} from 'react';

import {combineResults, useDocument, type QueryResult} from '@core/data';
import {listKpiRollupIds, type KPI_SHARD_COUNT, type KpiDay, type KpiScope} from '@domain';

/** Listens to the shards of one day by their ids, so that a change evaluates no query. */
export function useDayRollups(scope: KpiScope, date: string): QueryResult<KpiDay[]> {
  const ids = listKpiRollupIds({...scope, date});
  const shards = [
    useDocument('kpiRollups', ids[0]),
    useDocument('kpiRollups', ids[1]),
    useDocument('kpiRollups', ids[2]),
    useDocument('kpiRollups', ids[3]),
  ] as const satisfies {length: typeof KPI_SHARD_COUNT};
  const [first, second, third, fourth] = shards;

  return useMemo(() => {
    const {data, ...result} = combineResults([first, second, third, fourth].slice(0, ids.length));
    return {...result, data: data && compact(Object.values(data))};
  }, [first, second, third, fourth, ids.length]);
}
