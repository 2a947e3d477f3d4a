import {MINUTE_MS, SECOND_MS} from '../common';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const ONE_TIME_CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;

/** The lifetime of a one-time code, an SSO request and a passkey challenge. */
export const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS;

/** Changing a sign-in method or deleting the account requires a sign-in within this window. */
export const RECENT_SIGN_IN_WINDOW_MS = 5 * MINUTE_MS;

export const MAX_PASSKEY_COUNT = 10;
