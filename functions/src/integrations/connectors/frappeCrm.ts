import {z} from 'zod';

import {buildBasicHeader, optionalText, type Connector} from '../engine';

/** Without a match, message holds only mobile_no. */
const responseSchema = z.object({
  message: z.object({
    name: optionalText,
    full_name: optionalText,
    mobile_no: optionalText,
    lead: optionalText,
  }),
});

export const frappeCrm: Connector<'frappeCrm'> = {
  sources: ['github.com/frappe/crm'],
  linkSource: 'github.com/frappe/crm',
  configureApi: ({siteUrl, apiKey, apiSecret}) => ({
    baseUrl: `${siteUrl}/api/method`,
    headers: buildBasicHeader(apiKey, apiSecret),
  }),
  async findContacts(api, {e164}, {siteUrl}) {
    const path = '/crm.integrations.api.get_contact_by_phone_number';
    const {message} = await api.getJson(path, {phone_number: e164}, responseSchema);
    if (!message.name) {
      return [];
    }
    const url = `${siteUrl}/crm/${message.lead ? 'leads' : 'contacts'}/${encodeURIComponent(message.name)}`;
    return [{id: message.name, name: message.full_name, phones: [message.mobile_no], url}];
  },
};
