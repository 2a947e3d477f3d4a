import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';

import {CommandError, RECENT_SIGN_IN_WINDOW_MS, SECOND_MS} from '@domain';

import type {AccountContext, ServerContext} from '../server';
import {getAccountCollection} from './accountDocuments';

/** Returns null if lookup finds no account. */
export async function findAccount(lookup: Promise<UserRecord>): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
      return null;
    }
    throw error;
  }
}

export function queryPasskeys({firestore}: ServerContext, userId: string) {
  return getAccountCollection(firestore, 'passkeys').where('userId', '==', userId);
}

export async function deleteAuthAccount(context: ServerContext, userId: string): Promise<void> {
  const passkeys = await queryPasskeys(context, userId).get();
  await Promise.all(passkeys.docs.map(({ref}) => ref.delete()));
  await context.auth.deleteUser(userId);
}

/**
 * Returns the account of a caller who has proved that they own email, creating it if needed.
 * Anyone could have registered an unverified account, so it is replaced: a new uid voids its
 * password, its sessions and its unexpired ID tokens, which a revocation would leave valid.
 */
export async function claimAccountByEmail(
  context: ServerContext,
  email: string,
  displayName?: string,
): Promise<UserRecord> {
  const account = await findAccount(context.auth.getUserByEmail(email));
  if (account?.emailVerified || account?.disabled) {
    return account;
  }
  if (account) {
    await deleteAuthAccount(context, account.uid);
  }
  return context.auth.createUser({
    email,
    emailVerified: true,
    displayName: displayName ?? account?.displayName,
  });
}

export async function issueCustomToken({auth}: ServerContext, {uid, disabled}: UserRecord) {
  if (disabled) {
    throw new CommandError('accountDisabled', `Account ${uid} is disabled`);
  }
  return {customToken: await auth.createCustomToken(uid)};
}

/** Returns the caller's email, or throws unless it is verified and the caller signed in recently. */
export function requireRecentSignIn({idToken, clock}: AccountContext): string {
  const {uid, email, email_verified: isEmailVerified, auth_time: authTimeSeconds} = idToken;
  if (!email || !isEmailVerified) {
    throw new CommandError('permissionDenied', `Account ${uid} has no verified email`);
  }
  const isRecent = clock.now() - authTimeSeconds * SECOND_MS <= RECENT_SIGN_IN_WINDOW_MS;
  if (!isRecent) {
    throw new CommandError(
      'recentSignInRequired',
      `auth_time ${authTimeSeconds} is older than ${RECENT_SIGN_IN_WINDOW_MS} ms`,
    );
  }
  return email;
}
