import {HOUR_MS} from '@domain';

/** The conversion rate that the model assumes before it has seen a sample. */
const PRIOR_PROBABILITY = 0.1;
export const PRIOR_LOG_ODDS = Math.log(PRIOR_PROBABILITY / (1 - PRIOR_PROBABILITY));

/** L2 penalties. Each is the precision of a Gaussian prior on a log-odds weight. */
export const TEAM_PENALTY = 2;
export const AGENT_PENALTY = 6;

/** Below either count there is no model, and the app says that it is still learning. */
export const MIN_SAMPLE_COUNT = 50;
export const MIN_CONVERSION_COUNT = 5;
/** An agent with fewer samples ranks level with the best agent, so that they receive leads. */
export const MIN_AGENT_SAMPLE_COUNT = 20;

export const MIN_FEATURE_SAMPLE_COUNT = 10;
export const MAX_FEATURE_COUNT = 24;
/** Training reads the newest samples only. */
export const MAX_SAMPLE_COUNT = 5000;
export const TRAINING_INTERVAL_MS = HOUR_MS;

/** A smaller log-odds effect is not reported as a reason. */
export const MIN_REASON_EFFECT = 0.2;
