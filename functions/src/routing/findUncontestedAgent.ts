import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {QueueEntry, User} from '@domain';

import type {WorkspaceContext} from '../server';
import {matchAllEntries, queryWaitingEntries} from './findMatches';
import {getRouterState} from './routerState';

/**
 * Returns the agent for a caller who is about to enter a queue, if no other caller waits. Returns
 * null without reading while the instance is routing, because concurrent lookups would all return
 * the same agent.
 */
export async function findUncontestedAgent(
  context: WorkspaceContext,
  entry: QueueEntry,
): Promise<DocumentSnapshot<User> | null> {
  const state = getRouterState(context);
  if (state.activeOperationCount > 0) {
    return null;
  }
  state.activeOperationCount += 1;
  try {
    const [waitingEntries, {matches, agentSnapshots}] = await Promise.all([
      queryWaitingEntries(context).limit(1).get(),
      matchAllEntries(context, [entry]),
    ]);
    const agentId = waitingEntries.empty ? matches[0]?.agent.id : null;
    return agentSnapshots.find(({id}) => id === agentId) ?? null;
  } finally {
    state.activeOperationCount -= 1;
  }
}
