import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  quoteDouble,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const akaunting: Connector<'akaunting'> = {
  sources: ['github.com/akaunting/akaunting'],
  linkSource: 'github.com/akaunting/akaunting',
  configureApi: ({siteUrl, accountId, email, password}) => ({
    baseUrl: `${siteUrl}/api`,
    headers: {...buildBasicHeader(email, password), 'X-Company': accountId},
  }),
  async findContacts(api, {substrings}, {siteUrl, accountId}) {
    const contacts = await searchEachTerm(substrings, term =>
      api.getJson(
        '/contacts',
        {search: `type:customer ${quoteDouble(term)}`},
        unwrapList('data', contactSchema),
      ),
    );
    return contacts.map(({phone, ...contact}) => ({
      ...contact,
      phones: [phone],
      url: `${siteUrl}/${accountId}/sales/customers/${contact.id}`,
    }));
  },
};
