import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from '../common';
import {CODE_RESEND_INTERVAL_MS} from './accounts.config';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

const SIGN_IN_RATE_LIMITS = {
  codesPerAddress: [
    {maxCount: 1, windowMs: CODE_RESEND_INTERVAL_MS},
    {maxCount: 5, windowMs: HOUR_MS},
    {maxCount: 10, windowMs: DAY_MS},
  ],
  // A whole office can share one IP address.
  codesPerNetwork: [{maxCount: 60, windowMs: HOUR_MS}],
  challengesPerNetwork: [{maxCount: 300, windowMs: 10 * MINUTE_MS}],
  // Sign-up is open, so these two bound the cost of messages to unverified numbers.
  phoneVerificationsPerAccount: [{maxCount: 5, windowMs: DAY_MS}],
  phoneVerificationsPerSender: [{maxCount: 500, windowMs: DAY_MS}],
} satisfies Record<string, RateLimit[]>;

export type SignInRateLimitName = keyof typeof SIGN_IN_RATE_LIMITS;

export type RateLimitResult =
  {isAllowed: true; requestTimes: EpochMs[]} | {isAllowed: false; retryAt: EpochMs};

/** requestTimes is in ascending order. An allowed request returns the list to store. */
export function applySignInRateLimit(
  name: SignInRateLimitName,
  requestTimes: EpochMs[],
  now: EpochMs,
): RateLimitResult {
  const limits = SIGN_IN_RATE_LIMITS[name];
  const retryAt = Math.max(
    ...limits.map(({maxCount, windowMs}) => (requestTimes.at(-maxCount) ?? -Infinity) + windowMs),
  );
  if (retryAt > now) {
    return {isAllowed: false, retryAt};
  }
  const storedCount = Math.max(...limits.map(({maxCount}) => maxCount));
  return {isAllowed: true, requestTimes: [...requestTimes, now].slice(-storedCount)};
}

/** One IPv6 client controls a whole /64, so only the leading groups identify it. */
export function getClientNetwork(clientIp: string | null): string {
  if (clientIp === null || clientIp.includes('.')) {
    return clientIp ?? 'unknown';
  }
  return clientIp.replace(/::.*/, '').split(':').slice(0, 4).join(':');
}
