import {createHash, randomBytes} from 'node:crypto';

import {Timestamp, type CollectionReference, type Firestore} from 'firebase-admin/firestore';

import type {EpochMs, PasskeySummary} from '@domain';

import type {Clock} from '../server';

/** What a correct code proves. */
export type CodeSubject =
  | {purpose: 'emailSignIn'; email: string}
  | {purpose: 'smsSignIn'; phone: string}
  | {purpose: 'phoneVerification'; phone: string; userId: string};

export type Challenge =
  | {purpose: 'sso'; email: string; state: string; nonce: string; codeVerifier: string}
  | {purpose: 'passkeySignIn'; challenge: string}
  | {purpose: 'passkeyRegistration'; challenge: string; userId: string};

export interface Passkey extends PasskeySummary {
  userId: string;
  credentialId: string;
  /** COSE key in base64url. */
  publicKey: string;
  counter: number;
}

/** A Timestamp, because Firestore's TTL policy ignores numbers. */
interface Expiring {
  deleteAt: Timestamp;
}

/** Top-level collections, which no client can read or write. */
interface AccountDocuments {
  signInCodes: Expiring & {subject: CodeSubject; codeHash: string; attemptCount: number};
  signInChallenges: Expiring & Challenge;
  signInRateLimits: Expiring & {requestTimes: EpochMs[]};
  passkeys: Passkey;
}

export function getAccountCollection<Name extends keyof AccountDocuments>(
  firestore: Firestore,
  name: Name,
) {
  return firestore.collection(name) as CollectionReference<AccountDocuments[Name]>;
}

/** The document id is the SHA-256 of key, so the database holds no requestId or IP address. */
export function getHashedRef<Name extends keyof AccountDocuments>(
  firestore: Firestore,
  name: Name,
  key: string,
) {
  return getAccountCollection(firestore, name).doc(createHash('sha256').update(key).digest('hex'));
}

export function createRequestId(): string {
  return randomBytes(32).toString('hex');
}

export function buildExpiry(clock: Clock, lifetimeMs: number): Expiring {
  return {deleteAt: Timestamp.fromMillis(clock.now() + lifetimeMs)};
}

/** The TTL policy deletes a document up to days after its deleteAt. */
export function isExpired(clock: Clock, {deleteAt}: Expiring): boolean {
  return deleteAt.toMillis() <= clock.now();
}
