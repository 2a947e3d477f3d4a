import {MINUTE_MS, SECOND_MS} from '../common';

export const MAX_KEYWORD_RULE_COUNT = 1000;
export const MAX_PHRASE_LENGTH = 80;
export const MAX_ADVICE_LENGTH = 200;

export const TRANSCRIPT_CHUNK_MS = MINUTE_MS;
/** The longest silence that a phrase can span between two segments of one speaker. */
export const MAX_PHRASE_GAP_MS = 15 * SECOND_MS;
/** The same limit when another speaker's segment, such as "mm-hm", starts between the two. */
export const MAX_INTERRUPTED_PHRASE_GAP_MS = SECOND_MS;
