import {z} from 'zod';

import {optionalText, pluckText, recordId, unwrapList, type Connector} from '../engine';

/** result is an empty array when nothing matches. */
const matchesSchema = z.object({result: z.union([unwrapList('CONTACT', z.int()), z.tuple([])])});
const contactSchema = z.object({
  ID: recordId,
  NAME: optionalText,
  LAST_NAME: optionalText,
  PHONE: pluckText('VALUE'),
  EMAIL: pluckText('VALUE'),
});

export const bitrix24: Connector<'bitrix24'> = {
  sources: ['github.com/bitrix24/b24restdocs'],
  linkSource: 'github.com/bitrix24/b24restdocs',
  configureApi: ({webhookUrl}) => ({baseUrl: webhookUrl}),
  async findContacts(api, {spellings}, {webhookUrl}) {
    const search = {entity_type: 'CONTACT', type: 'PHONE', values: spellings};
    const {result: ids} = await api.postJson('/crm.duplicate.findbycomm', search, matchesSchema);
    if (ids.length === 0) {
      return [];
    }
    const body = {filter: {'@ID': ids}, select: Object.keys(contactSchema.shape)};
    const contacts = await api.postJson(
      '/crm.contact.list',
      body,
      unwrapList('result', contactSchema),
    );
    return contacts.map(contact => ({
      id: contact.ID,
      firstName: contact.NAME,
      lastName: contact.LAST_NAME,
      email: contact.EMAIL[0],
      phones: contact.PHONE,
      url: `${new URL(webhookUrl).origin}/crm/contact/details/${contact.ID}/`,
    }));
  },
};
