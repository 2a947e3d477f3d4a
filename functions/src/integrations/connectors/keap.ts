import {z} from 'zod';

import {
  optionalText,
  pluckText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const PHONE_FIELDS = 'PHONE1,PHONE2,PHONE3,PHONE4,PHONE5';

const contactSchema = z.object({
  id: recordId,
  given_name: optionalText,
  family_name: optionalText,
  company: z.object({company_name: optionalText}).nullish(),
  email_addresses: pluckText('email'),
  phone_numbers: pluckText('number'),
});

export const keap: Connector<'keap'> = {
  sources: ['github.com/infusionsoft/keap-sdk'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({clientId, clientSecret}) => ({
    baseUrl: 'https://api.keap.com/crm/rest/v2',
    oauth: {
      clientId,
      clientSecret,
      authorizationUrl: 'https://accounts.infusionsoft.com/app/oauth/authorize',
      tokenUrl: 'https://api.infusionsoft.com/token',
      tokenRequestStyle: 'basicHeader',
    },
  }),
  async findContacts(api, {spellings}, {subdomain}) {
    const fields = Object.keys(contactSchema.shape).join();
    const contacts = await searchEachTerm(spellings, spelling => {
      const filter = `phone_number==${spelling};phone_fields==${PHONE_FIELDS}`;
      return api.getJson('/contacts', {fields, filter}, unwrapList('contacts', contactSchema));
    });
    return contacts.map(contact => ({
      id: contact.id,
      firstName: contact.given_name,
      lastName: contact.family_name,
      company: contact.company?.company_name,
      email: contact.email_addresses[0],
      phones: contact.phone_numbers,
      url: `https://${subdomain}.infusionsoft.com/Contact/manageContact.jsp?view=edit&ID=${contact.id}`,
    }));
  },
};
