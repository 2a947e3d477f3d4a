import {compact} from 'es-toolkit';
import {useMemo} from 'react';

import {useDocument, type QueryResult} from '@core/data';
import type {Call} from '@domain';
import {hasErrorCode} from '@shared/i18n';

import {useMirrorReader, useMirrorWriter} from './mirrorHooks';

/** Listens to a call, and reads it from SQLite while the server is unreachable. */
export function useMirroredCall(callId: string): QueryResult<Call | null> {
  const live = useDocument('calls', callId);
  const needsMirror = live.data === undefined && hasErrorCode(live.error, 'offline');
  const mirror = useMirrorReader(needsMirror ? {callId} : null, 1);
  const calls = useMemo(() => compact([live.data]), [live.data]);
  useMirrorWriter({data: calls, isFromCache: live.isFromCache});

  if (!needsMirror) {
    return live;
  }
  return mirror
    ? {...live, data: mirror.calls[0], isFromCache: true}
    : {...live, error: null, isLoading: true};
}
