import {
  BEARER_TOKEN,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  NAME,
  PHONE,
  SNAKE_CASE_NAME,
  SPELLINGS,
  type LookupExample,
} from './LookupExample';

export const supportExamples = {
  chatwoot: {
    request: 'GET https://crm.example/api/v1/accounts/A1/contacts/search?q=+14155550132',
    headers: {api_access_token: 'token'},
    responses: [{payload: [{id: 7, name: NAME, phone_number: PHONE}]}],
    emptyResponse: {payload: []},
    url: 'https://crm.example/app/accounts/A1/contacts/7',
  },
  dixa: {
    request: 'GET https://dev.dixa.io/v1/endusers?phone=+14155550132',
    headers: {Authorization: 'token'},
    responses: [{data: [{id: '7', displayName: NAME, additionalPhoneNumbers: [PHONE]}]}],
    emptyResponse: 404,
    url: null,
  },
  front: {
    request: 'GET https://api2.frontapp.com/contacts/alt:phone:+14155550132',
    headers: BEARER_TOKEN,
    responses: [{id: '7', name: NAME, handles: [{source: 'phone', handle: PHONE}]}],
    emptyResponse: 404,
    url: null,
  },
  intercom: {
    request: 'POST https://api.eu.intercom.io/contacts/search',
    headers: {...BEARER_TOKEN, 'Intercom-Version': '2.14'},
    json: {
      query: {
        operator: 'OR',
        value: SPELLINGS.split(',').map(value => ({field: 'phone', operator: '=', value})),
      },
    },
    responses: [{data: [{id: '7', workspace_id: 'w1', name: NAME, phone: PHONE}]}],
    emptyResponse: {data: []},
    url: 'https://app.intercom.com/a/apps/w1/users/7/all-conversations',
  },
  respondIo: {
    request: 'GET https://api.respond.io/v2/contact/phone:+14155550132',
    headers: BEARER_TOKEN,
    responses: [{id: 7, ...CAMEL_CASE_NAME, phone: PHONE}],
    emptyResponse: 404,
    url: 'https://app.respond.io/space/A1/inbox/7',
  },
  serviceNow: {
    request:
      'GET https://acme.service-now.com/api/now/table/sys_user?sysparm_query=phoneLIKE4155550132^ORmobile_phoneLIKE4155550132^ORphoneLIKE415 555 0132^ORmobile_phoneLIKE415 555 0132^ORphoneLIKE(415) 555-0132^ORmobile_phoneLIKE(415) 555-0132^ORphoneLIKE415-555-0132^ORmobile_phoneLIKE415-555-0132&sysparm_fields=sys_id,name,email,phone,mobile_phone&sysparm_limit=20',
    headers: {Authorization: 'Basic alex:secret'},
    responses: [{result: [{sys_id: '7', name: NAME, phone: FORMATTED_PHONE, mobile_phone: ''}]}],
    emptyResponse: {result: []},
    url: 'https://acme.service-now.com/sys_user.do?sys_id=7',
  },
  zohoDesk: {
    request: `GET https://desk.zoho.eu/api/v1/contacts/search?mobile=${SPELLINGS}`,
    headers: {Authorization: 'Zoho-oauthtoken oauth-token'},
    responses: [
      {data: [{id: '7', ...CAMEL_CASE_NAME, mobile: PHONE, webUrl: 'https://desk.zoho.eu/7'}]},
    ],
    emptyResponse: 204,
    url: 'https://desk.zoho.eu/7',
  },
  libredesk: {
    request: 'GET https://crm.example/api/v1/contacts/search?query=4155550132',
    headers: {Authorization: 'Basic key:secret'},
    responses: [
      {
        data: [
          {id: 7, ...SNAKE_CASE_NAME, phone_number: '4155550132', phone_number_country_code: 'US'},
        ],
      },
    ],
    emptyResponse: {data: []},
    url: 'https://crm.example/contacts/7',
  },
} satisfies Record<string, LookupExample>;
