import type {User} from '@domain';

import {NORTHWIND_WORKSPACE_ID, TEST_LOGINS} from '../testLogins';

export type MemberProfile = Pick<User, 'id' | 'name' | 'role' | 'skills'>;

/** Members without a password. Simulated traffic signs in as these and never as a test login. */
export const SIMULATED_MEMBERS: MemberProfile[] = [
  {id: 'ben', name: 'Ben Carter', role: 'agent', skills: ['Technical']},
  {id: 'chloe', name: 'Chloé Dubois', role: 'agent', skills: ['French']},
  {id: 'diego', name: 'Diego Navarro', role: 'agent', skills: ['Spanish']},
  {id: 'emma', name: 'Emma Lindqvist', role: 'agent', skills: ['German']},
  {id: 'felix', name: 'Felix Brandt', role: 'agent', skills: ['German', 'Technical']},
  {id: 'grace', name: 'Grace Adeyemi', role: 'agent', skills: []},
  {id: 'hiro', name: 'Hiro Tanaka', role: 'agent', skills: ['Technical']},
  {id: 'isla', name: 'Isla MacLeod', role: 'agent', skills: []},
  {id: 'ravi', name: 'Ravi Menon', role: 'agent', skills: ['French']},
];

const LOGIN_SKILLS: Record<string, string[]> = {maya: ['German', 'Technical'], tom: ['Spanish']};

export const NORTHWIND_MEMBERS: MemberProfile[] = [
  ...TEST_LOGINS.filter(({workspaceIds}) => workspaceIds.includes(NORTHWIND_WORKSPACE_ID)).map(
    ({id, name, role}) => ({id, name, role, skills: LOGIN_SKILLS[id] ?? []}),
  ),
  ...SIMULATED_MEMBERS,
];
