import {buildContact} from '../../builders/contacts';
import {buildContactEmail, FEATURED_CONTACTS, generateContactProfiles} from '../northwind/contacts';
import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

export async function seedContacts(context: SeedContext): Promise<void> {
  const {workspaceId, createdAt, random} = context;
  context.contacts = [...FEATURED_CONTACTS, ...generateContactProfiles(random)].map(profile =>
    buildContact({...profile, workspaceId, createdAt, email: buildContactEmail(profile)}),
  );
  await writeDocuments(context, 'contacts', context.contacts);
}
