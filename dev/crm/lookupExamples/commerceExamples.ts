import {
  BEARER_OAUTH,
  BEARER_TOKEN,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  PHONE,
  SNAKE_CASE_NAME,
  SPELLINGS,
  type LookupExample,
} from './LookupExample';

export const commerceExamples = {
  bigCommerce: {
    request: `GET https://api.bigcommerce.com/stores/A1/v3/customers?phone:in=${SPELLINGS}`,
    headers: {'X-Auth-Token': 'token'},
    responses: [{data: [{id: 7, ...SNAKE_CASE_NAME, phone: '4155550132'}]}],
    emptyResponse: {data: []},
    url: 'https://store-A1.mybigcommerce.com/manage/customers/7/edit',
  },
  saleor: {
    request: 'POST https://crm.example/graphql/',
    headers: BEARER_TOKEN,
    json: {variables: {phone: PHONE}},
    responses: [
      {
        data: {
          customers: {edges: [{node: {id: '7', ...CAMEL_CASE_NAME, addresses: [{phone: PHONE}]}}]},
        },
      },
    ],
    emptyResponse: {data: {customers: {edges: []}}},
    url: 'https://crm.example/dashboard/customers/7',
  },
  shopify: {
    request: 'POST https://acme.myshopify.com/admin/api/2026-07/graphql.json',
    headers: {'X-Shopify-Access-Token': 'oauth-token'},
    json: {variables: {phoneNumber: PHONE}},
    responses: [
      {
        data: {
          customer: {
            legacyResourceId: '7',
            ...CAMEL_CASE_NAME,
            defaultPhoneNumber: {phoneNumber: PHONE},
          },
        },
      },
    ],
    emptyResponse: {data: {customer: null}},
    url: 'https://acme.myshopify.com/admin/customers/7',
  },
  shopware: {
    request: 'POST https://crm.example/api/search/customer-address',
    headers: BEARER_OAUTH,
    json: {filter: [{type: 'multi', operator: 'or'}]},
    responses: [{data: [{customerId: '7', ...CAMEL_CASE_NAME, phoneNumber: FORMATTED_PHONE}]}],
    emptyResponse: {data: []},
    url: 'https://crm.example/admin#/sw/customer/detail/7',
  },
  square: {
    request: 'POST https://connect.squareup.com/v2/customers/search',
    headers: BEARER_TOKEN,
    json: {query: {filter: {phone_number: {exact: PHONE}}}},
    responses: [
      {
        customers: [
          {id: '7', given_name: 'Ana', family_name: 'Ruiz', phone_number: '+1-415-555-0132'},
        ],
      },
    ],
    emptyResponse: {},
    url: 'https://app.squareup.com/dashboard/customers/directory/customer/7',
  },
  vendure: {
    request: 'POST https://crm.example/admin-api',
    headers: {'vendure-api-key': 'key'},
    json: {
      variables: {
        filter: {
          _or: ['4155550132', '415 555 0132', FORMATTED_PHONE, '415-555-0132'].map(contains => ({
            phoneNumber: {contains},
          })),
        },
      },
    },
    responses: [{data: {customers: {items: [{id: '7', ...CAMEL_CASE_NAME, phoneNumber: PHONE}]}}}],
    emptyResponse: {data: {customers: {items: []}}},
    url: 'https://crm.example/dashboard/customers/7',
  },
  wooCommerce: {
    request: 'GET https://crm.example/wp-json/wc/v3/orders?search=4155550132',
    headers: {Authorization: 'Basic key:secret'},
    responses: [[{id: 7, billing: {...SNAKE_CASE_NAME, phone: FORMATTED_PHONE}}]],
    emptyResponse: [],
    url: 'https://crm.example/wp-admin/post.php?post=7&action=edit',
  },
} satisfies Record<string, LookupExample>;
