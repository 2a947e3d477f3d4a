import {isEqual, noop} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {QueryResult} from '@core/data';
import {useServices} from '@core/services';
import {useSession} from '@core/session';
import type {Call} from '@domain';

import type {CallCriteria} from '../services/callCriteria';
import {loadMirroredCalls, storeCalls, type MirroredCalls} from '../services/callMirror';

export const HISTORY_PAGE_SIZE = 50;

const EMPTY_MIRROR: MirroredCalls = {calls: [], syncedAt: null};

/** Copies the ended calls that the server has confirmed to SQLite, skipping unchanged ones. */
export function useMirrorWriter({
  data,
  isFromCache,
}: Pick<QueryResult<Call[]>, 'data' | 'isFromCache'>) {
  const {cache} = useServices();
  const session = useSession();
  const storedCallsById = useRef(new Map<string, Call>());

  useEffect(() => {
    const changedCalls = (data ?? []).filter(
      call => call.endedAt !== null && !isEqual(call, storedCallsById.current.get(call.id)),
    );
    if (data && !isFromCache && changedCalls.length > 0) {
      // After a failure, such as a full disk, the next snapshot writes these calls again.
      storeCalls(cache, session, changedCalls).then(() => {
        storedCallsById.current = new Map(data.map(call => [call.id, call]));
      }, noop);
    }
  }, [cache, data, isFromCache, session]);
}

/** Returns undefined until SQLite has answered. Null criteria skip the read. */
export function useMirrorReader(
  criteria: CallCriteria | null,
  limit: number,
): MirroredCalls | undefined {
  const {cache} = useServices();
  const session = useSession();
  const [result, setResult] = useState<{queryKey: string; mirror: MirroredCalls}>();
  const queryKey = JSON.stringify([session, criteria]);

  // Cache operations run in call order, so an earlier read cannot overwrite a later one.
  const readMirror = useEffectEvent(async () => {
    if (criteria) {
      const request = loadMirroredCalls(cache, session, criteria, limit);
      setResult({queryKey, mirror: await request.catch(() => EMPTY_MIRROR)});
    }
  });

  useEffect(() => {
    void readMirror();
  }, [queryKey, limit]);

  return result?.queryKey === queryKey ? result.mirror : undefined;
}
