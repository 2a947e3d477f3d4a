import {createHash} from 'node:crypto';

import {buildOfflinePresence, CommandError, MAX_NAME_LENGTH, type User} from '@domain';

import type {AccountContext} from '../server';

const DERIVED_ID_LENGTH = 24;

/** Returns a document id that depends only on key. */
export function deriveDocumentId(key: string): string {
  return createHash('sha256').update(key).digest('hex').slice(0, DERIVED_ID_LENGTH);
}

/** Returns the caller's address in lower case. Throws unless the ID token marks it verified. */
export function getVerifiedEmail({idToken}: AccountContext): string {
  if (!idToken.email || !idToken.email_verified) {
    throw new CommandError('verifiedEmailRequired', `User ${idToken.uid} has no verified email`);
  }
  return idToken.email.toLowerCase();
}

/** Builds the member document with which the caller joins a workspace. */
export async function buildMember(
  context: AccountContext,
  fields: Pick<User, 'workspaceId' | 'role' | 'skills' | 'queueIds'>,
): Promise<User> {
  const email = getVerifiedEmail(context);
  const {uid, displayName} = await context.auth.getUser(context.idToken.uid);
  const name = (displayName?.trim() || email.replace(/@.*/, '')).slice(0, MAX_NAME_LENGTH);
  const createdAt = context.clock.now();
  return {...fields, id: uid, name, email, createdAt, ...buildOfflinePresence(createdAt)};
}
