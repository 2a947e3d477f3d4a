import {
  BEARER_KEY,
  BEARER_OAUTH,
  CAMEL_CASE_NAME,
  FORMATTED_PHONE,
  LIKE_PATTERN,
  NAME,
  PHONE,
  SNAKE_CASE_NAME,
  type LookupExample,
} from './LookupExample';

export const selfHostedCrmExamples = {
  civiCrm: {
    request:
      'GET https://crm.example/civicrm/ajax/api4/Phone/get?params={"select":["contact_id","contact_id.display_name","phone"],"where":[["phone_numeric","LIKE","%4155550132"],["contact_id.is_deleted","=",false]]}',
    headers: {'X-Civi-Auth': 'Bearer key', 'X-Requested-With': 'XMLHttpRequest'},
    responses: [
      {values: [{contact_id: 7, 'contact_id.display_name': NAME, phone: FORMATTED_PHONE}]},
    ],
    emptyResponse: {values: []},
    url: 'https://crm.example/civicrm/contact/view?reset=1&cid=7',
  },
  espoCrm: {
    request: `GET https://crm.example/api/v1/Contact?searchParams={"select":["id","name","accountName","emailAddress","phoneNumber"],"where":[{"type":"like","attribute":"phoneNumber","value":"${LIKE_PATTERN}"}]}`,
    headers: {'X-Api-Key': 'key'},
    responses: [{total: 1, list: [{id: '7', name: NAME, phoneNumber: PHONE}]}],
    emptyResponse: {total: 0, list: []},
    url: 'https://crm.example/#Contact/view/7',
  },
  frappeCrm: {
    request:
      'GET https://crm.example/api/method/crm.integrations.api.get_contact_by_phone_number?phone_number=+14155550132',
    headers: {Authorization: 'Basic key:secret'},
    responses: [{message: {name: '7', full_name: NAME, mobile_no: PHONE}}],
    emptyResponse: {message: {mobile_no: PHONE}},
    url: 'https://crm.example/crm/contacts/7',
  },
  suiteCrm: {
    request: `GET https://crm.example/Api/V8/module/Contacts?filter[operator]=or&filter[phone_work][like]=${LIKE_PATTERN}&filter[phone_mobile][like]=${LIKE_PATTERN}`,
    headers: BEARER_OAUTH,
    responses: [{data: [{id: '7', attributes: {...SNAKE_CASE_NAME, phone_work: FORMATTED_PHONE}}]}],
    emptyResponse: {data: []},
    url: 'https://crm.example/index.php?module=Contacts&action=DetailView&record=7',
  },
  twenty: {
    request:
      'GET https://crm.example/rest/people?filter=phones.primaryPhoneNumber[eq]:"4155550132"',
    headers: BEARER_KEY,
    responses: [
      {
        data: {
          people: [
            {
              id: '7',
              name: CAMEL_CASE_NAME,
              phones: {primaryPhoneCallingCode: '+1', primaryPhoneNumber: '4155550132'},
            },
          ],
        },
      },
    ],
    emptyResponse: {data: {people: []}},
    url: 'https://crm.example/object/person/7',
  },
} satisfies Record<string, LookupExample>;
