import {chunk, compact} from 'es-toolkit';

import type {Contact} from '@domain';

import {readStoredContact, type StoredContact} from './contactWrites';
import {BULK_CHUNK_SIZE, getCollection, loadSnapshotsById, type WorkspaceScope} from '../server';

export async function loadContactsByPhone(
  scope: WorkspaceScope,
  phones: string[],
): Promise<Map<string, StoredContact>> {
  const indexEntries = await loadSnapshotsById(scope, 'contactPhones', phones);
  const contactIds = compact(indexEntries.map(entry => entry.data()?.contactId));
  const snapshots = await loadSnapshotsById(scope, 'contacts', contactIds);
  return new Map(
    compact(snapshots.map(readStoredContact)).map(stored => [stored.contact.phone, stored]),
  );
}

/** Returns the given fields of the contacts that still exist, in the order of contactIds. */
export async function loadContactFields<Field extends keyof Contact>(
  scope: WorkspaceScope,
  contactIds: string[],
  fields: readonly Field[],
): Promise<Pick<Contact, Field>[]> {
  const refs = contactIds.map(id => getCollection(scope, 'contacts').doc(id));
  const pages = await Promise.all(
    chunk(refs, BULK_CHUNK_SIZE).map(pageRefs =>
      scope.firestore.getAll(...pageRefs, {fieldMask: [...fields]}),
    ),
  );
  return pages.flat().flatMap(snapshot => (snapshot.data() as Pick<Contact, Field>) ?? []);
}
