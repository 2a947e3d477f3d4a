/** Every call increments its workspace's and its queue's day, so each is split into this many. */
export const KPI_SHARD_COUNT = 4;

export const MAX_REPORT_DAY_COUNT = 366;

/** A longer range is charted by week. */
export const MAX_DAILY_SERIES_LENGTH = 62;

export const HOURS_PER_DAY = 24;
export const DAYS_PER_WEEK = 7;
