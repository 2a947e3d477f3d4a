import {compact, sortBy, uniqBy} from 'es-toolkit';

import type {QueueErrorCode} from './contract';
import type {Queue} from './queue';
import {hasSkills} from '../routing/matchCallsToAgents';
import type {User} from '../team/user';

/** Returns the members who hold the queue's required skills and addedSkill. */
export function listQualifiedMembers(
  {memberIds, requiredSkills}: Pick<Queue, 'memberIds' | 'requiredSkills'>,
  users: User[],
  addedSkill?: string | null,
): User[] {
  const skills = compact([...requiredSkills, addedSkill]);
  return users.filter(user => memberIds.includes(user.id) && hasSkills(user, skills));
}

/** Returns each skill of the users once, whatever its letter case, in alphabetical order. */
export function listSkills(users: Pick<User, 'skills'>[]): string[] {
  const entries = users.flatMap(({skills}) =>
    skills.map(skill => ({skill, key: skill.toLowerCase()})),
  );
  const uniqueEntries = uniqBy(entries, ({key}) => key);
  return sortBy(uniqueEntries, ['key']).map(({skill}) => skill);
}

/** Returns why the queue cannot be saved beside the workspace's queues, or null. */
export function getQueueProblem(
  {id, name, overflowTarget}: Pick<Queue, 'id' | 'name' | 'overflowTarget'>,
  queues: Queue[],
): QueueErrorCode | null {
  if (queues.some(queue => queue.id !== id && queue.name.toLowerCase() === name.toLowerCase())) {
    return 'queueNameTaken';
  }
  const overflowsToItself = overflowTarget.type === 'queue' && overflowTarget.id === id;
  return overflowsToItself ? 'queueOverflowsToItself' : null;
}

/** Returns why no member could ever answer the queue's callers, or null. */
export function getStaffingProblem(
  queue: Pick<Queue, 'memberIds' | 'requiredSkills'>,
  users: User[],
): 'noMembers' | 'noSkilledMember' | null {
  if (queue.memberIds.length === 0) {
    return 'noMembers';
  }
  return listQualifiedMembers(queue, users).length === 0 ? 'noSkilledMember' : null;
}
