import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  quoteDouble,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const customerSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const stripe: Connector<'stripe'> = {
  sources: ['github.com/stripe/stripe-node', 'docs.stripe.com/search'],
  linkSource: 'github.com/zulip/zulip',
  configureApi: ({apiKey}) => ({
    baseUrl: 'https://api.stripe.com/v1',
    headers: buildBearerHeader(apiKey),
  }),
  async findContacts(api, {spellings}) {
    const query = spellings.map(spelling => `phone:${quoteDouble(spelling)}`).join(' OR ');
    const customers = await api.getJson(
      '/customers/search',
      {query},
      unwrapList('data', customerSchema),
    );
    return customers.map(({phone, ...customer}) => ({
      ...customer,
      phones: [phone],
      url: `https://dashboard.stripe.com/customers/${customer.id}`,
    }));
  },
};
