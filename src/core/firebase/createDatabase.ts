import {mapValues} from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';

import {
  SERVER_TIMESTAMP,
  type Database,
  type DocumentFields,
  type UntypedQuery,
} from '@core/backend';

import {convertFirebaseError, throwConvertedError} from './firebaseErrors';

/** Without metadata changes, a listener is not told when it loses or regains the server. */
const LISTEN_OPTIONS = {includeMetadataChanges: true};

function buildQuery(firestore: Firestore, path: string, descriptor: UntypedQuery): Query {
  return query(
    collection(firestore, path),
    ...(descriptor.where ?? []).map(filter => where(...filter)),
    ...(descriptor.orderBy ?? []).map(order => orderBy(...order)),
    ...(descriptor.startAfter ? [startAfter(...descriptor.startAfter)] : []),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}

function decodeFields(snapshot: QueryDocumentSnapshot): DocumentFields {
  return mapValues(snapshot.data({serverTimestamps: 'estimate'}), value =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
}

function decodeDocument(snapshot: DocumentSnapshot): DocumentFields | null {
  return snapshot.exists() ? decodeFields(snapshot) : null;
}

function encodeFields(fields: DocumentFields) {
  return mapValues(fields, value => (value === SERVER_TIMESTAMP ? serverTimestamp() : value));
}

/** Decodes only the changed documents. The others keep their identity, so memoized rows skip. */
function applyChanges(previous: DocumentFields[], snapshot: QuerySnapshot): DocumentFields[] {
  const changes = snapshot.docChanges();
  const documents = changes.length > 0 ? [...previous] : previous;
  for (const change of changes) {
    if (change.type !== 'added') {
      documents.splice(change.oldIndex, 1);
    }
    if (change.type !== 'removed') {
      documents.splice(change.newIndex, 0, decodeFields(change.doc));
    }
  }
  return documents;
}

export function createDatabase(firestore: Firestore): Database {
  return {
    subscribeToDocument: (path, observer) =>
      onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
        next(snapshot) {
          const isFromCache = snapshot.metadata.fromCache;
          observer.onSnapshot({data: decodeDocument(snapshot), isFromCache});
        },
        error: error => observer.onError(convertFirebaseError(error)),
      }),

    subscribeToQuery(path, descriptor, observer) {
      let documents: DocumentFields[] = [];
      return onSnapshot(buildQuery(firestore, path, descriptor), LISTEN_OPTIONS, {
        next(snapshot) {
          documents = applyChanges(documents, snapshot);
          observer.onSnapshot({data: documents, isFromCache: snapshot.metadata.fromCache});
        },
        error: error => observer.onError(convertFirebaseError(error)),
      });
    },

    getDocument: path =>
      getDocFromServer(doc(firestore, path)).then(decodeDocument, throwConvertedError),

    getDocuments: (path, descriptor) =>
      getDocsFromServer(buildQuery(firestore, path, descriptor)).then(
        snapshot => snapshot.docs.map(decodeFields),
        throwConvertedError,
      ),

    setDocument: (path, fields) =>
      setDoc(doc(firestore, path), encodeFields(fields)).catch(throwConvertedError),

    updateDocument: (path, fields) =>
      updateDoc(doc(firestore, path), encodeFields(fields)).catch(throwConvertedError),

    deleteDocument: path => deleteDoc(doc(firestore, path)).catch(throwConvertedError),

    createDocumentId: () => doc(collection(firestore, 'workspaces')).id,
  };
}
