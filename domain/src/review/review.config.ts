import {SECOND_MS} from '../common';

export const MAX_COMMENT_LENGTH = 1000;

/** Lets the last segments arrive before a call is analyzed. A later one repeats the analysis. */
export const ANALYSIS_DELAY_MS = 3 * SECOND_MS;
/** Keeps a Transcript below Firestore's 1 MiB limit. */
export const MAX_TRANSCRIPT_BYTES = 900_000;

export const QUALITY_WEIGHTS = {
  greeting: 20,
  keywords: 30,
  talkRatio: 15,
  holds: 10,
  closing: 20,
  sentiment: 5,
} as const;
/** A lower score flags the call. */
export const MIN_PASSING_SCORE = 60;
export const MIN_GOOD_SCORE = 80;

/** How many of the agent's first and last words are searched for the greeting and the closing. */
export const GREETING_WORD_COUNT = 25;
export const CLOSING_WORD_COUNT = 25;
/** The share of the keywords part that one hit by the agent costs. */
export const VIOLATION_PENALTIES = {info: 0, warning: 0.5, critical: 1} as const;
/** The agent's share of speaking time that earns full points. They fall to 0 at shares 0 and 1. */
export const TARGET_TALK_SHARE = {min: 0.3, max: 0.7} as const;
/** The longest hold that earns full points. They fall to 0 at MAX_HOLD_SECONDS. */
export const TARGET_HOLD_SECONDS = 60;
export const MAX_HOLD_SECONDS = 180;
export const TARGET_HOLD_COUNT = 2;
/** The share of the holds part that each hold beyond TARGET_HOLD_COUNT costs. */
export const EXTRA_HOLD_PENALTY = 0.25;
/** A mean sentiment score closer to 0 is neutral. */
export const SENTIMENT_THRESHOLD = 0.15;
