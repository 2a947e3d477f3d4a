import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, searchEachTerm, type Connector} from '../engine';

const customerSchema = z.object({
  id: recordId,
  name: optionalText,
  company: optionalText,
  phone: optionalText,
});

export const kimai: Connector<'kimai'> = {
  sources: ['github.com/kimai/kimai'],
  linkSource: 'github.com/kimai/kimai',
  configureApi: ({siteUrl, accessToken}) => ({
    baseUrl: `${siteUrl}/api`,
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const customers = await searchEachTerm(substrings, term =>
      api.getJson('/customers', {term}, z.array(customerSchema)),
    );
    return customers.map(({phone, ...customer}) => ({
      ...customer,
      phones: [phone],
      url: `${siteUrl}/en/admin/customer/${customer.id}/details`,
    }));
  },
};
