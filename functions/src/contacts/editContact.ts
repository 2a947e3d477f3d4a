import {
  applyContactChanges,
  buildBlankContact,
  CommandError,
  getContactLabel,
  getRestrictions,
  type Contact,
} from '@domain';

import {loadContactsByPhone} from './contactLookup';
import {
  addContactWrites,
  readStoredContact,
  type ContactChange,
  type StoredContact,
} from './contactWrites';
import {loadPhoneConsent} from '../compliance';
import {getCollection, retryOnConflict, type CommandHandler, type WorkspaceScope} from '../server';

async function loadStoredContact(scope: WorkspaceScope, contactId: string) {
  return readStoredContact(await getCollection(scope, 'contacts').doc(contactId).get());
}

async function commitChange(scope: WorkspaceScope, change: ContactChange): Promise<void> {
  const batch = scope.firestore.batch();
  addContactWrites(scope, batch, [change]);
  await batch.commit();
}

/** Stores contact with the restrictions of its number, unless another contact has that number. */
async function saveContact(
  scope: WorkspaceScope,
  previous: StoredContact | null,
  contact: Contact,
) {
  const [contactsByPhone, consent] = await Promise.all([
    loadContactsByPhone(scope, [contact.phone]),
    loadPhoneConsent(scope, contact.phone),
  ]);
  const phoneOwner = contactsByPhone.get(contact.phone)?.contact;
  if (phoneOwner && phoneOwner.id !== contact.id) {
    throw new CommandError('contactPhoneInUse', `phone belongs to contact ${phoneOwner.id}`, {
      name: getContactLabel(phoneOwner),
    });
  }
  await commitChange(scope, {previous, next: {...contact, ...getRestrictions(consent)}});
}

export const createContact: CommandHandler<'createContact'> = (context, {contactId, fields}) =>
  retryOnConflict(async () => {
    // previous exists if the response to an earlier attempt was lost.
    const previous = await loadStoredContact(context, contactId);
    const contact =
      previous?.contact ??
      buildBlankContact({
        id: contactId,
        workspaceId: context.workspaceId,
        phone: fields.phone,
        createdAt: context.clock.now(),
      });
    await saveContact(context, previous, applyContactChanges(contact, fields));
  });

export const updateContact: CommandHandler<'updateContact'> = (context, {contactId, changes}) =>
  retryOnConflict(async () => {
    const previous = await loadStoredContact(context, contactId);
    if (!previous) {
      throw new CommandError('notFound', `Contact ${contactId} does not exist`);
    }
    await saveContact(context, previous, applyContactChanges(previous.contact, changes));
  });

export const deleteContact: CommandHandler<'deleteContact'> = (context, {contactId}) =>
  retryOnConflict(async () => {
    const previous = await loadStoredContact(context, contactId);
    if (previous) {
      await commitChange(context, {previous, next: null});
    }
  });
