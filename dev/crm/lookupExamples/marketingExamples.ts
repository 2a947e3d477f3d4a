import {
  BEARER_KEY,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  NAME,
  PHONE,
  SNAKE_CASE_NAME,
  SPELLINGS,
  type LookupExample,
} from './LookupExample';

export const marketingExamples = {
  activeCampaign: {
    request: 'GET https://acme.api-us1.com/api/3/contacts?search=4155550132',
    headers: {'Api-Token': 'key'},
    responses: [{contacts: [{id: '7', ...CAMEL_CASE_NAME, phone: FORMATTED_PHONE}]}],
    emptyResponse: {contacts: []},
    url: 'https://acme.activehosted.com/app/contacts/7',
  },
  brevo: {
    request: 'GET https://api.brevo.com/v3/contacts/+14155550132?identifierType=phone_id',
    headers: {'api-key': 'key'},
    responses: [{id: 7, attributes: {FIRSTNAME: 'Ana', LASTNAME: 'Ruiz', SMS: '14155550132'}}],
    emptyResponse: 404,
    url: 'https://app.brevo.com/contact/index/7',
  },
  klaviyo: {
    request: 'GET https://a.klaviyo.com/api/profiles?filter=equals(phone_number,"+14155550132")',
    headers: {Authorization: 'Klaviyo-API-Key key', revision: '2026-10-15'},
    responses: [{data: [{id: '7', attributes: {...SNAKE_CASE_NAME, phone_number: PHONE}}]}],
    emptyResponse: {data: []},
    url: 'https://www.klaviyo.com/profile/7',
  },
  mautic: {
    request: `GET https://crm.example/api/contacts?where[0][col]=mobile&where[0][expr]=in&where[0][val]=${SPELLINGS}`,
    headers: {Authorization: 'Basic alex:secret'},
    responses: [
      {contacts: {7: {id: 7, fields: {all: {firstname: 'Ana', lastname: 'Ruiz', mobile: PHONE}}}}},
    ],
    emptyResponse: {contacts: []},
    url: 'https://crm.example/s/contacts/view/7',
  },
  sendGrid: {
    request:
      'POST https://api.sendgrid.com/v3/marketing/contacts/search/identifiers/phone_number_id',
    headers: BEARER_KEY,
    json: {identifiers: [PHONE]},
    responses: [
      {result: {[PHONE]: {contact: {id: '7', ...SNAKE_CASE_NAME, phone_number_id: PHONE}}}},
    ],
    emptyResponse: 404,
    url: null,
  },
  rapidPro: {
    request: 'GET https://crm.example/api/v2/contacts.json?urn=tel:+14155550132',
    headers: {Authorization: 'Token token'},
    responses: [{results: [{uuid: '7', name: NAME, urns: [`tel:${PHONE}`]}]}],
    emptyResponse: {results: []},
    url: 'https://crm.example/contact/read/7/',
  },
} satisfies Record<string, LookupExample>;
