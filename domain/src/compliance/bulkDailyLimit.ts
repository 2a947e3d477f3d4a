const RESERVED_VOLUME_PERCENT = 10;

/**
 * Returns the day's usage at which campaigns and the dialer stop. The rest of dailyLimit is reserved
 * for one-to-one messages, automatic replies, manual calls and callbacks.
 */
export function getBulkDailyLimit(dailyLimit: number): number {
  return dailyLimit - Math.floor((dailyLimit * RESERVED_VOLUME_PERCENT) / 100);
}
