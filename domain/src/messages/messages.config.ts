import {DAY_MS, MINUTE_MS, SECOND_MS} from '../common';

export const MAX_MESSAGE_LENGTH = 1600;

/** A claim that has no recorded outcome after this long becomes unconfirmed. */
export const MESSAGE_CLAIM_TIMEOUT_MS = 2 * MINUTE_MS;

export const MIN_SEND_BACKOFF_MS = SECOND_MS;
export const MAX_SEND_BACKOFF_MS = 5 * MINUTE_MS;

/** Per sender and kind in any 24 hours, so that one sender cannot exhaust the daily volume. */
export const MAX_AUTO_REPLIES_PER_DAY = 3;

/** A reply or opt-out counts towards a campaign for this long after the campaign's message. */
export const REPLY_ATTRIBUTION_WINDOW_MS = 3 * DAY_MS;
