import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, unwrapList, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  workspace_id: z.string(),
  name: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const intercom: Connector<'intercom'> = {
  sources: ['github.com/intercom/Intercom-OpenAPI'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({region, accessToken}) => ({
    baseUrl: region === 'us' ? 'https://api.intercom.io' : `https://api.${region}.intercom.io`,
    headers: {...buildBearerHeader(accessToken), 'Intercom-Version': '2.14'},
  }),
  async findContacts(api, {spellings}) {
    const conditions = spellings.map(value => ({field: 'phone', operator: '=', value}));
    const query = {operator: 'OR', value: conditions};
    const contacts = await api.postJson(
      '/contacts/search',
      {query},
      unwrapList('data', contactSchema),
    );
    return contacts.map(({workspace_id, phone, ...contact}) => ({
      ...contact,
      phones: [phone],
      url: `https://app.intercom.com/a/apps/${workspace_id}/users/${contact.id}/all-conversations`,
    }));
  },
};
