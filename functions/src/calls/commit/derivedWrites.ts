import {groupBy, isEqual} from 'es-toolkit';
import type {WriteBatch} from 'firebase-admin/firestore';

import {
  applyActivityChange,
  applyCallbackAction,
  getQueueEntry,
  isAgentIdle,
  type ActivityChange,
  type Call,
  type CallTransition,
  type EpochMs,
  type RoutingTrigger,
} from '@domain';

import type {SnapshotCache} from './SnapshotCache';
import {getCollection, waitForAll, type WorkspaceContext} from '../../server';

export interface WriteScope {
  context: WorkspaceContext;
  snapshots: SnapshotCache;
  batch: WriteBatch;
  now: EpochMs;
  /** Collects each caller who needs an agent anew and each released agent. */
  routingTriggers: RoutingTrigger[];
}

/** The call's precondition guards its entry too. */
export function addQueueEntryWrite(
  {context, batch, routingTriggers}: WriteScope,
  previous: Call,
  next: Call,
): void {
  const entry = getQueueEntry(next);
  if (isEqual(getQueueEntry(previous), entry)) {
    return;
  }
  const entryRef = getCollection(context, 'queueEntries').doc(next.id);
  if (entry) {
    batch.set(entryRef, entry);
  } else {
    batch.delete(entryRef);
  }
  if (entry?.state === 'waiting') {
    routingTriggers.push({type: 'callerWaiting', entry});
  }
}

export function addPresenceWrites(
  {context, snapshots, batch, now, routingTriggers}: WriteScope,
  changes: ActivityChange[],
): Promise<void> {
  return waitForAll(
    changes.map(async change => {
      const userRef = getCollection(context, 'users').doc(change.userId);
      const snapshot = await snapshots.loadSnapshot(userRef);
      const user = snapshot.data();
      if (!user) {
        return;
      }
      const presence = applyActivityChange(user, change, now);
      batch.update(userRef, {...presence}, {lastUpdateTime: snapshot.updateTime});
      if (isAgentIdle(presence)) {
        routingTriggers.push({type: 'agentReleased', agent: user});
      }
    }),
  );
}

export function addCallbackWrites(
  {context, snapshots, batch, now}: WriteScope,
  {call, callbackActions}: CallTransition,
): Promise<void> {
  const actionsById = groupBy(callbackActions, ({callbackId}) => callbackId);
  return waitForAll(
    Object.entries(actionsById).map(async ([callbackId, actions]) => {
      const callbackRef = getCollection(context, 'callbacks').doc(callbackId);
      const snapshot = await snapshots.loadSnapshot(callbackRef);
      const previous = snapshot.data() ?? null;
      const next = actions.reduce(
        (callback, action) => applyCallbackAction(callback, action, call, now),
        previous,
      );
      const precondition = {lastUpdateTime: snapshot.updateTime};
      if (previous && next) {
        batch.update(callbackRef, {...next}, precondition);
      } else if (next) {
        batch.create(callbackRef, next);
      } else if (previous) {
        batch.delete(callbackRef, precondition);
      }
    }),
  );
}
