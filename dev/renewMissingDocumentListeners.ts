import type {Database} from '@core/backend';
import type {Unsubscribe} from '@core/observable';

const RENEWAL_DELAY_MS = 3000;

/**
 * Under concurrent commits, the Firestore emulator announces a read time before it has sent every
 * earlier change. The SDK then ignores the creation of a document that it knew to be missing at that
 * time. A new listener receives the document, so this renews each listener while it finds none.
 */
export function renewMissingDocumentListeners(database: Database): Database {
  return {
    ...database,
    subscribeToDocument(path, observer) {
      let renewalTimeout: ReturnType<typeof setTimeout> | undefined;
      let unsubscribe: Unsubscribe | undefined;
      let wasMissing = false;

      function stopListening(): void {
        clearTimeout(renewalTimeout);
        unsubscribe?.();
      }

      function startListening(): void {
        stopListening();
        unsubscribe = database.subscribeToDocument(path, {
          onSnapshot(snapshot) {
            const isMissing = snapshot.data === null && !snapshot.isFromCache;
            const isUnchanged = isMissing && wasMissing;
            wasMissing = isMissing;
            clearTimeout(renewalTimeout);
            if (isMissing) {
              renewalTimeout = setTimeout(startListening, RENEWAL_DELAY_MS);
            }
            if (!isUnchanged) {
              observer.onSnapshot(snapshot);
            }
          },
          onError(error) {
            stopListening();
            observer.onError(error);
          },
        });
      }

      startListening();
      return stopListening;
    },
  };
}
