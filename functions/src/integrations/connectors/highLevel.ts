import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  companyName: optionalText,
  email: optionalText,
  phone: optionalText,
});
const responseSchema = z.object({contact: contactSchema.nullish()});

export const highLevel: Connector<'highLevel'> = {
  sources: ['github.com/GoHighLevel/highlevel-api-docs'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://services.leadconnectorhq.com',
    headers: {...buildBearerHeader(accessToken), Version: '2021-07-28'},
  }),
  async findContacts(api, {e164}, {accountId}) {
    const query = {locationId: accountId, number: e164};
    const {contact} = await api.getJson('/contacts/search/duplicate', query, responseSchema);
    if (!contact) {
      return [];
    }
    const url = `https://app.gohighlevel.com/v2/location/${accountId}/contacts/detail/${contact.id}`;
    return [{...contact, company: contact.companyName, phones: [contact.phone], url}];
  },
};
