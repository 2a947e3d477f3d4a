import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const customerSchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
});

export const invoiceShelf: Connector<'invoiceShelf'> = {
  sources: ['github.com/InvoiceShelf/InvoiceShelf'],
  linkSource: 'github.com/InvoiceShelf/InvoiceShelf',
  configureApi: ({siteUrl, accountId, accessToken}) => ({
    baseUrl: `${siteUrl}/api/v1`,
    headers: {...buildBearerHeader(accessToken), company: accountId},
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const customers = await searchEachTerm(substrings, phone =>
      api.getJson('/customers', {phone}, unwrapList('data', customerSchema)),
    );
    return customers.map(({phone, ...customer}) => ({
      ...customer,
      phones: [phone],
      url: `${siteUrl}/admin/customers/${customer.id}/view`,
    }));
  },
};
