import {MAX_FILTER_VALUE_COUNT} from '../common';

export const MIN_CAMPAIGN_LEAD_MINUTES = 5;
export const MAX_CAMPAIGN_EXPIRY_HOURS = 24;
export const MAX_CAMPAIGN_RECIPIENT_COUNT = 100_000;

/** A draft keeps a body that is too long to send, so that its author can shorten it later. */
export const MAX_DRAFT_BODY_LENGTH = 5000;

export const MAX_AUDIENCE_TAG_COUNT = MAX_FILTER_VALUE_COUNT;

/** The number of recipients from which a preview estimates segments and delivery times. */
export const AUDIENCE_SAMPLE_SIZE = 100;

/** The share of a number's rate that campaigns use. The rest is left for one-to-one messages. */
export const CAMPAIGN_RATE_SHARE = 0.8;

/** The number of messages that one commit creates or changes, at most. */
export const MAX_CAMPAIGN_BATCH_SIZE = 400;
