import {buildOfflinePresence, CommandError, workspaceClaimsSchema} from '@domain';

import {
  getCollection,
  retryOnConflict,
  type CommandHandler,
  type WorkspaceContext,
} from '../server';

/** The precondition keeps routing from reserving the user between the check and the write. */
function setOfflineUnlessInCall(context: WorkspaceContext, userId: string): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'users').doc(userId).get();
    const member = snapshot.data();
    if (!member) {
      return;
    }
    if (member.activeCallId) {
      throw new CommandError(
        'workspaceSwitchDuringCall',
        `User ${userId} has activeCallId ${member.activeCallId}`,
      );
    }
    await snapshot.ref.update(
      {...buildOfflinePresence(context.clock.now())},
      {lastUpdateTime: snapshot.updateTime},
    );
  });
}

export const selectWorkspace: CommandHandler<'selectWorkspace'> = async (
  context,
  {workspaceId},
) => {
  const {uid} = context.idToken;
  const memberSnapshot = await getCollection({...context, workspaceId}, 'users')
    .doc(uid)
    .get();
  const member = memberSnapshot.data();
  if (!member) {
    throw new CommandError('permissionDenied', `User ${uid} is not in workspace ${workspaceId}`);
  }

  // The account's claims are shared by all devices and may be newer than this request's ID token.
  const account = await context.auth.getUser(uid);
  const previousWorkspaceId = workspaceClaimsSchema.safeParse(account.customClaims).data
    ?.workspaceId;
  if (previousWorkspaceId && previousWorkspaceId !== workspaceId) {
    await setOfflineUnlessInCall({...context, workspaceId: previousWorkspaceId}, uid);
  }

  const claims = {workspaceId, role: member.role};
  await context.auth.setCustomUserClaims(uid, claims);
  return claims;
};
