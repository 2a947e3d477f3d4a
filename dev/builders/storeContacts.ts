import {chunk} from 'es-toolkit';

import type {Contact} from '@domain';
import {addTagCountWrites} from '@functions/contacts/contactWrites';
import {getCollection, type WorkspaceScope} from '@functions/server';

const BATCH_CONTACT_COUNT = 200;

/** Stores new contacts exactly as given, with their phone index entries and tag counts. */
export async function storeContacts(scope: WorkspaceScope, contacts: Contact[]): Promise<void> {
  for (const batchContacts of chunk(contacts, BATCH_CONTACT_COUNT)) {
    const batch = scope.firestore.batch();
    for (const contact of batchContacts) {
      batch.set(getCollection(scope, 'contacts').doc(contact.id), contact);
      batch.set(getCollection(scope, 'contactPhones').doc(contact.phone), {contactId: contact.id});
    }
    addTagCountWrites(
      scope,
      batch,
      batchContacts.map(next => ({previous: null, next})),
    );
    await batch.commit();
  }
}
