import {getCollection, type WorkspaceScope} from '../server';

/** Returns an empty array for a deleted list. */
export async function loadLeadListContactIds(
  scope: WorkspaceScope,
  leadListId: string,
): Promise<string[]> {
  const snapshot = await getCollection(scope, 'leadLists').doc(leadListId).get();
  return snapshot.data()?.contactIds ?? [];
}
