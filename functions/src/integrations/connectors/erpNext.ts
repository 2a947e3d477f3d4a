import {z} from 'zod';

import {
  buildBasicHeader,
  optionalText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const contactSchema = z.object({
  name: recordId,
  first_name: optionalText,
  last_name: optionalText,
  company_name: optionalText,
  email_id: optionalText,
  phone: optionalText,
  mobile_no: optionalText,
});

export const erpNext: Connector<'erpNext'> = {
  sources: ['github.com/frappe/frappe-client', 'github.com/frappe/frappe'],
  linkSource: 'github.com/frappe/crm',
  configureApi: ({siteUrl, apiKey, apiSecret}) => ({
    baseUrl: `${siteUrl}/api`,
    headers: buildBasicHeader(apiKey, apiSecret),
  }),
  async findContacts(api, {likePattern}, {siteUrl}) {
    const fields = JSON.stringify(Object.keys(contactSchema.shape));
    const contacts = await searchEachTerm(['mobile_no', 'phone'], fieldName => {
      const filters = JSON.stringify([[fieldName, 'like', likePattern]]);
      return api.getJson('/resource/Contact', {fields, filters}, unwrapList('data', contactSchema));
    });
    return contacts.map(contact => ({
      id: contact.name,
      firstName: contact.first_name,
      lastName: contact.last_name,
      company: contact.company_name,
      email: contact.email_id,
      phones: [contact.mobile_no, contact.phone],
      url: `${siteUrl}/app/contact/${encodeURIComponent(contact.name)}`,
    }));
  },
};
