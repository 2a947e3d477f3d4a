import {z} from 'zod';

import {DAY_MS, emailSchema, idSchema, type EpochMs} from '../common';
import {ROLES} from './user';
import {MAX_QUEUE_COUNT, memberSkillsSchema} from '../queues/queue';

export const INVITATION_LIFETIME_DAYS = 7;
export const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * DAY_MS;
/** Bounds the mail that a workspace can send by repeatedly inviting and revoking. */
export const DAILY_INVITATIONS_PER_SEAT = 4;

export const invitationInputSchema = memberSkillsSchema.extend({
  email: emailSchema,
  role: z.enum(ROLES),
  queueIds: z.array(idSchema).max(MAX_QUEUE_COUNT),
});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

/** The id derives from email, so a workspace has at most one invitation per address. */
export interface Invitation extends InvitationInput {
  id: string;
  workspaceId: string;
  inviterName: string;
  expiresAt: EpochMs;
}

/** What the invited account may know before it joins. */
export interface ReceivedInvitation extends Pick<
  Invitation,
  'workspaceId' | 'role' | 'inviterName'
> {
  workspaceName: string;
}

export function isInvitationPending({expiresAt}: Invitation, now: EpochMs): boolean {
  return now < expiresAt;
}

/** A pending invitation reserves a seat until it is accepted, revoked or expired. */
export function countUsedSeats(
  memberCount: number,
  invitations: Invitation[],
  now: EpochMs,
): number {
  return (
    memberCount + invitations.filter(invitation => isInvitationPending(invitation, now)).length
  );
}
