import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  quoteAirtableField,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const recordSchema = z.object({
  id: recordId,
  fields: z.record(z.string(), optionalText.catch(null)),
});

export const airtable: Connector<'airtable'> = {
  sources: ['github.com/Airtable/airtable.js'],
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.airtable.com/v0',
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {nationalNumber}, {accountId, tableId, phoneField, nameField}) {
    const storedDigits = `REGEX_REPLACE(${quoteAirtableField(phoneField)}, "[^0-9]", "")`;
    const query = {filterByFormula: `FIND("${nationalNumber}", ${storedDigits})`};
    const records = await api.getJson(
      `/${accountId}/${tableId}`,
      query,
      unwrapList('records', recordSchema),
    );
    return records.map(({id, fields}) => ({
      id,
      name: fields[nameField],
      phones: [fields[phoneField]],
      url: `https://airtable.com/${accountId}/${tableId}/${id}`,
    }));
  },
};
