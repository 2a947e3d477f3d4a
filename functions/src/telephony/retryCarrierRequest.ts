import type {ServerContext} from '../server';
import {isTelephonyError} from './Telephony';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 2000;

/** Repeats a request after a transient error. Its commandId makes the repetition safe. */
export async function retryCarrierRequest<Result>(
  {clock}: ServerContext,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const isTransient = isTelephonyError(error, 'rateLimited', 'unavailable', 'unconfirmed');
      if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await clock.sleep(Math.min(error.retryAfterMs ?? RETRY_DELAY_MS, MAX_RETRY_DELAY_MS));
    }
  }
}
