import {MAX_FILTER_VALUE_COUNT, MINUTE_MS, SECOND_MS} from '../common';

/** With 20-character ids, contactIds then takes a fifth of Firestore's 1 MiB document limit. */
export const MAX_LEAD_LIST_SIZE = 10_000;
export const MAX_LEAD_LIST_TAG_COUNT = MAX_FILTER_VALUE_COUNT;

export const MIN_DIAL_RATIO = 1;
export const MAX_DIAL_RATIO = 3;
export const MAX_LEAD_ATTEMPT_COUNT = 10;
export const LEAD_RETRY_DELAYS_MINUTES = [15, 60, 240, 1440] as const;

/** Leaves a margin below the US limit of 3% of live answers. */
export const MAX_ABANDON_RATE = 0.025;

/** An auto-mode reservation that has produced no call by then has lost its handler. */
export const LEAD_RESERVATION_TIMEOUT_MS = 30 * SECOND_MS;
/** Every UTC offset is a multiple of it, so calling hours start and end only at its multiples. */
export const DIALER_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
