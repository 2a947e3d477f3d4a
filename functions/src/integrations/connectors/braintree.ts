import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const QUERY = `query ($term: String!) {
  customers(input: {phoneNumber: {contains: $term}}, first: 20) {
    edges { node { legacyId firstName lastName company email phoneNumber } }
  }
}`;

const customerSchema = z.object({
  legacyId: recordId,
  firstName: optionalText,
  lastName: optionalText,
  company: optionalText,
  email: optionalText,
  phoneNumber: optionalText,
});
const responseSchema = z
  .object({data: z.object({customers: unwrapList('edges', z.object({node: customerSchema}))})})
  .transform(({data}) => data.customers.map(({node}) => node));

export const braintree: Connector<'braintree'> = {
  sources: ['github.com/braintree/graphql-api', 'github.com/braintree/braintree_node'],
  configureApi: ({apiKey, apiSecret}) => ({
    baseUrl: 'https://payments.braintree-api.com',
    headers: {...buildBasicHeader(apiKey, apiSecret), 'Braintree-Version': '2018-09-10'},
  }),
  async findContacts(api, {substrings}) {
    const customers = await searchEachTerm(substrings, term =>
      api.postJson('/graphql', {query: QUERY, variables: {term}}, responseSchema),
    );
    return customers.map(({legacyId, phoneNumber, ...customer}) => ({
      ...customer,
      id: legacyId,
      phones: [phoneNumber],
    }));
  },
};
