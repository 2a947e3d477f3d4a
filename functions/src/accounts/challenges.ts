import {CHALLENGE_LIFETIME_MS, CommandError, getClientNetwork} from '@domain';

import {retryOnConflict, type PublicContext, type ServerContext} from '../server';
import {
  buildExpiry,
  createRequestId,
  getHashedRef,
  isExpired,
  type Challenge,
} from './accountDocuments';
import {consumeRateLimit} from './rateLimits';

/** Returns the requestId that consumeChallenge takes. */
export async function storeChallenge(
  context: PublicContext,
  challenge: Challenge,
): Promise<string> {
  await consumeRateLimit(context, 'challengesPerNetwork', getClientNetwork(context.clientIp));
  const requestId = createRequestId();
  await getHashedRef(context.firestore, 'signInChallenges', requestId).create({
    ...challenge,
    ...buildExpiry(context.clock, CHALLENGE_LIFETIME_MS),
  });
  return requestId;
}

/** Deletes and returns the challenge. Of concurrent callers, exactly one receives it. */
export function consumeChallenge<Purpose extends Challenge['purpose']>(
  {firestore, clock}: ServerContext,
  purpose: Purpose,
  requestId: string,
): Promise<Extract<Challenge, {purpose: Purpose}>> {
  return retryOnConflict(async () => {
    const snapshot = await getHashedRef(firestore, 'signInChallenges', requestId).get();
    const challenge = snapshot.data();
    if (challenge?.purpose !== purpose || isExpired(clock, challenge)) {
      throw new CommandError('signInExpired', `requestId names no open ${purpose} challenge`);
    }
    await snapshot.ref.delete({lastUpdateTime: snapshot.updateTime});
    return challenge as Challenge as Extract<Challenge, {purpose: Purpose}>;
  });
}
