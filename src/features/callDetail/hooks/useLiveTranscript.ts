import {useMemo} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import {mergeTranscriptContents, type TranscriptContent} from '@domain';

/** Requires a supervisor. A new segment delivers only its own chunk. A null callId skips it. */
export function useLiveTranscript(callId: string | null): QueryResult<TranscriptContent> {
  const {data: chunks, ...query} = useCollection(
    'transcriptChunks',
    callId === null ? null : {where: [['callId', '==', callId]]},
  );
  return {...query, data: useMemo(() => chunks && mergeTranscriptContents(chunks), [chunks])};
}
