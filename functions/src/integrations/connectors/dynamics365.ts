import {z} from 'zod';

import {optionalText, quoteODataString, recordId, unwrapList, type Connector} from '../engine';

const contactSchema = z.object({
  contactid: recordId,
  fullname: optionalText,
  emailaddress1: optionalText,
  telephone1: optionalText,
  mobilephone: optionalText,
});

export const dynamics365: Connector<'dynamics365'> = {
  sources: [
    'github.com/microsoft/PowerPlatform-DataverseClient-Python',
    'github.com/MicrosoftDocs/powerapps-docs',
  ],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({siteUrl, accountId, clientId, clientSecret}) => ({
    baseUrl: `${siteUrl}/api/data/v9.2`,
    oauth: {
      clientId,
      clientSecret,
      tokenUrl: `https://login.microsoftonline.com/${accountId}/oauth2/v2.0/token`,
      scope: `${siteUrl}/.default`,
    },
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const conditions = substrings
      .map(quoteODataString)
      .flatMap(term => [`contains(telephone1,${term})`, `contains(mobilephone,${term})`]);
    const query = {
      $select: Object.keys(contactSchema.shape).join(),
      $filter: conditions.join(' or '),
    };
    const contacts = await api.getJson('/contacts', query, unwrapList('value', contactSchema));
    return contacts.map(contact => ({
      id: contact.contactid,
      name: contact.fullname,
      email: contact.emailaddress1,
      phones: [contact.mobilephone, contact.telephone1],
      url: `${siteUrl}/main.aspx?etn=contact&pagetype=entityrecord&id=${contact.contactid}`,
    }));
  },
};
