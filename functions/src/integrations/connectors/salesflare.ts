import {z} from 'zod';

import {buildBearerHeader, optionalText, pluckText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  account: z.object({name: optionalText}).nullish(),
  phone_numbers: pluckText('number'),
});

export const salesflare: Connector<'salesflare'> = {
  sources: ['github.com/konfig-sdks/openapi-examples/tree/main/salesflare'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({apiKey}) => ({
    baseUrl: 'https://api.salesflare.com',
    headers: buildBearerHeader(apiKey),
  }),
  async findContacts(api, {e164}) {
    const contacts = await api.getJson('/contacts', {phone_number: e164}, z.array(contactSchema));
    return contacts.map(({account, phone_numbers, ...contact}) => ({
      ...contact,
      company: account?.name,
      phones: phone_numbers,
      url: `https://app.salesflare.com/#/contacts/customers/${contact.id}`,
    }));
  },
};
