import {isEqual, pickBy} from 'es-toolkit';
import type {DocumentSnapshot, Timestamp, WriteBatch} from 'firebase-admin/firestore';

import {
  CommandError,
  getActivityChanges,
  removeSupersededCommands,
  type Call,
  type CallEvent,
  type CommandOutbox,
  type RoutingTrigger,
} from '@domain';

import {computeTransitionWithOffer, type AgentFinder} from './computeTransition';
import {
  addCallbackWrites,
  addPresenceWrites,
  addQueueEntryWrite,
  type WriteScope,
} from './derivedWrites';
import {SnapshotCache} from './SnapshotCache';
import {getCollection, retryOnConflict, waitForAll, type WorkspaceContext} from '../../server';
import type {CallChange} from '../CallObserver';

export interface StoredOutbox extends CommandOutbox {
  updateTime: Timestamp;
}

export interface CallCommit {
  call: Call;
  /** Null if the event was stale or a duplicate, in which case nothing was written. */
  change: CallChange | null;
  /** Set if the event issued commands. It begins with those that earlier events left unconfirmed. */
  outbox: StoredOutbox | null;
  routingTriggers: RoutingTrigger[];
}

export interface CommitOptions {
  /** The call to create if none is stored under callId. */
  newCall?: Call;
  /** Reads for the first attempt. */
  snapshots?: SnapshotCache;
  /** Lets the first attempt ring an agent in the commit that queues the caller. */
  findAgent?: AgentFinder;
}

/** Both are read in one request, so the call's precondition guards the outbox too. */
export function getCallRefs(context: WorkspaceContext, callId: string) {
  return [
    getCollection(context, 'calls').doc(callId),
    getCollection(context, 'commandOutboxes').doc(callId),
  ] as const;
}

function addCallWrite(batch: WriteBatch, snapshot: DocumentSnapshot<Call>, change: CallChange) {
  const {previous, next} = change;
  if (previous) {
    const changedFields = pickBy(next, (value, field) => !isEqual(value, previous[field]));
    batch.update(snapshot.ref, changedFields, {lastUpdateTime: snapshot.updateTime});
  } else {
    batch.create(snapshot.ref, next);
  }
}

/** Commits the call and everything that follows from it in one batch. Rejects on a conflict. */
export async function attemptCallCommit(
  context: WorkspaceContext,
  callId: string,
  event: CallEvent,
  {newCall, findAgent, snapshots = new SnapshotCache(context)}: CommitOptions,
): Promise<CallCommit> {
  const [callRef, outboxRef] = getCallRefs(context, callId);
  await snapshots.preloadSnapshots([callRef, outboxRef]);
  const callSnapshot = await snapshots.loadSnapshot(callRef);
  const storedCall = callSnapshot.data() ?? null;
  const baseCall = storedCall ?? newCall;
  if (!baseCall) {
    throw new CommandError('notFound', `Document ${callRef.path} does not exist`);
  }

  const now = context.clock.now();
  const transition = await computeTransitionWithOffer(
    {context, snapshots, call: baseCall},
    event,
    {now},
    findAgent,
  );
  const {call} = transition;
  if (isEqual(storedCall, call)) {
    return {call, change: null, outbox: null, routingTriggers: []};
  }

  const batch = context.firestore.batch();
  const scope: WriteScope = {context, snapshots, batch, now, routingTriggers: []};
  const change = {previous: storedCall, next: call};
  const activityChanges = getActivityChanges(baseCall, call);
  addCallWrite(batch, callSnapshot, change);
  addQueueEntryWrite(scope, baseCall, call);
  await waitForAll([
    addPresenceWrites(scope, activityChanges),
    addCallbackWrites(scope, transition),
    ...context.callObservers.map(async observer => observer.addWrites?.(context, change, batch)),
  ]);

  let outbox: CommandOutbox | null = null;
  if (transition.commands.length > 0) {
    const unconfirmedCommands = (await snapshots.loadData(outboxRef))?.commands ?? [];
    const commands = [...unconfirmedCommands, ...transition.commands];
    outbox = {commands: removeSupersededCommands(commands, call), committedAt: now};
    batch.set(outboxRef, outbox);
  }

  const lastWrite = (await batch.commit()).at(-1);
  return {
    call,
    change,
    outbox: outbox && lastWrite ? {...outbox, updateTime: lastWrite.writeTime} : null,
    routingTriggers: scope.routingTriggers,
  };
}

export function commitCallEvent(
  context: WorkspaceContext,
  callId: string,
  event: CallEvent,
  options: CommitOptions = {},
): Promise<CallCommit> {
  let attemptCount = 0;
  return retryOnConflict(() => {
    const attemptOptions = attemptCount++ === 0 ? options : {newCall: options.newCall};
    return attemptCallCommit(context, callId, event, attemptOptions);
  });
}
