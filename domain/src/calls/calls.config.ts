import {MINUTE_MS, SECOND_MS} from '../common';

export const RING_TIMEOUT_MS = 20 * SECOND_MS;
export const DECLINE_COOLDOWN_MS = 30 * SECOND_MS;
export const WRAP_UP_TIMEOUT_MS = 120 * SECOND_MS;
export const MAX_NOTE_LENGTH = 1000;

export const MEDIA_CONNECT_TIMEOUT_MS = 15 * SECOND_MS;
export const MEDIA_RECONNECT_TIMEOUT_MS = 30 * SECOND_MS;

export const FIRST_ANNOUNCEMENT_DELAY_MS = 5 * SECOND_MS;
export const ANNOUNCEMENT_INTERVAL_MS = 45 * SECOND_MS;
export const MAX_QUEUE_WAIT_MS = 30 * MINUTE_MS;

export const DIGIT_TIMEOUT_SECONDS = 5;
export const MAX_VOICEMAIL_SECONDS = 120;
export const DIAL_TIMEOUT_SECONDS = 30;
export const MACHINE_DETECTION_TIMEOUT_MS = 5 * SECOND_MS;
export const LEAD_CONNECT_TIMEOUT_MS = 2 * SECOND_MS;

/** Added to a timeout that the carrier enforces, before its event is presumed lost. */
export const CARRIER_EVENT_GRACE_MS = 10 * SECOND_MS;
/** An upper bound for text-to-speech, used to estimate when a prompt must have ended. */
export const MAX_SPEECH_MS_PER_CHARACTER = 120;

/** Ends a cycle of menus or overflow targets in voicemail. */
export const MAX_HOP_COUNT = 50;
/** Keeps the call document far below Firestore's 1 MiB limit. */
export const MAX_CALL_LOG_LENGTH = 500;
