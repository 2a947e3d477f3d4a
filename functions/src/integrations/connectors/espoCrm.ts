import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  name: optionalText,
  accountName: optionalText,
  emailAddress: optionalText,
  phoneNumber: optionalText,
});

export const espoCrm: Connector<'espoCrm'> = {
  sources: ['github.com/espocrm/documentation', 'github.com/espocrm/espocrm'],
  linkSource: 'github.com/espocrm/documentation',
  configureApi: ({siteUrl, apiKey}) => ({
    baseUrl: `${siteUrl}/api/v1`,
    headers: {'X-Api-Key': apiKey},
  }),
  async findContacts(api, {likePattern}, {siteUrl}) {
    const searchParams = JSON.stringify({
      select: Object.keys(contactSchema.shape),
      where: [{type: 'like', attribute: 'phoneNumber', value: likePattern}],
    });
    const contacts = await api.getJson(
      '/Contact',
      {searchParams},
      unwrapList('list', contactSchema),
    );
    return contacts.map(({accountName, emailAddress, phoneNumber, ...contact}) => ({
      ...contact,
      company: accountName,
      email: emailAddress,
      phones: [phoneNumber],
      url: `${siteUrl}/#Contact/view/${contact.id}`,
    }));
  },
};
