import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const PHONE_SCHEME = 'tel:';
const contactSchema = z.object({uuid: recordId, name: optionalText, urns: z.array(z.string())});

export const rapidPro: Connector<'rapidPro'> = {
  sources: ['github.com/rapidpro/rapidpro-python'],
  linkSource: 'github.com/rapidpro/casepro',
  configureApi: ({siteUrl, accessToken}) => ({
    baseUrl: `${siteUrl}/api/v2`,
    headers: {Authorization: `Token ${accessToken}`},
  }),
  async findContacts(api, {e164}, {siteUrl}) {
    const contacts = await api.getJson(
      '/contacts.json',
      {urn: PHONE_SCHEME + e164},
      unwrapList('results', contactSchema),
    );
    return contacts.map(({uuid, name, urns}) => ({
      id: uuid,
      name,
      phones: urns
        .filter(urn => urn.startsWith(PHONE_SCHEME))
        .map(urn => urn.slice(PHONE_SCHEME.length)),
      url: `${siteUrl}/contact/read/${uuid}/`,
    }));
  },
};
