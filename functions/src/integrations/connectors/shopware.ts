import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const addressSchema = z.object({
  customerId: recordId,
  firstName: optionalText,
  lastName: optionalText,
  company: optionalText,
  phoneNumber: optionalText,
});

export const shopware: Connector<'shopware'> = {
  sources: ['github.com/shopware/admin-api-reference', 'github.com/shopware/docs'],
  linkSource: 'github.com/shopware/shopware',
  configureApi: ({siteUrl, clientId, clientSecret}) => ({
    baseUrl: `${siteUrl}/api`,
    oauth: {
      clientId,
      clientSecret,
      tokenUrl: `${siteUrl}/api/oauth/token`,
      tokenRequestStyle: 'jsonBody',
    },
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const queries = substrings.map(value => ({type: 'contains', field: 'phoneNumber', value}));
    const filter = [{type: 'multi', operator: 'or', queries}];
    const addresses = await api.postJson(
      '/search/customer-address',
      {filter},
      unwrapList('data', addressSchema),
    );
    return addresses.map(({customerId, phoneNumber, ...address}) => ({
      ...address,
      id: customerId,
      phones: [phoneNumber],
      url: `${siteUrl}/admin#/sw/customer/detail/${customerId}`,
    }));
  },
};
