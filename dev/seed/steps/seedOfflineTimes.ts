import {getHandlings, HOUR_MS} from '@domain';

import type {SeedContext} from '../SeedContext';

/** Each member went offline at a random time, but not before they saved their last wrap-up. */
export async function seedOfflineTimes(context: SeedContext): Promise<void> {
  const {calls, fixture, now, random, users} = context;
  const handlings = calls.flatMap(getHandlings);
  await Promise.all(
    users.map(({id}) => {
      const wrapUpTimes = handlings
        .filter(({agentId}) => agentId === id)
        .flatMap(({wrapUpSavedAt}) => wrapUpSavedAt ?? []);
      const sampledTime = now - random.sampleInteger(HOUR_MS, 6 * HOUR_MS);
      const statusSince = Math.max(sampledTime, ...wrapUpTimes);
      return fixture.updateDocument('users', id, {statusSince});
    }),
  );
}
