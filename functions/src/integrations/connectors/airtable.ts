import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  quoteAirtableField,
  quoteDouble,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const recordSchema = z.object({
  id: recordId,
  fields: z.record(z.string(), optionalText.catch(null)),
});

export const airtable: Connector<'airtable'> = {
  sources: ['github.com/Airtable/airtable.js', 'github.com/Airtable/airtable-ruby'],
  linkSource: 'github.com/Airtable/skills',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.airtable.com/v0',
    headers: buildBearerHeader(accessToken),
  }),
  async findContacts(api, {spellings}, {accountId, tableId, phoneField, nameField}) {
    const records = await searchEachTerm(spellings, spelling => {
      const filterByFormula = `${quoteAirtableField(phoneField)} = ${quoteDouble(spelling)}`;
      return api.getJson(
        `/${accountId}/${tableId}`,
        {filterByFormula},
        unwrapList('records', recordSchema),
      );
    });
    return records.map(({id, fields}) => ({
      id,
      name: fields[nameField],
      phones: [fields[phoneField]],
      url: `https://airtable.com/${accountId}/${tableId}/${id}`,
    }));
  },
};
