import {SECOND_MS} from '@domain';

export const SIGN_IN_TIMEOUT_MS = 15 * SECOND_MS;

export const VERIFICATION_POLL_INTERVAL_MS = 3 * SECOND_MS;
