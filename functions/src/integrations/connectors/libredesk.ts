import {getCountries} from 'libphonenumber-js/max';
import {z} from 'zod';

import {normalizePhone} from '@domain';

import {
  buildBasicHeader,
  optionalText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  email: optionalText,
  phone_number: optionalText,
  phone_number_country_code: z.enum(getCountries()).optional().catch(undefined),
});

export const libredesk: Connector<'libredesk'> = {
  sources: ['github.com/abhinavxd/libredesk'],
  linkSource: 'github.com/abhinavxd/libredesk',
  configureApi: ({siteUrl, apiKey, apiSecret}) => ({
    baseUrl: `${siteUrl}/api/v1`,
    headers: buildBasicHeader(apiKey, apiSecret),
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const contacts = await searchEachTerm(substrings, query =>
      api.getJson('/contacts/search', {query}, unwrapList('data', contactSchema)),
    );
    return contacts.map(({phone_number, phone_number_country_code, ...contact}) => ({
      id: contact.id,
      firstName: contact.first_name,
      lastName: contact.last_name,
      email: contact.email,
      phones: [normalizePhone(phone_number ?? '', phone_number_country_code) ?? phone_number],
      url: `${siteUrl}/contacts/${contact.id}`,
    }));
  },
};
