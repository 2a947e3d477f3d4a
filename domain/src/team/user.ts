import type {EpochMs} from '../common';
import type {AgentPresence} from '../presence/presence';

/** In ascending order of privilege. */
export const ROLES = ['agent', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** A workspace member. The id is the Firebase Auth uid. Removing a member deletes the document. */
export interface User extends AgentPresence {
  id: string;
  workspaceId: string;
  name: string;
  email: string;
  role: Role;
  skills: string[];
  /** Mirrors Queue.memberIds, in the same commit, so that routing can query a queue's idle agents. */
  queueIds: string[];
  createdAt: EpochMs;
}

export function hasRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

export function isLastAdmin(userId: string, users: User[]): boolean {
  const admins = users.filter(({role}) => role === 'admin');
  return admins.length === 1 && admins[0]?.id === userId;
}
