import {sortBy} from 'es-toolkit';

import {CommandError, isInvitationPending} from '@domain';

import {addUserQueueWrites} from '../queues';
import {changeRoutingConfig} from '../routingConfig';
import {
  getCollection,
  getCollectionGroup,
  loadDocuments,
  loadDocumentsById,
  loadPlan,
  loadWorkspace,
  type AccountContext,
  type CommandHandler,
} from '../server';
import {buildMember, deriveDocumentId, getVerifiedEmail} from './identity';
import {assertSeatAvailable, countMembers} from './seats';

function getOwnInvitationRef(context: AccountContext, workspaceId: string) {
  const invitationId = deriveDocumentId(getVerifiedEmail(context));
  return getCollection({...context, workspaceId}, 'invitations').doc(invitationId);
}

export const listInvitations: CommandHandler<'listInvitations'> = async context => {
  const {firestore, clock} = context;
  const invitations = await loadDocuments(
    getCollectionGroup(firestore, 'invitations').where('email', '==', getVerifiedEmail(context)),
  );
  const receivedInvitations = await Promise.all(
    invitations
      .filter(invitation => isInvitationPending(invitation, clock.now()))
      .map(async ({workspaceId, role, inviterName}) => {
        const workspace = await loadWorkspace({firestore, workspaceId});
        return {workspaceId, workspaceName: workspace.name, role, inviterName};
      }),
  );
  return sortBy(receivedInvitations, ['workspaceName']);
};

/** Has no effect for an existing member, so a repeated request succeeds. */
export const acceptInvitation: CommandHandler<'acceptInvitation'> = async (
  context,
  {workspaceId},
) => {
  const scope = {...context, workspaceId};
  const invitationRef = getOwnInvitationRef(context, workspaceId);
  const userRef = getCollection(scope, 'users').doc(context.idToken.uid);

  await changeRoutingConfig(scope, async batch => {
    const [snapshot, memberCount] = await Promise.all([invitationRef.get(), countMembers(scope)]);
    const invitation = snapshot.data();
    // Read last, to detect a duplicate request whose commit the reads above have seen.
    if ((await userRef.get()).exists) {
      return;
    }
    if (!invitation || !isInvitationPending(invitation, context.clock.now())) {
      throw new CommandError(
        'invitationUnavailable',
        `${invitationRef.path} is missing or expired`,
      );
    }
    const [plan, queues] = await Promise.all([
      loadPlan(scope),
      loadDocumentsById(scope, 'queues', invitation.queueIds),
    ]);
    // The plan may have been downgraded since the invitation reserved its seat.
    assertSeatAvailable(memberCount, plan);

    const {role, skills} = invitation;
    const queueIds = queues.map(({id}) => id);
    batch.create(userRef, await buildMember(context, {workspaceId, role, skills, queueIds}));
    await addUserQueueWrites(scope, batch, userRef.id, queueIds);
    batch.delete(invitationRef);
  });
};

export const declineInvitation: CommandHandler<'declineInvitation'> = async (
  context,
  {workspaceId},
) => {
  await getOwnInvitationRef(context, workspaceId).delete();
};
