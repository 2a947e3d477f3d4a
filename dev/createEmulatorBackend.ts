import {mapValues} from 'es-toolkit';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';

import type {Backend} from '@core/backend';
import {createFirebaseBackend, createFirebaseClients} from '@core/firebase';

import {DEV_FIREBASE_OPTIONS, type DevConfig} from './devConfig';
import {pollMissingDocuments} from './pollMissingDocuments';

// The Lite client only polls. The main client already logs each lost connection.
lite.setLogLevel('silent');

/** The Lite client has no cache. */
async function readUncachedDocument(firestore: lite.Firestore, path: string) {
  const fields = (await lite.getDoc(lite.doc(firestore, path))).data();
  return fields
    ? mapValues(fields, value => (value instanceof lite.Timestamp ? value.toMillis() : value))
    : null;
}

export function createEmulatorBackend(
  {host, ports, urls}: DevConfig,
  persistence: Persistence,
): Backend {
  const clients = createFirebaseClients({options: DEV_FIREBASE_OPTIONS, persistence});
  const liteFirestore = lite.getFirestore(clients.firestore.app);
  connectAuthEmulator(clients.auth, urls.auth, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  lite.connectFirestoreEmulator(liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);

  const {database, ...backend} = createFirebaseBackend(clients);
  const subscribeToDocument = pollMissingDocuments(database.subscribeToDocument, path =>
    readUncachedDocument(liteFirestore, path),
  );
  return {...backend, database: {...database, subscribeToDocument}};
}
