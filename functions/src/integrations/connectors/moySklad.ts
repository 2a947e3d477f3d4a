import {z} from 'zod';

import {
  buildBearerHeader,
  optionalText,
  recordId,
  searchEachTerm,
  unwrapList,
  type Connector,
} from '../engine';

const counterpartySchema = z.object({
  id: recordId,
  name: optionalText,
  email: optionalText,
  phone: optionalText,
  meta: z.object({uuidHref: optionalText}),
});
/** The API rejects any other value of either header. */
const CONTENT_HEADERS = {Accept: 'application/json;charset=utf-8', 'Accept-Encoding': 'gzip'};

export const moySklad: Connector<'moySklad'> = {
  sources: ['github.com/moysklad/api-remap-1.2-doc'],
  linkSource: 'github.com/moysklad/api-remap-1.2-doc',
  configureApi: ({accessToken}) => ({
    baseUrl: 'https://api.moysklad.ru/api/remap/1.2',
    headers: {...buildBearerHeader(accessToken), ...CONTENT_HEADERS},
  }),
  async findContacts(api, {substrings}) {
    const counterparties = await searchEachTerm(substrings, search =>
      api.getJson('/entity/counterparty', {search}, unwrapList('rows', counterpartySchema)),
    );
    return counterparties.map(({phone, meta, ...counterparty}) => ({
      ...counterparty,
      phones: [phone],
      url: meta.uuidHref,
    }));
  },
};
