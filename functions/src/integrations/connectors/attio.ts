import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  pluckText,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const personSchema = z.object({
  id: z.object({record_id: recordId}),
  web_url: optionalText,
  values: z.object({
    name: pluckText('full_name'),
    email_addresses: pluckText('email_address'),
    phone_numbers: z.array(
      z.object({normalized_phone_number: optionalText, original_phone_number: optionalText}),
    ),
  }),
});

export const attio: Connector<'attio'> = {
  sources: [
    'docs.attio.com/rest-api/endpoint-reference/standard-objects/people/list-person-records',
    'docs.attio.com/rest-api/attribute-types/attribute-types-phone-number',
  ],
  linkSource:
    'docs.attio.com/rest-api/endpoint-reference/standard-objects/people/list-person-records',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.attio.com/v2',
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {e164}) {
    const filter = {phone_numbers: {phone_number: {$eq: e164}}};
    const people = await api.postJson(
      '/objects/people/records/query',
      {filter},
      unwrapList('data', personSchema),
    );
    return people.map(({id, web_url, values}) => ({
      id: id.record_id,
      name: values.name[0],
      email: values.email_addresses[0],
      phones: values.phone_numbers.map(
        phone => phone.normalized_phone_number ?? phone.original_phone_number,
      ),
      url: web_url,
    }));
  },
};
