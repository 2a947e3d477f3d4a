import {z} from 'zod';

import {optionalText, pluckText, recordId, type Connector} from '../engine';

const personSchema = z.object({
  id: recordId,
  name: optionalText,
  company_name: optionalText,
  emails: pluckText('email'),
  phone_numbers: pluckText('number'),
});

export const copper: Connector<'copper'> = {
  sources: ['github.com/konfig-sdks/openapi-examples/tree/main/copper'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({email, apiKey}) => ({
    baseUrl: 'https://api.copper.com/developer_api/v1',
    headers: {
      'X-PW-AccessToken': apiKey,
      'X-PW-Application': 'developer_api',
      'X-PW-UserEmail': email,
    },
  }),
  loadAccount: api => api.getJson('/account', {}, z.object({id: recordId})),
  async findContacts(api, {nationalNumber}) {
    const people = await api.postJson(
      '/people/search',
      {phone_number: nationalNumber},
      z.array(personSchema),
    );
    return people.map(({company_name, emails, phone_numbers, ...person}) => ({
      ...person,
      company: company_name,
      email: emails[0],
      phones: phone_numbers,
      url: `https://app.copper.com/companies/${api.account.id}/app#/contact/${person.id}`,
    }));
  },
};
