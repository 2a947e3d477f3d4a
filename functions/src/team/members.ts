import {CommandError, hasRole, isLastAdmin, type User} from '@domain';

import {dispatchCallEvent} from '../calls';
import {releaseMember} from '../presence';
import {addUserQueueWrites} from '../queues';
import {assertTargetUnused, changeRoutingConfig} from '../routingConfig';
import {
  getCollection,
  loadDocument,
  loadDocuments,
  loadWorkspace,
  type CommandHandler,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../server';

async function assertNotLastAdmin(scope: WorkspaceScope, userId: string): Promise<void> {
  const admins = await loadDocuments(
    getCollection(scope, 'users').where('role', '==', 'admin').limit(2),
  );
  if (isLastAdmin(userId, admins)) {
    const {id, name} = await loadWorkspace(scope);
    const message = `User ${userId} is the last admin of workspace ${id}`;
    throw new CommandError('lastAdmin', message, {workspaceName: name});
  }
}

export async function assertRemovable(scope: WorkspaceScope, userId: string): Promise<void> {
  await assertNotLastAdmin(scope, userId);
  await assertTargetUnused(scope, {type: 'user', id: userId});
}

export function assertNoActiveCall({id, activeCallId}: User): void {
  if (activeCallId) {
    throw new CommandError('leaveDuringCall', `User ${id} has activeCallId ${activeCallId}`);
  }
}

/** Idempotent. The member's calls, messages and KPIs stay. */
export function deleteMember(context: WorkspaceContext, userId: string): Promise<void> {
  return changeRoutingConfig(context, async batch => {
    await assertRemovable(context, userId);
    await addUserQueueWrites(context, batch, userId, []);
    await releaseMember(context, userId);
    batch.delete(getCollection(context, 'users').doc(userId));
    batch.delete(getCollection(context, 'heartbeats').doc(userId));
  });
}

export const removeMember: CommandHandler<'removeMember'> = (context, {userId}) =>
  deleteMember(context, userId);

export const leaveWorkspace: CommandHandler<'leaveWorkspace'> = async context => {
  assertNoActiveCall(context.member);
  await deleteMember(context, context.member.id);
};

/** The member's app renews its own claims. Until then, the lower of the two roles applies. */
export const setMemberRole: CommandHandler<'setMemberRole'> = async (context, {userId, role}) => {
  const userRef = getCollection(context, 'users').doc(userId);
  await changeRoutingConfig(context, async batch => {
    await loadDocument(userRef);
    if (role !== 'admin') {
      await assertNotLastAdmin(context, userId);
    }
    batch.update(userRef, {role});
  });

  const member = (await userRef.get()).data();
  if (member?.activeCallId && member.activity === 'monitoring' && !hasRole(role, 'supervisor')) {
    await dispatchCallEvent(context, member.activeCallId, {type: 'memberRemoved', userId});
  }
};
