import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const customerSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  company: optionalText,
  email: optionalText,
  phone: optionalText,
});
const responseSchema = unwrapList('list', z.object({customer: customerSchema}));

export const chargebee: Connector<'chargebee'> = {
  sources: ['github.com/chargebee/chargebee-node'],
  linkSource: 'github.com/makehaven/makerspace_member_success',
  configureApi: ({subdomain, apiKey}) => ({
    baseUrl: `https://${subdomain}.chargebee.com/api/v2`,
    headers: buildBasicHeader(apiKey, ''),
  }),
  async findContacts(api, {spellings}, {subdomain}) {
    const entries = await searchEachTerm(spellings, spelling =>
      api.getJson('/customers', {'phone[is]': spelling}, responseSchema),
    );
    return entries.map(({customer: {first_name, last_name, phone, ...customer}}) => ({
      ...customer,
      firstName: first_name,
      lastName: last_name,
      phones: [phone],
      url: `https://${subdomain}.chargebee.com/d/customers/${encodeURIComponent(customer.id)}`,
    }));
  },
};
