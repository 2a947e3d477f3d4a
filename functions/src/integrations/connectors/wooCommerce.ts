import {z} from 'zod';

import {buildBasicHeader, optionalText, recordId, searchEachTerm, type Connector} from '../engine';

const billingSchema = z.object({
  first_name: optionalText,
  last_name: optionalText,
  company: optionalText,
  email: optionalText,
  phone: optionalText,
});
const ordersSchema = z.array(z.object({id: recordId, billing: billingSchema}));

/** Searches orders, because guests have no customer record. The link opens the order. */
export const wooCommerce: Connector<'wooCommerce'> = {
  sources: [
    'github.com/woocommerce/woocommerce-rest-api-docs',
    'github.com/woocommerce/woocommerce',
  ],
  linkSource: 'github.com/woocommerce/woocommerce',
  configureApi: ({siteUrl, apiKey, apiSecret}) => ({
    baseUrl: `${siteUrl}/wp-json/wc/v3`,
    headers: buildBasicHeader(apiKey, apiSecret),
  }),
  async findContacts(api, {substrings}, {siteUrl}) {
    const orders = await searchEachTerm(substrings, search =>
      api.getJson('/orders', {search}, ordersSchema),
    );
    return orders.map(({id, billing: {first_name, last_name, phone, ...billing}}) => ({
      ...billing,
      id,
      firstName: first_name,
      lastName: last_name,
      phones: [phone],
      url: `${siteUrl}/wp-admin/post.php?post=${id}&action=edit`,
    }));
  },
};
