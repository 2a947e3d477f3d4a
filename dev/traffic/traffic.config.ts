import {MINUTE_MS, SECOND_MS} from '@domain';

export const MAX_RUN_DURATION_MS = 10 * MINUTE_MS;
export const MAX_CONCURRENT_CUSTOMER_COUNT = 14;
export const MEAN_ARRIVAL_INTERVAL_MS = 8 * SECOND_MS;
export const MEDIAN_ABANDON_TIMEOUT_MS = 45 * SECOND_MS;
/** Ends a call that a test login answered and left open. */
export const MAX_CALL_DURATION_MS = 4 * MINUTE_MS;
export const POLL_INTERVAL_MS = SECOND_MS;
