import {z} from 'zod';

import {optionalText, quoteDouble, recordId, unwrapList, type Connector} from '../engine';

const profileSchema = z.object({
  id: recordId,
  attributes: z.object({
    first_name: optionalText,
    last_name: optionalText,
    organization: optionalText,
    email: optionalText,
    phone_number: optionalText,
  }),
});

export const klaviyo: Connector<'klaviyo'> = {
  sources: ['github.com/klaviyo/openapi'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({apiKey}) => ({
    baseUrl: 'https://a.klaviyo.com/api',
    headers: {Authorization: `Klaviyo-API-Key ${apiKey}`, revision: '2026-10-15'},
  }),
  async findContacts(api, {e164}) {
    const filter = `equals(phone_number,${quoteDouble(e164)})`;
    const profiles = await api.getJson('/profiles', {filter}, unwrapList('data', profileSchema));
    return profiles.map(({id, attributes}) => ({
      id,
      firstName: attributes.first_name,
      lastName: attributes.last_name,
      company: attributes.organization,
      email: attributes.email,
      phones: [attributes.phone_number],
      url: `https://www.klaviyo.com/profile/${id}`,
    }));
  },
};
