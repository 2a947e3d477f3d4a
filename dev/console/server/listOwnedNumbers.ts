import {sortBy} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';

import type {RouteTarget} from '@domain';
import {
  getCollection,
  getCollectionGroup,
  getWorkspaceRef,
  loadDocuments,
  type WorkspaceScope,
} from '@functions/server';

import type {OwnedNumber} from '../consoleApi';

const TARGET_COLLECTIONS = {ivr: 'ivrMenus', queue: 'queues', user: 'users'} as const;
const TARGET_LABELS = {voicemail: 'Voicemail', message: 'Message'};

async function loadTargetName(scope: WorkspaceScope, target: RouteTarget | null): Promise<string> {
  if (!target) {
    return 'Unassigned';
  }
  if (!('id' in target)) {
    return TARGET_LABELS[target.type];
  }
  const snapshot = await getCollection(scope, TARGET_COLLECTIONS[target.type]).doc(target.id).get();
  return snapshot.get('name');
}

/** Returns the active numbers of all workspaces, oldest first. */
export async function listOwnedNumbers(firestore: Firestore): Promise<OwnedNumber[]> {
  const numbers = await loadDocuments(getCollectionGroup(firestore, 'numbers'));
  const activeNumbers = numbers.filter(({state}) => state === 'active');
  return Promise.all(
    sortBy(activeNumbers, ['createdAt']).map(
      async ({e164, capabilities, workspaceId, assignedTo}) => ({
        e164,
        capabilities,
        workspaceName: (await getWorkspaceRef({firestore, workspaceId}).get()).get('name'),
        targetName: await loadTargetName({firestore, workspaceId}, assignedTo),
      }),
    ),
  );
}
