import {useMemo} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import {OPEN_CALLBACK_STATES, SECOND_MS, sortCallbacks, type Callback, type EpochMs} from '@domain';
import {useNow} from '@shared/hooks';

const DUE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/** The workspace's pending and claimed callbacks, in calling order. */
export function useOpenCallbacks(): QueryResult<Callback[]> {
  const result = useCollection('callbacks', {where: [['state', 'in', OPEN_CALLBACK_STATES]]});
  const now = useCallbackNow();
  return useMemo(
    () => ({...result, data: result.data && sortCallbacks(result.data, now)}),
    [result, now],
  );
}

/** The time against which every view compares dueAt, so that they all change together. */
export function useCallbackNow(): EpochMs {
  return useNow(DUE_CHECK_INTERVAL_MS);
}
