import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const QUERY = `query ($filter: CustomerFilterParameter!) {
  customers(options: {filter: $filter, take: 20}) {
    items { id firstName lastName emailAddress phoneNumber }
  }
}`;

const customerSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  emailAddress: optionalText,
  phoneNumber: optionalText,
});
const responseSchema = z.object({data: z.object({customers: unwrapList('items', customerSchema)})});

export const vendure: Connector<'vendure'> = {
  sources: ['github.com/vendure-ecommerce/vendure'],
  linkSource: 'github.com/vendure-ecommerce/vendure',
  configureApi: ({siteUrl, apiKey}) => ({baseUrl: siteUrl, headers: {'vendure-api-key': apiKey}}),
  async findContacts(api, {substrings}, {siteUrl}) {
    const filter = {_or: substrings.map(term => ({phoneNumber: {contains: term}}))};
    const {data} = await api.postJson(
      '/admin-api',
      {query: QUERY, variables: {filter}},
      responseSchema,
    );
    return data.customers.map(({emailAddress, phoneNumber, ...customer}) => ({
      ...customer,
      email: emailAddress,
      phones: [phoneNumber],
      url: `${siteUrl}/dashboard/customers/${customer.id}`,
    }));
  },
};
