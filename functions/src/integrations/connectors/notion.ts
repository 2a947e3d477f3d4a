import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  pluckText,
  recordId,
  unwrapList,
  type Connector,
} from '../engine';

const propertySchema = z.object({title: pluckText('plain_text'), phone_number: optionalText});
const pageSchema = z.object({
  id: recordId,
  url: optionalText,
  properties: z.record(z.string(), propertySchema),
});

export const notion: Connector<'notion'> = {
  sources: ['github.com/makenotion/notion-sdk-js'],
  linkSource: 'github.com/makenotion/notion-sdk-js',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.notion.com/v1',
    headers: {...buildBearerHeader(accessToken), 'Notion-Version': '2025-09-03'},
  }),
  async findContacts(api, {substrings}, {tableId, phoneField}) {
    const filter = {
      or: substrings.map(term => ({property: phoneField, phone_number: {contains: term}})),
    };
    const pages = await api.postJson(
      `/data_sources/${tableId}/query`,
      {filter},
      unwrapList('results', pageSchema),
    );
    return pages.map(({properties, ...page}) => ({
      ...page,
      name: Object.values(properties)
        .flatMap(({title}) => title)
        .join(''),
      phones: [properties[phoneField]?.phone_number],
    }));
  },
};
