import type {DocumentSnapshot} from 'firebase-admin/firestore';

import {
  applyCallEvent,
  canRingAgent,
  getIvrVersionId,
  getQueueEntry,
  MissingLookupError,
  type Call,
  type CallConfig,
  type CallEvent,
  type CallLookups,
  type CallTransition,
  type LookupName,
  type QueueEntry,
  type User,
} from '@domain';

import type {SnapshotCache} from './SnapshotCache';
import {countDocuments, getCollection, type WorkspaceContext} from '../../server';

export type AgentFinder = (
  context: WorkspaceContext,
  entry: QueueEntry,
) => Promise<DocumentSnapshot<User> | null>;

interface LookupScope {
  context: WorkspaceContext;
  snapshots: SnapshotCache;
  call: Call;
}

async function loadQueue({context, snapshots}: LookupScope, queueId: string) {
  return (await snapshots.loadData(getCollection(context, 'queues').doc(queueId))) ?? null;
}

async function loadIdleAgent({context, snapshots}: LookupScope, userId: string) {
  const [user, heartbeat] = await Promise.all([
    snapshots.loadData(getCollection(context, 'users').doc(userId)),
    snapshots.loadData(getCollection(context, 'heartbeats').doc(userId)),
  ]);
  return user && canRingAgent(user, heartbeat, context.clock.now()) ? user : null;
}

async function loadIvrVersion({context, snapshots}: LookupScope, versionId: string) {
  return (await snapshots.loadData(getCollection(context, 'ivrVersions').doc(versionId))) ?? null;
}

async function loadPublishedMenu(scope: LookupScope, menuId: string) {
  const menu = await scope.snapshots.loadData(getCollection(scope.context, 'ivrMenus').doc(menuId));
  const revision = menu?.publishedRevision ?? null;
  return revision === null ? null : loadIvrVersion(scope, getIvrVersionId(menuId, revision));
}

async function loadQueuePosition({context, call}: LookupScope) {
  const entry = getQueueEntry(call);
  if (!entry) {
    throw new Error(`Call ${call.id} has no queue position in phase ${call.phase.name}`);
  }
  const entriesAhead = getCollection(context, 'queueEntries')
    .where('queueId', '==', entry.queueId)
    .where('orderedAt', '<', entry.orderedAt);
  return (await countDocuments(entriesAhead)) + 1;
}

const LOOKUP_LOADERS: {
  [Name in LookupName]: (scope: LookupScope, id: string) => Promise<CallLookups[Name]>;
} = {
  queues: loadQueue,
  idleAgents: loadIdleAgent,
  publishedMenus: loadPublishedMenu,
  ivrVersions: loadIvrVersion,
  queuePositions: loadQueuePosition,
};

/** Runs the state machine, loading each value that it asks for. */
async function computeTransition(
  scope: LookupScope,
  event: CallEvent,
  config: CallConfig,
): Promise<CallTransition> {
  try {
    return applyCallEvent(scope.call, event, config);
  } catch (error) {
    if (!(error instanceof MissingLookupError)) {
      throw error;
    }
    const {lookupName, id} = error;
    const value = await LOOKUP_LOADERS[lookupName](scope, id);
    const table = new Map<string, unknown>(config[lookupName]).set(id, value);
    return computeTransition(scope, event, {...config, [lookupName]: table});
  }
}

/** If the event queues the caller and findAgent returns an agent, the transition also rings them. */
export async function computeTransitionWithOffer(
  scope: LookupScope,
  event: CallEvent,
  config: CallConfig,
  findAgent: AgentFinder | undefined,
): Promise<CallTransition> {
  const transition = await computeTransition(scope, event, config);
  const entry = getQueueEntry(scope.call) ? null : getQueueEntry(transition.call);
  const agentSnapshot = entry && (await findAgent?.(scope.context, entry));
  if (!agentSnapshot) {
    return transition;
  }
  scope.snapshots.addSnapshots([agentSnapshot]);
  const offerEvent = {type: 'agentMatched', userId: agentSnapshot.id} as const;
  const offer = await computeTransition({...scope, call: transition.call}, offerEvent, config);
  return {
    call: offer.call,
    commands: [...transition.commands, ...offer.commands],
    callbackActions: [...transition.callbackActions, ...offer.callbackActions],
  };
}
