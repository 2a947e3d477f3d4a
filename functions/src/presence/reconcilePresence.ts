import {HEARTBEAT_TIMEOUT_MS, isHeartbeatFresh, resolvePresence, type User} from '@domain';

import {
  getCollection,
  getCollectionGroup,
  loadDocuments,
  scheduleTimer,
  waitForAll,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {refreshPresence} from './refreshPresence';

export const HEARTBEAT_TIMER_NAME = 'checkHeartbeat';

async function reconcileUser(context: WorkspaceContext, user: User): Promise<void> {
  const heartbeat = (await getCollection(context, 'heartbeats').doc(user.id).get()).data();
  const now = context.clock.now();
  const hasFreshHeartbeat = isHeartbeatFresh(heartbeat, now);
  if (resolvePresence(user, hasFreshHeartbeat, now).status !== user.status) {
    await refreshPresence(context, user.id);
  }
  // If this heartbeat is the last one, it expires before the next run of reconcileState.
  if (heartbeat && hasFreshHeartbeat) {
    await scheduleTimer(context, {
      name: HEARTBEAT_TIMER_NAME,
      workload: 'live',
      documentId: user.id,
      runAt: Math.ceil(heartbeat.at.toMillis()) + HEARTBEAT_TIMEOUT_MS,
    });
  }
}

/** Sets users offline whose heartbeat has stopped, and restores those whose heartbeat is back. */
export async function reconcilePresence(context: ServerContext): Promise<void> {
  const users = await loadDocuments(
    getCollectionGroup(context.firestore, 'users').where('requestedStatus', '!=', 'offline'),
  );
  await waitForAll(
    users.map(user => reconcileUser({...context, workspaceId: user.workspaceId}, user)),
  );
}
