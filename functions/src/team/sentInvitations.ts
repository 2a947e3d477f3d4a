import type {WriteBatch} from 'firebase-admin/firestore';

import {
  assertBelowLimit,
  CommandError,
  countUsedSeats,
  DAILY_INVITATIONS_PER_SEAT,
  getLocalDate,
  INVITATION_LIFETIME_MS,
  listSkills,
  type Invitation,
  type InvitationInput,
  type Plan,
} from '@domain';

import {changeRoutingConfig} from '../routingConfig';
import {
  getCollection,
  loadDocuments,
  loadPlan,
  loadWorkspace,
  type CommandHandler,
  type WorkspaceContext,
} from '../server';
import {buildInvitationMail} from './buildInvitationMail';
import {deriveDocumentId} from './identity';
import {assertSeatAvailable, countMembers} from './seats';

async function assertInvitable(
  context: WorkspaceContext,
  email: string,
  plan: Plan,
): Promise<void> {
  const [existingMembers, memberCount, invitations] = await Promise.all([
    getCollection(context, 'users').where('email', '==', email).get(),
    countMembers(context),
    loadDocuments(getCollection(context, 'invitations')),
  ]);
  if (!existingMembers.empty) {
    throw new CommandError('alreadyMember', `User ${existingMembers.docs[0]?.id} has that email`);
  }
  const otherInvitations = invitations.filter(invitation => invitation.email !== email);
  assertSeatAvailable(countUsedSeats(memberCount, otherInvitations, context.clock.now()), plan);
}

async function addSentCountWrite(
  context: WorkspaceContext,
  batch: WriteBatch,
  plan: Plan,
): Promise<void> {
  const date = getLocalDate(context.clock.now(), 'utc');
  const countRef = getCollection(context, 'invitationCounts').doc(date);
  const sentCount = (await countRef.get()).data()?.sentCount ?? 0;
  const limit = plan.limits.seatCount * DAILY_INVITATIONS_PER_SEAT;
  assertBelowLimit('invitationLimitReached', sentCount, limit);
  batch.set(countRef, {sentCount: sentCount + 1});
}

/** The invitation stays valid if its mail fails, because the app lists it for the address anyway. */
export async function sendInvitation(
  context: WorkspaceContext,
  input: InvitationInput,
  inviterName: string,
): Promise<{isMailSent: boolean}> {
  const invitation: Invitation = {
    ...input,
    id: deriveDocumentId(input.email),
    workspaceId: context.workspaceId,
    skills: listSkills([input]),
    inviterName,
    expiresAt: context.clock.now() + INVITATION_LIFETIME_MS,
  };
  const [workspace, plan] = await Promise.all([loadWorkspace(context), loadPlan(context)]);
  await changeRoutingConfig(context, async batch => {
    await assertInvitable(context, input.email, plan);
    await addSentCountWrite(context, batch, plan);
    batch.set(getCollection(context, 'invitations').doc(invitation.id), invitation);
  });
  try {
    await context.mailer.sendMail(buildInvitationMail(invitation, workspace.name));
    return {isMailSent: true};
  } catch (error) {
    context.logger.warn(`Mail for invitation ${invitation.id} failed`, error);
    return {isMailSent: false};
  }
}

export const inviteMember: CommandHandler<'inviteMember'> = (context, input) =>
  sendInvitation(context, input, context.member.name);

export const revokeInvitation: CommandHandler<'revokeInvitation'> = (context, {invitationId}) =>
  changeRoutingConfig(context, async batch => {
    batch.delete(getCollection(context, 'invitations').doc(invitationId));
  });
