import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const customerSchema = z.object({
  id: recordId,
  first_name: optionalText,
  last_name: optionalText,
  company: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const bigCommerce: Connector<'bigCommerce'> = {
  sources: ['github.com/bigcommerce/docs'],
  linkSource: 'github.com/d-llon/bcli',
  configureApi: ({accountId, accessToken}) => ({
    baseUrl: `https://api.bigcommerce.com/stores/${accountId}/v3`,
    headers: {'X-Auth-Token': accessToken},
  }),
  async findContacts(api, {spellings}, {accountId}) {
    const query = {'phone:in': spellings.join()};
    const customers = await api.getJson('/customers', query, unwrapList('data', customerSchema));
    return customers.map(({first_name, last_name, phone, ...customer}) => ({
      ...customer,
      firstName: first_name,
      lastName: last_name,
      phones: [phone],
      url: `https://store-${accountId}.mybigcommerce.com/manage/customers/${customer.id}/edit`,
    }));
  },
};
