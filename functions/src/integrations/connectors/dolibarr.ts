import {z} from 'zod';

import {optionalText, recordId, type Connector} from '../engine';

const contactSchema = z.object({
  id: recordId,
  firstname: optionalText,
  lastname: optionalText,
  socname: optionalText,
  email: optionalText,
  phone_pro: optionalText,
  phone_perso: optionalText,
  phone_mobile: optionalText,
});
/** sqlfilters takes column names: the column phone is the response's phone_pro. */
const PHONE_COLUMNS = ['phone', 'phone_perso', 'phone_mobile'];

export const dolibarr: Connector<'dolibarr'> = {
  sources: ['github.com/Dolibarr/dolibarr'],
  linkSource: 'github.com/Dolibarr/dolibarr',
  configureApi: ({siteUrl, apiKey}) => ({
    baseUrl: `${siteUrl}/api/index.php`,
    headers: {DOLAPIKEY: apiKey},
  }),
  async findContacts(api, {likePattern}, {siteUrl}) {
    const sqlfilters = PHONE_COLUMNS.map(column => `(t.${column}:like:'${likePattern}')`).join(
      ' or ',
    );
    const contacts = await api.getJson('/contacts', {sqlfilters}, z.array(contactSchema));
    return contacts.map(contact => ({
      id: contact.id,
      firstName: contact.firstname,
      lastName: contact.lastname,
      company: contact.socname,
      email: contact.email,
      phones: [contact.phone_mobile, contact.phone_pro, contact.phone_perso],
      url: `${siteUrl}/contact/card.php?id=${contact.id}`,
    }));
  },
};
