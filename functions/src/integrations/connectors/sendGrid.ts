import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  email: optionalText,
  phone_number_id: optionalText,
});
const responseSchema = z
  .object({result: z.record(z.string(), z.object({contact: contactSchema.optional()}))})
  .transform(({result}) => Object.values(result).flatMap(({contact}) => contact ?? []));

export const sendGrid: Connector<'sendGrid'> = {
  sources: ['github.com/twilio/sendgrid-oai'],
  configureApi: ({apiKey}) => ({
    baseUrl: 'https://api.sendgrid.com/v3',
    headers: buildBearerHeader(apiKey),
  }),
  async findContacts(api, {e164}) {
    const path = '/marketing/contacts/search/identifiers/phone_number_id';
    const contacts = await api.findJson(
      {method: 'POST', path, json: {identifiers: [e164]}},
      responseSchema,
    );
    return (contacts ?? []).map(({first_name, last_name, phone_number_id, ...contact}) => ({
      ...contact,
      firstName: first_name,
      lastName: last_name,
      phones: [phone_number_id],
    }));
  },
};
