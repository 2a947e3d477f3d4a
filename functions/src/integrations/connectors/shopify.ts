import {z} from 'zod';

import {optionalText, recordId, type Connector} from '../engine';

const QUERY = `query ($phoneNumber: String!) {
  customer: customerByIdentifier(identifier: {phoneNumber: $phoneNumber}) {
    legacyResourceId firstName lastName defaultEmailAddress { emailAddress } defaultPhoneNumber { phoneNumber }
  }
}`;
const customerSchema = z.object({
  legacyResourceId: recordId,
  firstName: optionalText,
  lastName: optionalText,
  defaultEmailAddress: z.object({emailAddress: optionalText}).nullish(),
  defaultPhoneNumber: z.object({phoneNumber: optionalText}).nullish(),
});
/** A missing access scope also yields a null customer, which only errors distinguishes. */
const responseSchema = z.object({
  data: z.object({customer: customerSchema.nullable()}),
  errors: z.never().optional(),
});

export const shopify: Connector<'shopify'> = {
  sources: [
    'shopify.dev/docs/api/admin-graphql/latest/queries/customerByIdentifier',
    'github.com/Shopify/shopify-app-js',
  ],
  linkSource: 'github.com/DeskproApps/shopify',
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
    const body = {query: QUERY, variables: {phoneNumber: e164}};
    const {customer} = (await api.postJson('/graphql.json', body, responseSchema)).data;
    if (!customer) {
      return [];
    }
    return [
      {
        id: customer.legacyResourceId,
        firstName: customer.firstName,
        lastName: customer.lastName,
        email: customer.defaultEmailAddress?.emailAddress,
        phones: [customer.defaultPhoneNumber?.phoneNumber],
        url: `https://${subdomain}.myshopify.com/admin/customers/${customer.legacyResourceId}`,
      },
    ];
  },
};
