import {z} from 'zod';

import {optionalText, recordId, searchEachTerm, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  fullname: optionalText,
  email: optionalText,
  properties: z.array(z.object({name: z.string(), value: optionalText})),
});

export const engageBay: Connector<'engageBay'> = {
  sources: ['github.com/engagebay/restapi'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({apiKey}) => ({
    baseUrl: 'https://app.engagebay.com/dev/api',
    headers: {Authorization: apiKey},
  }),
  async findContacts(api, {spellings}, {subdomain}) {
    const contacts = await searchEachTerm(spellings, spelling =>
      api.getJson(
        '/search',
        {q: spelling, type: 'Subscriber', page_size: 20},
        z.array(contactSchema),
      ),
    );
    return contacts.map(({fullname, properties, ...contact}) => ({
      ...contact,
      name: fullname,
      phones: properties.filter(({name}) => name === 'phone').map(({value}) => value),
      url: `https://${subdomain}.engagebay.com/home#list/0/subscriber/${contact.id}`,
    }));
  },
};
