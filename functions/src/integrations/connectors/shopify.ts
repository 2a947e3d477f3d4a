import {z} from 'zod';

import {
  optionalText,
  pluckText,
  quoteDouble,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const customerSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  email: optionalText,
  phone: optionalText,
  addresses: pluckText('phone'),
});

export const shopify: Connector<'shopify'> = {
  sources: ['github.com/Shopify/shopify-api-ruby', 'github.com/Shopify/shopify-app-js'],
  configureApi: ({subdomain, clientId, clientSecret}) => ({
    baseUrl: `https://${subdomain}.myshopify.com/admin/api/2026-07`,
    oauth: {
      clientId,
      clientSecret,
      tokenUrl: `https://${subdomain}.myshopify.com/admin/oauth/access_token`,
      buildTokenHeader: accessToken => ({'X-Shopify-Access-Token': accessToken}),
    },
  }),
  async findContacts(api, {e164}, {subdomain}) {
    const query = `phone:${quoteDouble(e164)}`;
    const customers = await api.getJson(
      '/customers/search.json',
      {query},
      unwrapList('customers', customerSchema),
    );
    return customers.map(({first_name, last_name, phone, addresses, ...customer}) => ({
      ...customer,
      firstName: first_name,
      lastName: last_name,
      phones: [phone, ...addresses],
      url: `https://${subdomain}.myshopify.com/admin/customers/${customer.id}`,
    }));
  },
};
