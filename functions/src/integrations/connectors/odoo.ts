import {z} from 'zod';

import {buildBearerHeader, optionalText, recordId, type Connector} from '../engine';

/** Odoo returns false for an empty field. */
const odooText = optionalText.catch(null);
const partnerSchema = z.object({id: recordId, name: odooText, email: odooText, phone: odooText});

export const odoo: Connector<'odoo'> = {
  sources: ['github.com/odoo/documentation', 'github.com/odoo/odoo'],
  linkSource: 'github.com/odoo/odoo',
  configureApi: ({siteUrl, apiKey}) => ({
    baseUrl: `${siteUrl}/json/2`,
    headers: buildBearerHeader(apiKey),
  }),
  async findContacts(api, {likePattern}, {siteUrl}) {
    const body = {domain: [['phone', 'ilike', likePattern]], fields: ['name', 'email', 'phone']};
    const partners = await api.postJson('/res.partner/search_read', body, z.array(partnerSchema));
    return partners.map(({phone, ...partner}) => ({
      ...partner,
      phones: [phone],
      url: `${siteUrl}/odoo/res.partner/${partner.id}`,
    }));
  },
};
