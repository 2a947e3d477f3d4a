import {CommandError} from '@domain';

import {deleteNumber, releaseAtCarrier} from '../numbers';
import {changeRoutingConfig} from '../routingConfig';
import {
  getCollection,
  getWorkspaceRef,
  loadDocuments,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../server';
import {enqueueRecordingDeletions} from './recordingDeletions';
import {countMembers} from '../team/seats';

/** The app cannot open a workspace without these, so they are deleted last and in one commit. */
const SESSION_COLLECTIONS = ['users', 'settings', 'plan'];
/** Deleted first, because their workers would otherwise write to collections already deleted. */
const WORKER_COLLECTIONS = ['integrations', 'campaigns', 'dialerStatuses'] as const;

export async function assertWorkspaceDeletable(scope: WorkspaceScope): Promise<void> {
  const [memberCount, liveCalls] = await Promise.all([
    countMembers(scope),
    getCollection(scope, 'calls')
      .where('state', 'in', ['ringing', 'queued', 'active', 'hold'])
      .limit(1)
      .get(),
  ]);
  if (memberCount > 1) {
    throw new CommandError('workspaceHasMembers', `memberCount must be 1, received ${memberCount}`);
  }
  if (!liveCalls.empty) {
    throw new CommandError('workspaceHasCalls', `Call ${liveCalls.docs[0]?.id} has not ended`);
  }
}

async function releaseAllNumbers(context: WorkspaceContext): Promise<void> {
  for (const number of await loadDocuments(getCollection(context, 'numbers'))) {
    await releaseAtCarrier(context, number);
    await deleteNumber(context, number.id);
  }
}

async function deleteAllDocuments(scope: WorkspaceScope): Promise<void> {
  for (const name of WORKER_COLLECTIONS) {
    await scope.firestore.recursiveDelete(getCollection(scope, name));
  }
  const workspaceRef = getWorkspaceRef(scope);
  const finalBatch = scope.firestore.batch().delete(workspaceRef);
  for (const collection of await workspaceRef.listCollections()) {
    if (SESSION_COLLECTIONS.includes(collection.id)) {
      (await collection.listDocuments()).forEach(reference => finalBatch.delete(reference));
    } else {
      await scope.firestore.recursiveDelete(collection);
    }
  }
  await finalBatch.commit();
}

/** Requires that one member remains. After an interruption, that member can run it again. */
export async function deleteWorkspace(context: WorkspaceContext): Promise<void> {
  await changeRoutingConfig(context, async batch => {
    await assertWorkspaceDeletable(context);
    const invitationRefs = await getCollection(context, 'invitations').listDocuments();
    invitationRefs.forEach(reference => batch.delete(reference));
  });
  await releaseAllNumbers(context);
  await enqueueRecordingDeletions(context);
  await deleteAllDocuments(context);
}
