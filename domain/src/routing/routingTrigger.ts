import type {CallMatch} from './matchCallsToAgents';
import type {QueueEntry} from './queueEntry';
import {SECOND_MS, type EpochMs} from '../common';
import type {User} from '../team/user';

/** A pair that has been possible for this long is presumed to have lost its handler. */
const ORPHANED_MATCH_AGE_MS = 2 * SECOND_MS;

/** The change for which a handler requests routing. */
export type RoutingTrigger =
  | {type: 'callerWaiting'; entry: QueueEntry}
  | {type: 'agentReleased'; agent: Pick<User, 'id' | 'queueIds'>}
  | {type: 'unspecified'};

/** True if the match serves the trigger's own caller or agent. */
export function isTriggerMatched(trigger: RoutingTrigger, {entry, agent}: CallMatch): boolean {
  return trigger.type === 'callerWaiting'
    ? trigger.entry.id === entry.id
    : trigger.type === 'agentReleased' && trigger.agent.id === agent.id;
}

/** True if the match takes an agent or a caller that could otherwise serve the trigger. */
function isCompetingMatch(trigger: RoutingTrigger, {entry, agent}: CallMatch): boolean {
  return trigger.type === 'callerWaiting'
    ? agent.queueIds.includes(trigger.entry.queueId)
    : trigger.type === 'unspecified' || trigger.agent.queueIds.includes(entry.queueId);
}

function isMatchOrphaned({entry, agent}: CallMatch, now: EpochMs): boolean {
  return now - Math.max(entry.enqueuedAt, agent.idleSince ?? 0) >= ORPHANED_MATCH_AGE_MS;
}

/**
 * Returns the matches that a run with these triggers commits. Concurrent instances compute the same
 * matches, so each leaves the others' alone. A trigger without a match takes over the matches that
 * compete with it: if one of them failed elsewhere, no run would reconsider this trigger.
 */
export function selectOwnMatches(
  matches: CallMatch[],
  triggers: RoutingTrigger[],
  now: EpochMs,
): CallMatch[] {
  const ownMatches = new Set(
    triggers.flatMap(
      trigger =>
        matches.find(match => isTriggerMatched(trigger, match)) ??
        matches.filter(match => isCompetingMatch(trigger, match)),
    ),
  );
  return matches.filter(match => ownMatches.has(match) || isMatchOrphaned(match, now));
}
