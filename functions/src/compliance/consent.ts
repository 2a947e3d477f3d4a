import {pick} from 'es-toolkit';
import type {WriteBatch} from 'firebase-admin/firestore';

import type {PhoneConsent} from '@domain';

import {getCollection, type WorkspaceScope} from '../server';

export async function loadPhoneConsent(
  scope: WorkspaceScope,
  phone: string,
): Promise<PhoneConsent> {
  return (await getCollection(scope, 'phoneConsents').doc(phone).get()).data() ?? {};
}

/** Merges change into the number's consent and into the mirror on its contact. */
export async function addPhoneConsentWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  phone: string,
  change: PhoneConsent,
): Promise<void> {
  batch.set(getCollection(scope, 'phoneConsents').doc(phone), change, {merge: true});

  const contactChange = pick(change, ['optOutSms', 'doNotCall']);
  if (Object.keys(contactChange).length > 0) {
    const contacts = await getCollection(scope, 'contacts').where('phone', '==', phone).get();
    contacts.forEach(({ref}) => batch.update(ref, contactChange));
  }
}

export async function updatePhoneConsent(
  scope: WorkspaceScope,
  phone: string,
  change: PhoneConsent,
): Promise<void> {
  const batch = scope.firestore.batch();
  await addPhoneConsentWrites(scope, batch, phone, change);
  await batch.commit();
}
