import {z} from 'zod';

import {optionalText, recordId, searchEachTerm, type Connector} from '../engine';
import {buildZohoOAuthConfig, getZohoOrigin, unwrapZohoList} from './zohoAccounts';

const contactSchema = z.object({
  id: recordId,
  firstName: optionalText,
  lastName: optionalText,
  email: optionalText,
  phone: optionalText,
  mobile: optionalText,
  webUrl: optionalText,
  account: z.object({accountName: optionalText}).nullish(),
});

export const zohoDesk: Connector<'zohoDesk'> = {
  sources: ['github.com/zoho/zohodesk-oas'],
  linkSource: 'github.com/zoho/zohodesk-oas',
  configureApi: values => ({
    baseUrl: `${getZohoOrigin('desk.zoho', values.region)}/api/v1`,
    oauth: buildZohoOAuthConfig(values, ['Desk.search.READ', 'Desk.contacts.READ']),
  }),
  async findContacts(api, {spellings}) {
    const contacts = await searchEachTerm(['mobile', 'phone'], fieldName =>
      api.getJson(
        '/contacts/search',
        {[fieldName]: spellings.join()},
        unwrapZohoList(contactSchema),
      ),
    );
    return contacts.map(({phone, mobile, webUrl, account, ...contact}) => ({
      ...contact,
      company: account?.accountName,
      phones: [mobile, phone],
      url: webUrl,
    }));
  },
};
