import {z} from 'zod';

import {buildBasicHeader, optionalText, recordId, searchEachTerm, type Connector} from '../engine';

const fieldsSchema = z.object({
  firstname: optionalText,
  lastname: optionalText,
  company: optionalText,
  email: optionalText,
  phone: optionalText,
  mobile: optionalText,
});
const contactSchema = z.object({id: recordId, fields: z.object({all: fieldsSchema})});
/** contacts is keyed by id, or an empty array when nothing matches. */
const responseSchema = z
  .object({contacts: z.union([z.record(z.string(), contactSchema), z.array(contactSchema)])})
  .transform(({contacts}) => Object.values(contacts));

export const mautic: Connector<'mautic'> = {
  sources: ['github.com/mautic/developer-documentation'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({siteUrl, username, password}) => ({
    baseUrl: `${siteUrl}/api`,
    headers: buildBasicHeader(username, password),
  }),
  async findContacts(api, {spellings}, {siteUrl}) {
    const contacts = await searchEachTerm(['mobile', 'phone'], column => {
      const query = {
        'where[0][col]': column,
        'where[0][expr]': 'in',
        'where[0][val]': spellings.join(),
      };
      return api.getJson('/contacts', query, responseSchema);
    });
    return contacts.map(({id, fields: {all: fields}}) => ({
      id,
      firstName: fields.firstname,
      lastName: fields.lastname,
      company: fields.company,
      email: fields.email,
      phones: [fields.mobile, fields.phone],
      url: `${siteUrl}/s/contacts/view/${id}`,
    }));
  },
};
