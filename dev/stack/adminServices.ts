import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';

import {DEV_PROJECT_ID} from '../devConfig';
import {buildStackEnvironment, readDevConfig} from './environment';

export interface AdminServices {
  firestore: Firestore;
  auth: Auth;
}

/** Connects the Admin SDK to the emulators of the stack that DIALTIDE_BASE_PORT names. */
export const getAdminServices = once((): AdminServices => {
  Object.assign(process.env, buildStackEnvironment(readDevConfig()));
  // Without serviceAccountId, the SDK requests the account name from the cloud metadata server.
  const app = initializeApp({
    projectId: DEV_PROJECT_ID,
    serviceAccountId: `functions@${DEV_PROJECT_ID}.example`,
  });
  return {firestore: getFirestore(app), auth: getAuth(app)};
});
