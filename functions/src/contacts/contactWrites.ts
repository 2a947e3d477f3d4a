import {
  FieldValue,
  type DocumentSnapshot,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import {getContactTagId, type Contact} from '@domain';

import {getCollection, type WorkspaceScope} from '../server';

export interface StoredContact {
  contact: Contact;
  updateTime: Timestamp;
}

/** previous is null for a creation, and next is null for a deletion. */
export interface ContactChange {
  previous: StoredContact | null;
  next: Contact | null;
}

export function readStoredContact(snapshot: DocumentSnapshot<Contact>): StoredContact | null {
  const contact = snapshot.data();
  return contact && snapshot.updateTime ? {contact, updateTime: snapshot.updateTime} : null;
}

function addDocumentWrite(
  scope: WorkspaceScope,
  batch: WriteBatch,
  {previous, next}: ContactChange,
) {
  const contacts = getCollection(scope, 'contacts');
  if (previous && next) {
    batch.update(contacts.doc(next.id), {...next}, {lastUpdateTime: previous.updateTime});
  } else if (previous) {
    batch.delete(contacts.doc(previous.contact.id), {lastUpdateTime: previous.updateTime});
  } else if (next) {
    batch.create(contacts.doc(next.id), next);
  }
}

function addPhoneIndexWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  {previous, next}: ContactChange,
) {
  if (previous?.contact.phone === next?.phone) {
    return;
  }
  const contactPhones = getCollection(scope, 'contactPhones');
  if (previous) {
    batch.delete(contactPhones.doc(previous.contact.phone));
  }
  if (next) {
    batch.create(contactPhones.doc(next.phone), {contactId: next.id});
  }
}

export function addTagCountWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  changes: ContactChange[],
): void {
  const deltasByTag = new Map<string, number>();
  const addDelta = (tag: string, delta: number) =>
    deltasByTag.set(tag, (deltasByTag.get(tag) ?? 0) + delta);
  for (const {previous, next} of changes) {
    previous?.contact.tags.forEach(tag => addDelta(tag, -1));
    next?.tags.forEach(tag => addDelta(tag, 1));
  }
  for (const [name, delta] of deltasByTag) {
    if (delta !== 0) {
      const id = getContactTagId(name);
      const tag = {id, name, contactCount: FieldValue.increment(delta)};
      batch.set(getCollection(scope, 'contactTags').doc(id), tag, {merge: true});
    }
  }
}

/**
 * Adds the contacts, their phone index entries and the tag counts to batch. The commit conflicts if
 * a contact has changed since it was read, or if another contact has taken one of the numbers.
 */
export function addContactWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  changes: ContactChange[],
): void {
  for (const change of changes) {
    addDocumentWrite(scope, batch, change);
    addPhoneIndexWrites(scope, batch, change);
  }
  addTagCountWrites(scope, batch, changes);
}
