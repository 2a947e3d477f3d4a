import {z} from 'zod';

import {
  optionalText,
  pluckText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const QUERY = `query ($boardId: ID!, $columnId: String!, $terms: [String]!) {
  items_page_by_column_values(board_id: $boardId, columns: [{column_id: $columnId, column_values: $terms}]) {
    items { id name url column_values(ids: [$columnId]) { text } }
  }
}`;

const itemSchema = z.object({
  id: recordId,
  name: optionalText,
  url: optionalText,
  column_values: pluckText('text'),
});
const responseSchema = z
  .object({data: z.object({items_page_by_column_values: unwrapList('items', itemSchema)})})
  .transform(({data}) => data.items_page_by_column_values);

export const monday: Connector<'monday'> = {
  sources: ['github.com/mondaycom/monday-graphql-api'],
  linkSource: 'github.com/mondaycom/monday-graphql-api',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.monday.com',
    headers: {Authorization: accessToken},
  }),
  async findContacts(api, {e164, digits, nationalNumber}, {tableId, phoneField}) {
    const items = await searchEachTerm([e164, digits, nationalNumber], term => {
      const variables = {boardId: tableId, columnId: phoneField, terms: [term]};
      return api.postJson('/v2', {query: QUERY, variables}, responseSchema);
    });
    return items.map(({column_values, ...item}) => ({...item, phones: column_values}));
  },
};
