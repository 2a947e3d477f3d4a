import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  pluckText,
  quoteDouble,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  phones: pluckText('phone'),
  emails: pluckText('email'),
});
const leadSchema = z.object({
  id: recordId,
  display_name: optionalText,
  contacts: z.array(contactSchema),
});

export const close: Connector<'close'> = {
  sources: ['github.com/closeio/closeio-api', 'github.com/closeio/closeio-api-scripts'],
  configureApi: ({apiKey}) => ({
    baseUrl: 'https://api.close.com/api/v1',
    headers: buildBasicHeader(apiKey, ''),
  }),
  async findContacts(api, {e164}) {
    const query = {query: `phone:${quoteDouble(e164)}`, _fields: 'id,display_name,contacts'};
    const leads = await api.getJson('/lead/', query, unwrapList('data', leadSchema));
    return leads.flatMap(lead =>
      lead.contacts.map(({emails, ...contact}) => ({
        ...contact,
        company: lead.display_name,
        email: emails[0],
        url: `https://app.close.com/lead/${lead.id}/`,
      })),
    );
  },
};
