import {
  BEARER_KEY,
  BEARER_OAUTH,
  BEARER_TOKEN,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  LIKE_PATTERN,
  NAME,
  PHONE,
  SNAKE_CASE_NAME,
  type LookupExample,
} from './LookupExample';

export const operationsExamples = {
  airtable: {
    request: 'GET https://api.airtable.com/v0/A1/T1?filterByFormula={Phone} = "+14155550132"',
    headers: BEARER_TOKEN,
    responses: [{records: [{id: '7', fields: {Name: NAME, Phone: FORMATTED_PHONE, Seats: 4}}]}],
    emptyResponse: {records: []},
    url: 'https://airtable.com/A1/T1/7',
  },
  erpNext: {
    request: `GET https://crm.example/api/resource/Contact?fields=["name","first_name","last_name","company_name","email_id","phone","mobile_no"]&filters=[["mobile_no","like","${LIKE_PATTERN}"]]`,
    headers: {Authorization: 'Basic key:secret'},
    responses: [{data: [{name: '7', ...SNAKE_CASE_NAME, mobile_no: PHONE}]}],
    emptyResponse: {data: []},
    url: 'https://crm.example/app/contact/7',
  },
  jobAdder: {
    request: 'GET https://api.jobadder.com/v2/candidates?Phone=+14155550132',
    headers: BEARER_OAUTH,
    responses: [{items: [{candidateId: 7, ...CAMEL_CASE_NAME, mobile: PHONE}]}],
    emptyResponse: {items: []},
    url: null,
  },
  kimai: {
    request: 'GET https://crm.example/api/customers?term=4155550132',
    headers: BEARER_TOKEN,
    responses: [[{id: 7, name: NAME, phone: PHONE}]],
    emptyResponse: [],
    url: 'https://crm.example/en/admin/customer/7/details',
  },
  monday: {
    request: 'POST https://api.monday.com/v2',
    headers: {Authorization: 'token'},
    json: {variables: {boardId: 'T1', columnId: 'Phone', terms: [PHONE]}},
    responses: [
      {
        data: {
          items_page_by_column_values: {
            items: [
              {
                id: '7',
                name: NAME,
                url: 'https://acme.monday.com/boards/1/pulses/7',
                column_values: [{text: '14155550132'}],
              },
            ],
          },
        },
      },
    ],
    emptyResponse: {data: {items_page_by_column_values: {items: []}}},
    url: 'https://acme.monday.com/boards/1/pulses/7',
  },
  notion: {
    request: 'POST https://api.notion.com/v1/data_sources/T1/query',
    headers: {...BEARER_TOKEN, 'Notion-Version': '2025-09-03'},
    json: {
      filter: {
        or: ['4155550132', '415 555 0132', FORMATTED_PHONE, '415-555-0132'].map(contains => ({
          property: 'Phone',
          phone_number: {contains},
        })),
      },
    },
    responses: [
      {
        results: [
          {
            id: '7',
            url: 'https://www.notion.so/7',
            properties: {
              Customer: {title: [{plain_text: 'Ana '}, {plain_text: 'Ruiz'}]},
              Phone: {phone_number: FORMATTED_PHONE},
            },
          },
        ],
      },
    ],
    emptyResponse: {results: []},
    url: 'https://www.notion.so/7',
  },
  odoo: {
    request: 'POST https://crm.example/json/2/res.partner/search_read',
    headers: BEARER_KEY,
    json: {domain: [['phone', 'ilike', LIKE_PATTERN]]},
    responses: [[{id: 7, name: NAME, email: false, phone: '+1 415-555-0132'}]],
    emptyResponse: [],
    url: 'https://crm.example/odoo/res.partner/7',
  },
  dolibarr: {
    request: `GET https://crm.example/api/index.php/contacts?sqlfilters=(t.phone:like:'${LIKE_PATTERN}') or (t.phone_perso:like:'${LIKE_PATTERN}') or (t.phone_mobile:like:'${LIKE_PATTERN}')`,
    headers: {DOLAPIKEY: 'key'},
    responses: [
      [{id: '7', firstname: 'Ana', lastname: 'Ruiz', phone_pro: PHONE, phone_mobile: ''}],
    ],
    emptyResponse: [],
    url: 'https://crm.example/contact/card.php?id=7',
  },
  moySklad: {
    request: 'GET https://api.moysklad.ru/api/remap/1.2/entity/counterparty?search=4155550132',
    headers: {...BEARER_TOKEN, Accept: 'application/json;charset=utf-8', 'Accept-Encoding': 'gzip'},
    responses: [
      {
        rows: [
          {
            id: '7',
            name: NAME,
            phone: PHONE,
            meta: {uuidHref: 'https://online.moysklad.ru/app/#company/edit?id=7'},
          },
        ],
      },
    ],
    emptyResponse: {rows: []},
    url: 'https://online.moysklad.ru/app/#company/edit?id=7',
  },
} satisfies Record<string, LookupExample>;
