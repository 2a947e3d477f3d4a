import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  pluckText,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const QUERY = `query ($phone: String!) {
  customers(first: 20, where: {addresses: {phoneNumber: {eq: $phone}}}) {
    edges { node { id firstName lastName email addresses { phone } } }
  }
}`;

const customerSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  email: optionalText,
  addresses: pluckText('phone'),
});
const responseSchema = z.object({
  data: z.object({customers: unwrapList('edges', z.object({node: customerSchema}))}),
});

export const saleor: Connector<'saleor'> = {
  sources: ['github.com/saleor/saleor'],
  linkSource: 'github.com/saleor/saleor-dashboard',
  configureApi: ({siteUrl, accessToken}) => ({
    baseUrl: siteUrl,
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {e164}, {siteUrl}) {
    const body = {query: QUERY, variables: {phone: e164}};
    const {data} = await api.postJson('/graphql/', body, responseSchema);
    return data.customers.map(({node: {addresses, ...customer}}) => ({
      ...customer,
      phones: addresses,
      url: `${siteUrl}/dashboard/customers/${encodeURIComponent(customer.id)}`,
    }));
  },
};
