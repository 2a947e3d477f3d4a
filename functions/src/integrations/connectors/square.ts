import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, type Connector} from '../engine';

const customerSchema = z.object({
  id: recordId,
  given_name: optionalText,
  family_name: optionalText,
  company_name: optionalText,
  email_address: optionalText,
  phone_number: optionalText,
});
/** An empty result omits customers. */
const responseSchema = z.object({customers: z.array(customerSchema).default([])});

export const square: Connector<'square'> = {
  sources: ['github.com/square/square-nodejs-sdk'],
  linkSource: 'github.com/Tribowl-LLC/PGLeagueManagerApp',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://connect.squareup.com/v2',
    headers: {...buildBearerHeader(accessToken), 'Square-Version': '2026-12-16'},
  }),
  async findContacts(api, {e164}) {
    const query = {filter: {phone_number: {exact: e164}}};
    const {customers} = await api.postJson('/customers/search', {query}, responseSchema);
    return customers.map(customer => ({
      id: customer.id,
      firstName: customer.given_name,
      lastName: customer.family_name,
      company: customer.company_name,
      email: customer.email_address,
      phones: [customer.phone_number],
      url: `https://app.squareup.com/dashboard/customers/directory/customer/${customer.id}`,
    }));
  },
};
