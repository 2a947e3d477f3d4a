import {FirebaseError} from 'firebase/app';
import {z} from 'zod';

import {ClientError} from '@core/errors';
import {CommandError, type ErrorCode, type ErrorParams} from '@domain';
import type {AppErrorCode} from '@shared/i18n';

/** Keyed by the Firebase code without its "auth/" or "functions/" prefix. */
const APP_ERROR_CODES: Record<string, AppErrorCode> = {
  'deadline-exceeded': 'timeout',
  'email-already-in-use': 'emailAlreadyInUse',
  // The Functions SDK reports a network failure and an unhandled server error with the same code.
  internal: 'serverUnavailable',
  'invalid-credential': 'invalidCredentials',
  'invalid-email': 'invalidCredentials',
  'network-request-failed': 'offline',
  'not-found': 'notFound',
  'password-does-not-meet-requirements': 'weakPassword',
  'permission-denied': 'permissionDenied',
  'requires-recent-login': 'recentSignInRequired',
  'too-many-requests': 'tooManySignInAttempts',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
  'user-disabled': 'accountDisabled',
  'user-not-found': 'invalidCredentials',
  'user-token-expired': 'unauthenticated',
  'weak-password': 'weakPassword',
  'wrong-password': 'invalidCredentials',
};

const refusalSchema = z.object({
  details: z.object({code: z.custom<ErrorCode>(Boolean), params: z.custom<ErrorParams>()}),
});

export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) {
    return error;
  }
  const refusal = refusalSchema.safeParse(error).data?.details;
  if (refusal) {
    return new CommandError(refusal.code, error.message, refusal.params);
  }
  const code = APP_ERROR_CODES[error.code.replace(/^\w+\//, '')];
  return new ClientError(code ?? 'unknown', error.message);
}

export function throwConvertedError(error: unknown): never {
  throw convertFirebaseError(error);
}
