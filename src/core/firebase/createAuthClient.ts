import {noop} from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  updateProfile,
  type Auth,
  type AuthError,
  type User,
} from 'firebase/auth';

import type {AuthClient} from '@core/backend';
import {ClientError} from '@core/errors';
import {SECOND_MS, workspaceClaimsSchema} from '@domain';

import {throwConvertedError} from './firebaseErrors';

/** Verifying an email does not renew the ID token, from which the server reads email_verified. */
async function refreshOutdatedIdToken(user: User | null): Promise<void> {
  if (user?.emailVerified && (await user.getIdTokenResult()).claims.email_verified === false) {
    await user.getIdToken(true);
  }
}

export function createAuthClient(auth: Auth): AuthClient {
  function getCurrentUser(): User {
    if (!auth.currentUser) {
      throw new ClientError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  return {
    subscribeToAccount: listener =>
      onIdTokenChanged(auth, async () => {
        await refreshOutdatedIdToken(auth.currentUser).catch(noop);
        const user = auth.currentUser;
        listener(user && {id: user.uid, email: user.email, isEmailVerified: user.emailVerified});
      }),

    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwConvertedError);
    },

    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwConvertedError);
    },

    async createAccount({name, email, password}) {
      const {user} = await createUserWithEmailAndPassword(auth, email, password).catch(
        throwConvertedError,
      );
      await updateProfile(user, {displayName: name}).catch(throwConvertedError);
    },

    async sendVerificationEmail() {
      await sendEmailVerification(getCurrentUser()).catch(throwConvertedError);
    },

    async sendPasswordResetEmail(email) {
      await sendPasswordResetEmail(auth, email).catch((error: AuthError) => {
        if (error.code !== 'auth/user-not-found') {
          throwConvertedError(error);
        }
      });
    },

    async updatePassword(password) {
      await updatePassword(getCurrentUser(), password).catch(throwConvertedError);
    },

    async reloadAccount() {
      await reload(getCurrentUser()).catch(throwConvertedError);
    },

    async getSignInTime() {
      const {claims} = await getCurrentUser().getIdTokenResult().catch(throwConvertedError);
      return Number(claims.auth_time) * SECOND_MS;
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
