import {z} from 'zod';

import {buildBasicHeader, optionalText, recordId, searchEachTerm, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  properties: z.array(z.object({name: z.string(), value: optionalText})),
});

export const agileCrm: Connector<'agileCrm'> = {
  sources: ['github.com/agilecrm/rest-api'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({subdomain, email, apiKey}) => ({
    baseUrl: `https://${subdomain}.agilecrm.com/dev/api`,
    headers: buildBasicHeader(email, apiKey),
  }),
  async findContacts(api, {spellings}, {subdomain}) {
    const contacts = await searchEachTerm(spellings, async spelling => {
      const path = `/contacts/search/phonenumber/${encodeURIComponent(spelling)}`;
      const contact = await api.getJson(path, {}, contactSchema.nullable());
      return contact ? [contact] : [];
    });
    return contacts.map(({id, properties}) => {
      const getValues = (propertyName: string) =>
        properties.filter(({name}) => name === propertyName).map(({value}) => value);
      return {
        id,
        firstName: getValues('first_name')[0],
        lastName: getValues('last_name')[0],
        company: getValues('company')[0],
        email: getValues('email')[0],
        phones: getValues('phone'),
        url: `https://${subdomain}.agilecrm.com/#contact/${id}`,
      };
    });
  },
};
