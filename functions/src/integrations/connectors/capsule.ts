import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  pluckText,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const partySchema = z.object({
  id: recordId,
  name: optionalText,
  firstName: optionalText,
  lastName: optionalText,
  organisation: z.object({name: optionalText}).nullish(),
  phoneNumbers: pluckText('number'),
  emailAddresses: pluckText('address'),
});

export const capsule: Connector<'capsule'> = {
  sources: ['developer.capsulecrm.com/v2/operations/Party'],
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.capsulecrm.com/api/v2',
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {nationalNumber}, {subdomain}) {
    const parties = await api.getJson(
      '/parties/search',
      {q: nationalNumber},
      unwrapList('parties', partySchema),
    );
    return parties.map(({organisation, phoneNumbers, emailAddresses, ...party}) => ({
      ...party,
      company: organisation?.name,
      email: emailAddresses[0],
      phones: phoneNumbers,
      url: `https://${subdomain}.capsulecrm.com/party/${party.id}`,
    }));
  },
};
