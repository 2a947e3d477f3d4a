import {runWithTimeout} from '@core/errors';

import {SIGN_IN_TIMEOUT_MS} from '../auth.config';

/** Applies the timeout that all sign-in methods share. */
export function runAuthRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return runWithTimeout(sendRequest, SIGN_IN_TIMEOUT_MS);
}
