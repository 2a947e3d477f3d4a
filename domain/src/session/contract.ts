import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {ROLES, type Role} from '../team/user';

export const workspaceClaimsSchema = z.object({workspaceId: idSchema, role: z.enum(ROLES)});
export type WorkspaceClaims = z.infer<typeof workspaceClaimsSchema>;

export interface Membership {
  workspaceId: string;
  workspaceName: string;
  role: Role;
}

export const sessionCommands = {
  listMemberships: defineCommand({
    access: 'signedIn',
    input: z.object({}),
    output: z.custom<Membership[]>(),
  }),
  /** Sets the custom claims. The app must then refresh its ID token. */
  selectWorkspace: defineCommand({
    access: 'signedIn',
    input: z.object({workspaceId: idSchema}),
    output: workspaceClaimsSchema,
  }),
};

export type SessionErrorCode = 'workspaceSwitchDuringCall';
