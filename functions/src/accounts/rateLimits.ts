import {
  applySignInRateLimit,
  CommandError,
  DAY_MS,
  getClientNetwork,
  HOUR_MS,
  MINUTE_MS,
  type SignInRateLimitName,
} from '@domain';

import {
  commitGuardedWrite,
  retryOnConflict,
  type PublicContext,
  type ServerContext,
} from '../server';
import {buildExpiry, getHashedRef} from './accountDocuments';

function createRateLimitError(name: SignInRateLimitName, delayMs: number): CommandError {
  return new CommandError(
    delayMs > HOUR_MS ? 'signInRateLimitedToday' : 'signInRateLimited',
    `Rate limit ${name} allows the next request in ${delayMs} ms`,
    {minutes: Math.ceil(delayMs / MINUTE_MS)},
  );
}

/** Counts one request of key, or throws if key has reached the limit. */
export function consumeRateLimit(
  {firestore, clock}: ServerContext,
  name: SignInRateLimitName,
  key: string,
): Promise<void> {
  const limitRef = getHashedRef(firestore, 'signInRateLimits', `${name}:${key}`);
  return retryOnConflict(async () => {
    const snapshot = await limitRef.get();
    const now = clock.now();
    const result = applySignInRateLimit(name, snapshot.data()?.requestTimes ?? [], now);
    if (!result.isAllowed) {
      throw createRateLimitError(name, result.retryAt - now);
    }
    const fields = {requestTimes: result.requestTimes, ...buildExpiry(clock, DAY_MS)};
    await commitGuardedWrite(snapshot, fields);
  });
}

export async function consumeCodeLimits(context: PublicContext, address: string): Promise<void> {
  await consumeRateLimit(context, 'codesPerNetwork', getClientNetwork(context.clientIp));
  await consumeRateLimit(context, 'codesPerAddress', address);
}
