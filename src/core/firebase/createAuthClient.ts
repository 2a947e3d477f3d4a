import {
  onIdTokenChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import type {AuthClient} from '@core/backend';
import {workspaceClaimsSchema} from '@domain';

import {throwConvertedError} from './firebaseErrors';

export function createAuthClient(auth: Auth): AuthClient {
  return {
    subscribeToAccount: listener =>
      onIdTokenChanged(auth, user =>
        listener(user && {id: user.uid, email: user.email, isEmailVerified: user.emailVerified}),
      ),

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwConvertedError);
    },

    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwConvertedError);
    },

    async getClaims() {
      const idToken = await auth.currentUser?.getIdTokenResult().catch(throwConvertedError);
      return workspaceClaimsSchema.safeParse(idToken?.claims).data ?? null;
    },

    async refreshIdToken() {
      await auth.currentUser?.getIdToken(true).catch(throwConvertedError);
    },

    signOut: () => signOut(auth),
  };
}
