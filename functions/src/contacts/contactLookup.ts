import {compact} from 'es-toolkit';
import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {CollectionName, WorkspaceCollections} from '@domain';

import {readStoredContact, type StoredContact} from './contactWrites';
import {getCollection, type WorkspaceScope} from '../server';

/** Returns one snapshot for each id, in the order of ids. */
export async function loadSnapshots<Name extends CollectionName>(
  scope: WorkspaceScope,
  name: Name,
  ids: string[],
) {
  const collection = getCollection(scope, name);
  const snapshots =
    ids.length > 0 ? await scope.firestore.getAll(...ids.map(id => collection.doc(id))) : [];
  return snapshots as DocumentSnapshot<WorkspaceCollections[Name]>[];
}

export async function loadContactsByPhone(
  scope: WorkspaceScope,
  phones: string[],
): Promise<Map<string, StoredContact>> {
  const indexEntries = await loadSnapshots(scope, 'contactPhones', phones);
  const contactIds = compact(indexEntries.map(entry => entry.data()?.contactId));
  const snapshots = await loadSnapshots(scope, 'contacts', contactIds);
  return new Map(
    compact(snapshots.map(readStoredContact)).map(stored => [stored.contact.phone, stored]),
  );
}
