import {buildContact} from '../../builders/contacts';
import {storeContacts} from '../../builders/storeContacts';
import {buildContactEmail, FEATURED_CONTACTS, generateContactProfiles} from '../northwind/contacts';
import type {SeedContext} from '../SeedContext';

export async function seedContacts(context: SeedContext): Promise<void> {
  const {workspaceId, createdAt, random} = context;
  context.contacts = [...FEATURED_CONTACTS, ...generateContactProfiles(random)].map(profile =>
    buildContact({...profile, workspaceId, createdAt, email: buildContactEmail(profile)}),
  );
  await storeContacts(context, context.contacts);
}
