import {z} from 'zod';

import {optionalText, recordId, searchEachTerm, unwrapList, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  email: optionalText,
  phone: optionalText,
});
const clientSchema = z.object({id: recordId, name: optionalText, contacts: z.array(contactSchema)});

export const invoiceNinja: Connector<'invoiceNinja'> = {
  sources: ['github.com/invoiceninja/invoiceninja.github.io'],
  linkSource: 'github.com/invoiceninja/ui',
  configureApi: ({siteUrl, accessToken}) => ({
    baseUrl: `${siteUrl}/api/v1`,
    headers: {'X-API-TOKEN': accessToken, 'X-Requested-With': 'XMLHttpRequest'},
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const clients = await searchEachTerm(substrings, filter =>
      api.getJson('/clients', {filter, status: 'active'}, unwrapList('data', clientSchema)),
    );
    return clients.flatMap(client =>
      client.contacts.map(({first_name, last_name, phone, ...contact}) => ({
        ...contact,
        firstName: first_name,
        lastName: last_name,
        company: client.name,
        phones: [phone],
        url: `${siteUrl}/#/clients/${client.id}`,
      })),
    );
  },
};
