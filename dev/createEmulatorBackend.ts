import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

import type {Backend} from '@core/backend';
import {createFirebaseBackend, createFirebaseClients} from '@core/firebase';

import {DEV_FIREBASE_OPTIONS, type DevConfig} from './devConfig';

export function createEmulatorBackend(
  {host, ports, urls}: DevConfig,
  persistence: Persistence,
): Backend {
  const clients = createFirebaseClients({options: DEV_FIREBASE_OPTIONS, persistence});
  connectAuthEmulator(clients.auth, urls.auth, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return createFirebaseBackend(clients);
}
