import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const respondIo: Connector<'respondIo'> = {
  sources: ['github.com/respond-io/typescript-sdk'],
  linkSource: 'github.com/jvb2820/Dharma_Agent',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.respond.io/v2',
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {e164}, {accountId}) {
    const contact = await api.findJson(
      {method: 'GET', path: `/contact/phone:${e164}`},
      contactSchema,
    );
    if (!contact) {
      return [];
    }
    const url = `https://app.respond.io/space/${accountId}/inbox/${contact.id}`;
    return [{...contact, phones: [contact.phone], url}];
  },
};
