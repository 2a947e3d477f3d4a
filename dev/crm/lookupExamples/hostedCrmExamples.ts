import {
  BEARER_KEY,
  BEARER_OAUTH,
  BEARER_TOKEN,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  NAME,
  PHONE,
  SNAKE_CASE_NAME,
  SPELLINGS,
  type LookupExample,
} from './LookupExample';

export const hostedCrmExamples = {
  agileCrm: {
    request: 'GET https://acme.agilecrm.com/dev/api/contacts/search/phonenumber/+14155550132',
    headers: {Authorization: 'Basic alex@acme.example:key'},
    responses: [
      {
        id: 7,
        properties: [
          {name: 'first_name', value: 'Ana'},
          {name: 'last_name', value: 'Ruiz'},
          {name: 'phone', value: PHONE},
        ],
      },
    ],
    emptyResponse: 204,
    url: 'https://acme.agilecrm.com/#contact/7',
  },
  attio: {
    request: 'POST https://api.attio.com/v2/objects/people/records/query',
    headers: BEARER_TOKEN,
    json: {filter: {phone_numbers: {phone_number: {$eq: PHONE}}}},
    responses: [
      {
        data: [
          {
            id: {record_id: '7'},
            web_url: 'https://app.attio.com/acme/person/7',
            values: {name: [{full_name: NAME}], phone_numbers: [{normalized_phone_number: PHONE}]},
          },
        ],
      },
    ],
    emptyResponse: {data: []},
    url: 'https://app.attio.com/acme/person/7',
  },
  bitrix24: {
    request: 'POST https://crm.example/rest/1/hook/crm.duplicate.findbycomm',
    headers: {},
    json: {entity_type: 'CONTACT', type: 'PHONE', values: SPELLINGS.split(',')},
    responses: [
      {result: {CONTACT: [7]}},
      {result: [{ID: '7', NAME: 'Ana', LAST_NAME: 'Ruiz', PHONE: [{VALUE: PHONE}]}]},
    ],
    emptyResponse: {result: []},
    url: 'https://crm.example/crm/contact/details/7/',
  },
  copper: {
    account: {id: '42'},
    request: 'POST https://api.copper.com/developer_api/v1/people/search',
    headers: {'X-PW-AccessToken': 'key', 'X-PW-UserEmail': 'alex@acme.example'},
    json: {phone_number: '4155550132'},
    responses: [[{id: 7, name: NAME, phone_numbers: [{number: FORMATTED_PHONE}]}]],
    emptyResponse: [],
    url: 'https://app.copper.com/companies/42/app#/contact/7',
  },
  dynamics365: {
    request:
      "GET https://crm.example/api/data/v9.2/contacts?$select=contactid,fullname,emailaddress1,telephone1,mobilephone&$filter=contains(telephone1,'4155550132') or contains(mobilephone,'4155550132') or contains(telephone1,'415 555 0132') or contains(mobilephone,'415 555 0132') or contains(telephone1,'(415) 555-0132') or contains(mobilephone,'(415) 555-0132') or contains(telephone1,'415-555-0132') or contains(mobilephone,'415-555-0132')",
    headers: BEARER_OAUTH,
    responses: [{value: [{contactid: '7', fullname: NAME, telephone1: FORMATTED_PHONE}]}],
    emptyResponse: {value: []},
    url: 'https://crm.example/main.aspx?etn=contact&pagetype=entityrecord&id=7',
  },
  highLevel: {
    request:
      'GET https://services.leadconnectorhq.com/contacts/search/duplicate?locationId=A1&number=+14155550132',
    headers: {...BEARER_TOKEN, Version: '2021-07-28'},
    responses: [{contact: {id: '7', ...CAMEL_CASE_NAME, phone: PHONE}}],
    emptyResponse: {contact: null},
    url: 'https://app.gohighlevel.com/v2/location/A1/contacts/detail/7',
  },
  keap: {
    request:
      'GET https://api.keap.com/crm/rest/v2/contacts?fields=id,given_name,family_name,company,email_addresses,phone_numbers&filter=phone_number==+14155550132;phone_fields==PHONE1,PHONE2,PHONE3,PHONE4,PHONE5',
    headers: BEARER_OAUTH,
    responses: [
      {
        contacts: [
          {
            id: '7',
            given_name: 'Ana',
            family_name: 'Ruiz',
            phone_numbers: [{number: FORMATTED_PHONE}],
          },
        ],
      },
    ],
    emptyResponse: {contacts: []},
    url: 'https://acme.infusionsoft.com/Contact/manageContact.jsp?view=edit&ID=7',
  },
  kommo: {
    request: 'GET https://acme.kommo.com/api/v4/contacts?query=4155550132',
    headers: BEARER_TOKEN,
    responses: [
      {
        _embedded: {
          contacts: [
            {
              id: 7,
              name: NAME,
              custom_fields_values: [
                {field_code: null, values: [{value: true}]},
                {field_code: 'PHONE', values: [{value: PHONE}]},
              ],
            },
          ],
        },
      },
    ],
    emptyResponse: 204,
    url: null,
  },
  onePageCrm: {
    request: 'GET https://app.onepagecrm.com/api/v3/contacts?phone=4155550132',
    headers: {Authorization: 'Basic alex:key'},
    responses: [
      {data: {contacts: [{contact: {id: '7', ...SNAKE_CASE_NAME, phones: [{value: PHONE}]}}]}},
    ],
    emptyResponse: {data: {contacts: []}},
    url: null,
  },
  retailCrm: {
    request: 'GET https://crm.example/api/v5/customers?filter[name]=4155550132',
    headers: {'X-Api-Key': 'key'},
    responses: [{customers: [{id: 7, ...CAMEL_CASE_NAME, phones: [{number: PHONE}]}]}],
    emptyResponse: {customers: []},
    url: null,
  },
  salesflare: {
    request: 'GET https://api.salesflare.com/contacts?phone_number=+14155550132',
    headers: BEARER_KEY,
    responses: [[{id: 7, name: NAME, account: null, phone_numbers: [{number: PHONE}]}]],
    emptyResponse: [],
    url: 'https://app.salesflare.com/#/contacts/customers/7',
  },
  teamleader: {
    request: 'POST https://api.focus.teamleader.eu/contacts.list',
    headers: BEARER_OAUTH,
    json: {filter: {term: '4155550132'}},
    responses: [
      {
        data: [
          {
            id: '7',
            ...SNAKE_CASE_NAME,
            telephones: [{number: PHONE}],
            web_url: 'https://focus.teamleader.eu/contact_detail.php?id=7',
          },
        ],
      },
    ],
    emptyResponse: {data: []},
    url: 'https://focus.teamleader.eu/contact_detail.php?id=7',
  },
  engageBay: {
    request:
      'GET https://app.engagebay.com/dev/api/search?q=+14155550132&type=Subscriber&page_size=20',
    headers: {Authorization: 'key'},
    responses: [[{id: 7, fullname: NAME, properties: [{name: 'phone', value: PHONE}]}]],
    emptyResponse: [],
    url: 'https://acme.engagebay.com/home#list/0/subscriber/7',
  },
} satisfies Record<string, LookupExample>;
