import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const attributesSchema = z.object({
  first_name: optionalText,
  last_name: optionalText,
  account_name: optionalText,
  email1: optionalText,
  phone_work: optionalText,
  phone_mobile: optionalText,
});
const responseSchema = unwrapList('data', z.object({id: recordId, attributes: attributesSchema}));

export const suiteCrm: Connector<'suiteCrm'> = {
  sources: ['github.com/salesagility/SuiteCRM'],
  linkSource: 'github.com/salesagility/SuiteCRM',
  configureApi: ({siteUrl, clientId, clientSecret}) => ({
    baseUrl: `${siteUrl}/Api/V8`,
    oauth: {clientId, clientSecret, tokenUrl: `${siteUrl}/Api/access_token`},
  }),
  async findContacts(api, {likePattern}, {siteUrl}) {
    const query = {
      'filter[operator]': 'or',
      'filter[phone_work][like]': likePattern,
      'filter[phone_mobile][like]': likePattern,
    };
    const contacts = await api.getJson('/module/Contacts', query, responseSchema);
    return contacts.map(({id, attributes}) => ({
      id,
      firstName: attributes.first_name,
      lastName: attributes.last_name,
      company: attributes.account_name,
      email: attributes.email1,
      phones: [attributes.phone_mobile, attributes.phone_work],
      url: `${siteUrl}/index.php?module=Contacts&action=DetailView&record=${id}`,
    }));
  },
};
