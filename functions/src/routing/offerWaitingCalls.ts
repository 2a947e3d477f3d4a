import {GrpcStatus} from 'firebase-admin/firestore';

import {canRingAgent, selectOwnMatches, type CallMatch, type RoutingTrigger} from '@domain';

import {findMatches} from './findMatches';
import type {CallChange} from '../calls/CallObserver';
import {attemptCallCommit, getCallRefs} from '../calls/commit/commitCallEvent';
import {SnapshotCache} from '../calls/commit/SnapshotCache';
import {syncPresence} from '../presence/updatePresence';
import {getCollection, waitForAll, type WorkspaceContext} from '../server';

/** A call changed between the query and its read. It is retried like a failed precondition. */
class StaleMatchError extends Error {
  readonly code = GrpcStatus.ABORTED;
}

/** Returns the matched agents whose stored status is out of date. */
async function listStaleAgentIds(
  context: WorkspaceContext,
  snapshots: SnapshotCache,
  matches: CallMatch[],
): Promise<string[]> {
  const agentIds: string[] = [];
  for (const {agent} of matches) {
    const heartbeat = await snapshots.loadData(getCollection(context, 'heartbeats').doc(agent.id));
    if (!canRingAgent(agent, heartbeat, context.clock.now())) {
      agentIds.push(agent.id);
    }
  }
  return agentIds;
}

/**
 * Commits the matches that triggers select, and returns the number of callers without a match.
 * Each pair commits alone, with preconditions on the call and the agent. Rejects on a conflict.
 */
export async function offerWaitingCalls(
  context: WorkspaceContext,
  triggers: RoutingTrigger[],
  onOffered: (match: CallMatch, change: CallChange) => void,
): Promise<number> {
  const {matches: allMatches, agentSnapshots, waitingCount} = await findMatches(context, triggers);
  const matches = selectOwnMatches(allMatches, triggers, context.clock.now());
  const snapshots = new SnapshotCache(context);
  snapshots.addSnapshots(agentSnapshots);
  await snapshots.preloadSnapshots(
    matches.flatMap(({entry, agent}) => [
      ...getCallRefs(context, entry.id),
      getCollection(context, 'heartbeats').doc(agent.id),
    ]),
  );

  // No pair commits in this case, or a later caller would be served before an earlier one.
  const staleAgentIds = await listStaleAgentIds(context, snapshots, matches);
  if (staleAgentIds.length > 0) {
    await waitForAll(staleAgentIds.map(userId => syncPresence(context, userId)));
    return offerWaitingCalls(context, triggers, onOffered);
  }

  const results = await Promise.allSettled(
    matches.map(async ({entry, agent}) => {
      const event = {type: 'agentMatched', userId: agent.id} as const;
      const {change} = await attemptCallCommit(context, entry.id, event, {snapshots});
      if (!change) {
        throw new StaleMatchError(`Call ${entry.id} no longer waits for agent ${agent.id}`);
      }
      onOffered({entry, agent}, change);
    }),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return waitingCount - allMatches.length;
}
