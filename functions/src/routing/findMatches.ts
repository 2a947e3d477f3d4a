import {difference, isEqual, uniq} from 'es-toolkit';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {
  isQueueFilterable,
  matchCallsToAgents,
  sortQueueEntries,
  type CallMatch,
  type QueueEntry,
  type RoutingTrigger,
  type User,
} from '@domain';

import {countDocuments, getCollection, loadDocuments, type WorkspaceScope} from '../server';

/** With at least this many waiting callers, the router checks whether idle agents are fewer. */
const BACKLOG_ENTRY_COUNT = 4;

export interface MatchResult {
  matches: CallMatch[];
  agentSnapshots: QueryDocumentSnapshot<User>[];
  waitingCount: number;
}

export function queryWaitingEntries(
  scope: WorkspaceScope,
  queueIds: string[] = [],
): Query<QueueEntry> {
  const entries = getCollection(scope, 'queueEntries')
    .where('state', '==', 'waiting')
    .orderBy('priority', 'desc')
    .orderBy('orderedAt');
  return isQueueFilterable(queueIds) ? entries.where('queueId', 'in', queueIds) : entries;
}

function queryIdleAgents(scope: WorkspaceScope, queueIds: string[] = []): Query<User> {
  const agents = getCollection(scope, 'users').where('idleSince', '>=', 0).orderBy('idleSince');
  return isQueueFilterable(queueIds)
    ? agents.where('queueIds', 'array-contains-any', queueIds)
    : agents;
}

/**
 * Pages through candidates in serving order until everything on the other side is matched.
 * listUnmatched returns the queue ids of each item that the candidates so far leave unmatched.
 */
async function loadCandidates<Candidate>(
  buildQuery: (queueIds: string[]) => Query<Candidate>,
  listUnmatched: (candidates: Candidate[]) => string[][],
) {
  const snapshots: QueryDocumentSnapshot<Candidate>[] = [];
  const candidates: Candidate[] = [];
  let unmatched = listUnmatched(candidates);
  while (unmatched.flat().length > 0) {
    // The page size doubles while candidates are ineligible.
    const pageSize = unmatched.length + snapshots.length;
    const query = buildQuery(uniq(unmatched.flat())).limit(pageSize);
    const cursor = snapshots.at(-1);
    const {docs} = await (cursor ? query.startAfter(cursor) : query).get();
    snapshots.push(...docs);
    candidates.push(...docs.map(snapshot => snapshot.data()));
    unmatched = docs.length < pageSize ? [] : listUnmatched(candidates);
  }
  return {snapshots, candidates};
}

export async function matchAllEntries(
  scope: WorkspaceScope,
  entries: QueueEntry[],
): Promise<MatchResult> {
  const {snapshots, candidates} = await loadCandidates(
    queueIds => queryIdleAgents(scope, queueIds),
    agents => {
      const matchedEntries = matchCallsToAgents(entries, agents).map(({entry}) => entry);
      return difference(entries, matchedEntries).map(({queueId}) => [queueId]);
    },
  );
  const matches = matchCallsToAgents(entries, candidates);
  return {matches, agentSnapshots: snapshots, waitingCount: entries.length};
}

async function matchAllAgents(scope: WorkspaceScope, waitingCount: number): Promise<MatchResult> {
  const {docs: agentSnapshots} = await queryIdleAgents(scope).get();
  const agents = agentSnapshots.map(snapshot => snapshot.data());
  const {candidates} = await loadCandidates(
    queueIds => queryWaitingEntries(scope, queueIds),
    entries => {
      const matchedAgents = matchCallsToAgents(entries, agents).map(({agent}) => agent);
      return difference(agents, matchedAgents).map(({queueIds}) => queueIds);
    },
  );
  return {matches: matchCallsToAgents(candidates, agents), agentSnapshots, waitingCount};
}

/** Matches a few new callers on the assumption that no one else waits. */
function matchNewEntries(scope: WorkspaceScope, triggers: RoutingTrigger[]) {
  const entries = sortQueueEntries(
    triggers.flatMap(trigger => (trigger.type === 'callerWaiting' ? trigger.entry : [])),
  );
  const isApplicable = entries.length === triggers.length && entries.length < BACKLOG_ENTRY_COUNT;
  return isApplicable ? matchAllEntries(scope, entries).then(result => ({entries, result})) : null;
}

/**
 * Reads the smaller side (waiting callers or idle agents) in full and pages through the other, so
 * that the reads grow with neither the team nor the backlog.
 */
export async function findMatches(
  scope: WorkspaceScope,
  triggers: RoutingTrigger[],
): Promise<MatchResult> {
  const [firstEntries, speculation] = await Promise.all([
    loadDocuments(queryWaitingEntries(scope).limit(BACKLOG_ENTRY_COUNT)),
    matchNewEntries(scope, triggers),
  ]);
  // Without an idle agent in the new callers' queues, the other callers do not affect the result.
  const hasNoAgents = speculation?.result.agentSnapshots.length === 0;
  if (speculation && (hasNoAgents || isEqual(speculation.entries, firstEntries))) {
    return speculation.result;
  }
  if (firstEntries.length < BACKLOG_ENTRY_COUNT) {
    return matchAllEntries(scope, firstEntries);
  }
  const [waitingCount, idleCount] = await Promise.all([
    countDocuments(queryWaitingEntries(scope)),
    countDocuments(queryIdleAgents(scope)),
  ]);
  return waitingCount <= idleCount
    ? matchAllEntries(scope, await loadDocuments(queryWaitingEntries(scope)))
    : matchAllAgents(scope, waitingCount);
}
