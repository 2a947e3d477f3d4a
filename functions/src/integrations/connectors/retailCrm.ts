import {z} from 'zod';

import {optionalText, pluckText, recordId, unwrapList, type Connector} from '../engine';

const customerSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  email: optionalText,
  phones: pluckText('number'),
});

export const retailCrm: Connector<'retailCrm'> = {
  sources: ['github.com/retailcrm/api-client-php'],
  configureApi: ({siteUrl, apiKey}) => ({
    baseUrl: `${siteUrl}/api/v5`,
    headers: {'X-Api-Key': apiKey},
  }),
  findContacts(api, {nationalNumber}) {
    // The name filter also matches phone numbers.
    const query = {'filter[name]': nationalNumber};
    return api.getJson('/customers', query, unwrapList('customers', customerSchema));
  },
};
