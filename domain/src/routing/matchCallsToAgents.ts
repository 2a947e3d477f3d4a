import {sortBy} from 'es-toolkit';

import {sortQueueEntries, type QueueEntry} from './queueEntry';
import {isAgentIdle} from '../presence/presence';
import type {Queue} from '../queues/queue';
import type {User} from '../team/user';

export interface CallMatch {
  entry: QueueEntry;
  agent: User;
}

/** Skills are typed by admins, so they compare without case. */
export function hasSkills(user: Pick<User, 'skills'>, requiredSkills: string[]): boolean {
  return requiredSkills.every(requiredSkill =>
    user.skills.some(skill => skill.toLowerCase() === requiredSkill.toLowerCase()),
  );
}

/** The heartbeat is in another document, so the router checks it for matched agents only. */
export function isAgentEligible(agent: User, entry: QueueEntry): boolean {
  return (
    isAgentIdle(agent) &&
    agent.queueIds.includes(entry.queueId) &&
    !entry.excludedAgentIds.includes(agent.id) &&
    hasSkills(agent, entry.requiredSkills)
  );
}

function sortByIdleTime(agents: User[]): User[] {
  return sortBy(agents, ['idleSince', 'id']);
}

/** Returns the idle members who have the queue's skills, in the order in which it rings them. */
export function listIdleMembers(queue: Queue, users: User[]): User[] {
  return sortByIdleTime(
    users.filter(
      user =>
        isAgentIdle(user) &&
        user.queueIds.includes(queue.id) &&
        hasSkills(user, queue.requiredSkills),
    ),
  );
}

/** Gives each waiting entry, in serving order, the longest-idle eligible agent that remains. */
export function matchCallsToAgents(entries: QueueEntry[], agents: User[]): CallMatch[] {
  const remainingAgents = sortByIdleTime(agents);
  return sortQueueEntries(entries)
    .filter(({state}) => state === 'waiting')
    .flatMap(entry => {
      const agentIndex = remainingAgents.findIndex(agent => isAgentEligible(agent, entry));
      const [agent] = agentIndex >= 0 ? remainingAgents.splice(agentIndex, 1) : [];
      return agent ? [{entry, agent}] : [];
    });
}
