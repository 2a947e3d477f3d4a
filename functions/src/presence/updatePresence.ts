import {isEqual} from 'es-toolkit';

import {
  isHeartbeatFresh,
  resolvePresence,
  type AgentPresence,
  type EpochMs,
  type User,
} from '@domain';

import {getCollection, retryOnConflict, type WorkspaceContext} from '../server';

/** Returns the user after the update, or null if they are not a member. It does not route. */
export function updatePresence(
  context: WorkspaceContext,
  userId: string,
  getPresence: (user: User, hasFreshHeartbeat: boolean, now: EpochMs) => AgentPresence,
): Promise<User | null> {
  return retryOnConflict(async () => {
    const [userSnapshot, heartbeatSnapshot] = await Promise.all([
      getCollection(context, 'users').doc(userId).get(),
      getCollection(context, 'heartbeats').doc(userId).get(),
    ]);
    const user = userSnapshot.data();
    if (!user) {
      return null;
    }
    const now = context.clock.now();
    const presence = getPresence(user, isHeartbeatFresh(heartbeatSnapshot.data(), now), now);
    const nextUser = {...user, ...presence};
    if (!isEqual(user, nextUser)) {
      await userSnapshot.ref.update({...presence}, {lastUpdateTime: userSnapshot.updateTime});
    }
    return nextUser;
  });
}

/** Derives status from requestedStatus and the heartbeat. */
export function syncPresence(context: WorkspaceContext, userId: string): Promise<User | null> {
  return updatePresence(context, userId, resolvePresence);
}
