import {z} from 'zod';

import {optionalText, recordId, unwrapList, type Connector} from '../engine';

const phoneSchema = z.object({
  contact_id: recordId,
  'contact_id.display_name': optionalText,
  phone: optionalText,
});

export const civiCrm: Connector<'civiCrm'> = {
  sources: ['github.com/civicrm/civicrm-core'],
  linkSource: 'github.com/civicrm/civicrm-core',
  configureApi: ({siteUrl, apiKey}) => ({
    baseUrl: `${siteUrl}/civicrm/ajax/api4`,
    headers: {'X-Civi-Auth': `Bearer ${apiKey}`, 'X-Requested-With': 'XMLHttpRequest'},
  }),
  async findContacts(api, {nationalNumber}, {siteUrl}) {
    const params = JSON.stringify({
      select: Object.keys(phoneSchema.shape),
      where: [
        ['phone_numeric', 'LIKE', `%${nationalNumber}`],
        ['contact_id.is_deleted', '=', false],
      ],
    });
    const rows = await api.getJson('/Phone/get', {params}, unwrapList('values', phoneSchema));
    return rows.map(row => ({
      id: row.contact_id,
      name: row['contact_id.display_name'],
      phones: [row.phone],
      url: `${siteUrl}/civicrm/contact/view?reset=1&cid=${row.contact_id}`,
    }));
  },
};
