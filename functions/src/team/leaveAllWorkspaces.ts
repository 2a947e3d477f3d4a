import {getCollectionGroup, loadDocuments, type ServerContext} from '../server';
import {assertNoActiveCall, assertRemovable, deleteMember} from './members';
import {countMembers} from './seats';
import {assertWorkspaceDeletable, deleteWorkspace} from '../workspace/deleteWorkspace';

/**
 * Removes the user from every workspace, and deletes those that have no other member. It checks
 * every membership before it changes any. Idempotent.
 */
export async function leaveAllWorkspaces(context: ServerContext, userId: string): Promise<void> {
  const members = await loadDocuments(
    getCollectionGroup(context.firestore, 'users').where('id', '==', userId),
  );
  const memberships = await Promise.all(
    members.map(async member => {
      assertNoActiveCall(member);
      const scope = {...context, workspaceId: member.workspaceId};
      const isSoleMember = (await countMembers(scope)) === 1;
      await (isSoleMember ? assertWorkspaceDeletable(scope) : assertRemovable(scope, userId));
      return {scope, isSoleMember};
    }),
  );
  for (const {scope, isSoleMember} of memberships) {
    await (isSoleMember ? deleteWorkspace(scope) : deleteMember(scope, userId));
  }
}
