import {
  BEARER_KEY,
  BEARER_TOKEN,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  NAME,
  PHONE,
  SNAKE_CASE_NAME,
  type LookupExample,
} from './LookupExample';

export const billingExamples = {
  akaunting: {
    request: 'GET https://crm.example/api/contacts?search=type:customer "4155550132"',
    headers: {Authorization: 'Basic alex@acme.example:secret', 'X-Company': 'A1'},
    responses: [{data: [{id: 7, name: NAME, phone: FORMATTED_PHONE}]}],
    emptyResponse: {data: []},
    url: 'https://crm.example/A1/sales/customers/7',
  },
  braintree: {
    request: 'POST https://payments.braintree-api.com/graphql',
    headers: {Authorization: 'Basic key:secret', 'Braintree-Version': '2018-09-10'},
    json: {variables: {term: '4155550132'}},
    responses: [
      {
        data: {
          customers: {edges: [{node: {legacyId: '7', ...CAMEL_CASE_NAME, phoneNumber: PHONE}}]},
        },
      },
    ],
    emptyResponse: {data: {customers: {edges: []}}},
    url: null,
  },
  chargebee: {
    request: 'GET https://acme.chargebee.com/api/v2/customers?phone[is]=+14155550132',
    headers: {Authorization: 'Basic key:'},
    responses: [{list: [{customer: {id: '7', ...SNAKE_CASE_NAME, phone: PHONE}}]}],
    emptyResponse: {list: []},
    url: 'https://acme.chargebee.com/d/customers/7',
  },
  invoiceShelf: {
    request: 'GET https://crm.example/api/v1/customers?phone=4155550132',
    headers: {...BEARER_TOKEN, company: 'A1'},
    responses: [{data: [{id: 7, name: NAME, phone: FORMATTED_PHONE}]}],
    emptyResponse: {data: []},
    url: 'https://crm.example/admin/customers/7/view',
  },
  moneybird: {
    request: 'GET https://moneybird.com/api/v2/A1/contacts.json?query=4155550132',
    headers: BEARER_TOKEN,
    responses: [[{id: '7', firstname: 'Ana', lastname: 'Ruiz', phone: PHONE}]],
    emptyResponse: [],
    url: null,
  },
  stripe: {
    request:
      'GET https://api.stripe.com/v1/customers/search?query=phone:"+14155550132" OR phone:"+1 415 555 0132" OR phone:"(415) 555-0132" OR phone:"4155550132" OR phone:"415-555-0132"',
    headers: BEARER_KEY,
    responses: [{data: [{id: '7', name: NAME, email: null, phone: PHONE}]}],
    emptyResponse: {data: []},
    url: 'https://dashboard.stripe.com/customers/7',
  },
  invoiceNinja: {
    request: 'GET https://crm.example/api/v1/clients?filter=4155550132&status=active',
    headers: {'X-API-TOKEN': 'token', 'X-Requested-With': 'XMLHttpRequest'},
    responses: [
      {data: [{id: 'c3', name: 'Acme', contacts: [{id: '7', ...SNAKE_CASE_NAME, phone: PHONE}]}]},
    ],
    emptyResponse: {data: []},
    url: 'https://crm.example/#/clients/c3',
  },
} satisfies Record<string, LookupExample>;
