import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone_number: optionalText,
});

export const chatwoot: Connector<'chatwoot'> = {
  sources: ['github.com/chatwoot/chatwoot'],
  linkSource: 'github.com/chatwoot/chatwoot',
  configureApi: ({siteUrl, accountId, accessToken}) => ({
    baseUrl: `${siteUrl}/api/v1/accounts/${accountId}`,
    headers: {api_access_token: accessToken},
  }),
  async findContacts(api, {e164}, {siteUrl, accountId}) {
    const contacts = await api.getJson(
      '/contacts/search',
      {q: e164},
      unwrapList('payload', contactSchema),
    );
    return contacts.map(({phone_number, ...contact}) => ({
      ...contact,
      phones: [phone_number],
      url: `${siteUrl}/app/accounts/${accountId}/contacts/${contact.id}`,
    }));
  },
};
