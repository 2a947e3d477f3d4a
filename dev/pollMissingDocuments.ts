import {isEqual, noop} from 'es-toolkit';

import type {Database, DocumentFields} from '@core/backend';
import {SECOND_MS} from '@domain';

export const POLL_INTERVAL_MS = SECOND_MS;

/**
 * Under concurrent commits, the Firestore emulator can announce a read time before it has sent every
 * change up to that time. The SDK then discards a document's creation as outdated. So while a
 * listener reports its document as missing, this polls readDocument, which must bypass the SDK cache.
 */
export function pollMissingDocuments(
  subscribeToDocument: Database['subscribeToDocument'],
  readDocument: Database['getDocument'],
): Database['subscribeToDocument'] {
  return (path, observer) => {
    let isReportedMissing = false;
    let polledData: DocumentFields | null = null;

    async function pollDocument() {
      const data = await readDocument(path);
      if (isReportedMissing && !isEqual(data, polledData)) {
        polledData = data;
        observer.onSnapshot({data, isFromCache: false});
      }
    }

    // The listener itself reports a refusal or a lost connection.
    const interval = setInterval(
      () => isReportedMissing && pollDocument().catch(noop),
      POLL_INTERVAL_MS,
    );

    function stopPolling() {
      isReportedMissing = false;
      clearInterval(interval);
    }

    const unsubscribe = subscribeToDocument(path, {
      onSnapshot({data, isFromCache}) {
        isReportedMissing = data === null && !isFromCache;
        polledData = data === null ? polledData : null;
        observer.onSnapshot({data: data ?? polledData, isFromCache});
      },
      onError(error) {
        stopPolling();
        observer.onError(error);
      },
    });

    return () => {
      stopPolling();
      unsubscribe();
    };
  };
}
