/** An incoming leg that the server never answers ends after this time. */
export const INCOMING_RING_TIMEOUT_MS = 180_000;
export const VOICE_SESSION_TTL_MS = 30_000;
/** An app leg whose media stays lost ends after this time. */
export const MEDIA_RECOVERY_TIMEOUT_MS = 60_000;
/** An answering machine hangs up this long after it answers. */
export const MACHINE_CALL_DURATION_MS = 30_000;
export const RECORDING_URL_TTL_MS = 600_000;
export const WAVEFORM_SLICE_COUNT = 100;
/** A reordered event is delayed by up to this time. */
export const MAX_REORDER_DELAY_MS = 500;
export const INJECTED_RETRY_AFTER_MS = 1000;
export const NUMBER_ACTIVATION_MS = 10_000;
export const NUMBER_SEARCH_LIMIT = 20;
