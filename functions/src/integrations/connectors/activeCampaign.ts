import {z} from 'zod';

import {optionalText, recordId, searchEachTerm, unwrapList, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const activeCampaign: Connector<'activeCampaign'> = {
  sources: ['github.com/konfig-sdks/openapi-examples/tree/main/activecampaign'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({subdomain, apiKey}) => ({
    baseUrl: `https://${subdomain}.api-us1.com/api/3`,
    headers: {'Api-Token': apiKey},
  }),
  async findContacts(api, {substrings}, {subdomain}) {
    const contacts = await searchEachTerm(substrings, search =>
      api.getJson('/contacts', {search}, unwrapList('contacts', contactSchema)),
    );
    return contacts.map(({phone, ...contact}) => ({
      ...contact,
      phones: [phone],
      url: `https://${subdomain}.activehosted.com/app/contacts/${contact.id}`,
    }));
  },
};
