import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  pluckText,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  company_name: optionalText,
  phones: pluckText('value'),
  emails: pluckText('value'),
});
const responseSchema = z.object({data: unwrapList('contacts', z.object({contact: contactSchema}))});

export const onePageCrm: Connector<'onePageCrm'> = {
  sources: ['github.com/OnePageCRM/swagger'],
  configureApi: ({username, apiKey}) => ({
    baseUrl: 'https://app.onepagecrm.com/api/v3',
    headers: buildBasicHeader(username, apiKey),
  }),
  async findContacts(api, {nationalNumber}) {
    const {data} = await api.getJson('/contacts', {phone: nationalNumber}, responseSchema);
    return data.map(({contact}) => ({
      id: contact.id,
      firstName: contact.first_name,
      lastName: contact.last_name,
      company: contact.company_name,
      email: contact.emails[0],
      phones: contact.phones,
    }));
  },
};
