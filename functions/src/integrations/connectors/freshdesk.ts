import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  quoteSingle,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
  mobile: optionalText,
});

export const freshdesk: Connector<'freshdesk'> = {
  sources: ['github.com/freshworks/marketplace-sample-apps', 'github.com/freshworks/fresh-samples'],
  configureApi: ({subdomain, apiKey}) => ({
    baseUrl: `https://${subdomain}.freshdesk.com/api/v2`,
    headers: buildBasicHeader(apiKey, 'X'),
  }),
  async findContacts(api, {spellings}, {subdomain}) {
    const conditions = spellings
      .map(quoteSingle)
      .flatMap(term => [`phone:${term}`, `mobile:${term}`]);
    const query = `"${conditions.join(' OR ')}"`;
    const contacts = await api.getJson(
      '/search/contacts',
      {query},
      unwrapList('results', contactSchema),
    );
    return contacts.map(({phone, mobile, ...contact}) => ({
      ...contact,
      phones: [mobile, phone],
      url: `https://${subdomain}.freshdesk.com/a/contacts/${contact.id}`,
    }));
  },
};
