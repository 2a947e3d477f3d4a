import {updatePhoneConsent} from '@functions/compliance';

import {buildContact} from '../../builders/contacts';
import {storeContacts} from '../../builders/storeContacts';
import {buildContactEmail, FEATURED_CONTACTS, generateContactProfiles} from '../northwind/contacts';
import type {SeedContext} from '../SeedContext';

const DO_NOT_CALL_PHONES = ['+13035550120', '+442079460330', '+491713920044'];

export async function seedContacts(context: SeedContext): Promise<void> {
  const {workspaceId, createdAt, random} = context;
  context.contacts = [...FEATURED_CONTACTS, ...generateContactProfiles(random)].map(profile =>
    buildContact({
      ...profile,
      workspaceId,
      createdAt,
      email: buildContactEmail(profile),
      doNotCall: DO_NOT_CALL_PHONES.includes(profile.phone),
    }),
  );
  await storeContacts(context, context.contacts);
  await Promise.all(
    DO_NOT_CALL_PHONES.map(phone => updatePhoneConsent(context, phone, {doNotCall: true})),
  );
}
