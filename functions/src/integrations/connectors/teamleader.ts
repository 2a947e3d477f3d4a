import {z} from 'zod';

import {
  optionalText,
  pluckText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  emails: pluckText('email'),
  telephones: pluckText('number'),
  web_url: optionalText,
});

export const teamleader: Connector<'teamleader'> = {
  sources: ['github.com/teamleadercrm/api'],
  linkSource: 'github.com/teamleadercrm/api',
  configureApi: ({clientId, clientSecret}) => ({
    baseUrl: 'https://api.focus.teamleader.eu',
    oauth: {
      clientId,
      clientSecret,
      authorizationUrl: 'https://focus.teamleader.eu/oauth2/authorize',
      tokenUrl: 'https://focus.teamleader.eu/oauth2/access_token',
    },
  }),
  async findContacts(api, {substrings}) {
    const contacts = await searchEachTerm(substrings, term =>
      api.postJson('/contacts.list', {filter: {term}}, unwrapList('data', contactSchema)),
    );
    return contacts.map(contact => ({
      id: contact.id,
      firstName: contact.first_name,
      lastName: contact.last_name,
      email: contact.emails[0],
      phones: contact.telephones,
      url: contact.web_url,
    }));
  },
};
