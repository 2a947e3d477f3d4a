import {z} from 'zod';

import {optionalText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  email: optionalText,
  attributes: z.object({FIRSTNAME: optionalText, LASTNAME: optionalText, SMS: z.coerce.string()}),
});

export const brevo: Connector<'brevo'> = {
  sources: ['github.com/getbrevo/brevo-node'],
  linkSource: 'github.com/verygoodplugins/wp-fusion-lite',
  configureApi: ({apiKey}) => ({baseUrl: 'https://api.brevo.com/v3', headers: {'api-key': apiKey}}),
  async findContacts(api, {e164}) {
    const path = `/contacts/${encodeURIComponent(e164)}`;
    const contact = await api.findJson(
      {method: 'GET', path, query: {identifierType: 'phone_id'}},
      contactSchema,
    );
    if (!contact) {
      return [];
    }
    const {id, email, attributes} = contact;
    // SMS always includes the country code, but not always the "+".
    const phones = [attributes.SMS.replace(/^\+?/, '+')];
    const url = `https://app.brevo.com/contact/index/${id}`;
    return [
      {id, firstName: attributes.FIRSTNAME, lastName: attributes.LASTNAME, email, phones, url},
    ];
  },
};
