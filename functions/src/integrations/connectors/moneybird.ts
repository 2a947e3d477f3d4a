import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, searchEachTerm, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  firstname: optionalText,
  lastname: optionalText,
  company_name: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const moneybird: Connector<'moneybird'> = {
  sources: ['github.com/moneybird/openapi'],
  configureApi: ({accountId, accessToken}) => ({
    baseUrl: `https://moneybird.com/api/v2/${accountId}`,
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {substrings}) {
    const contacts = await searchEachTerm(substrings, query =>
      api.getJson('/contacts.json', {query}, z.array(contactSchema)),
    );
    return contacts.map(({firstname, lastname, company_name, phone, ...contact}) => ({
      ...contact,
      firstName: firstname,
      lastName: lastname,
      company: company_name,
      phones: [phone],
    }));
  },
};
