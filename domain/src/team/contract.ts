import {z} from 'zod';

import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';
import {invitationInputSchema, type Invitation, type ReceivedInvitation} from './invitation';
import {ROLES, type User} from './user';

export const teamCommands = {
  /** Inviting an address again replaces its invitation, renews expiresAt and resends the mail. */
  inviteMember: defineCommand({
    access: 'admin',
    input: invitationInputSchema,
    output: z.object({isMailSent: z.boolean()}),
  }),
  revokeInvitation: defineCommand({access: 'admin', input: z.object({invitationId: idSchema})}),
  listInvitations: defineCommand({
    access: 'signedIn',
    input: z.object({}),
    output: z.custom<ReceivedInvitation[]>(),
  }),
  acceptInvitation: defineCommand({access: 'signedIn', input: z.object({workspaceId: idSchema})}),
  declineInvitation: defineCommand({access: 'signedIn', input: z.object({workspaceId: idSchema})}),
  setMemberRole: defineCommand({
    access: 'admin',
    input: z.object({userId: idSchema, role: z.enum(ROLES)}),
  }),
  removeMember: defineCommand({access: 'admin', input: z.object({userId: idSchema})}),
  leaveWorkspace: defineCommand({access: 'agent', input: z.object({})}),
};

export type TeamErrorCode =
  | 'alreadyMember'
  | 'invitationLimitReached'
  | 'invitationUnavailable'
  | 'lastAdmin'
  | 'leaveDuringCall'
  | 'seatLimitReached'
  | 'verifiedEmailRequired';

export interface TeamCollections {
  users: User;
  invitations: Invitation;
  /** Stored under the ISO date in UTC. */
  invitationCounts: {sentCount: number};
}
