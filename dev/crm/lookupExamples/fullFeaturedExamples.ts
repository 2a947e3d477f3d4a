import {
  BEARER_OAUTH,
  BEARER_TOKEN,
  FORMATTED_PHONE,
  NAME,
  PHONE,
  type LookupExample,
} from './LookupExample';

export const fullFeaturedExamples = {
  hubspot: {
    account: {portalId: '42', uiDomain: 'app-eu1.hubspot.com'},
    request: 'POST https://api.hubapi.com/crm/v3/objects/contacts/search',
    headers: BEARER_TOKEN,
    json: {query: '4155550132'},
    responses: [
      {
        total: 1,
        results: [
          {
            id: '7',
            properties: {
              firstname: 'Ana',
              lastname: 'Ruiz',
              phone: FORMATTED_PHONE,
              mobilephone: null,
            },
          },
        ],
      },
    ],
    emptyResponse: {total: 0, results: []},
    url: 'https://app-eu1.hubspot.com/contacts/42/contact/7',
  },
  pipedrive: {
    account: {companyDomain: 'acme'},
    request: 'GET https://api.pipedrive.com/api/v2/persons/search?term=4155550132&fields=phone',
    headers: {'x-api-token': 'token'},
    responses: [
      {
        data: {
          items: [
            {item: {id: 7, name: NAME, phones: [FORMATTED_PHONE], emails: [], organization: null}},
          ],
        },
      },
    ],
    emptyResponse: {data: {items: []}},
    url: 'https://acme.pipedrive.com/person/7',
  },
  salesforce: {
    request:
      'GET https://crm.example/services/data/v62.0/search?q=FIND {"\\+14155550132" OR "\\+1 415 555 0132" OR "\\(415\\) 555\\-0132" OR "4155550132" OR "415\\-555\\-0132"} IN PHONE FIELDS RETURNING Contact(Id, FirstName, LastName, Email, Phone, MobilePhone, Account.Name), Lead(Id, FirstName, LastName, Email, Phone, MobilePhone, Company WHERE IsConverted = false)',
    headers: BEARER_OAUTH,
    responses: [
      {
        searchRecords: [
          {
            attributes: {type: 'Contact'},
            Id: '7',
            FirstName: 'Ana',
            LastName: 'Ruiz',
            Phone: FORMATTED_PHONE,
            Account: null,
          },
        ],
      },
    ],
    emptyResponse: {searchRecords: []},
    url: 'https://crm.example/lightning/r/Contact/7/view',
  },
  zendesk: {
    request: 'GET https://acme.zendesk.com/api/v2/users/search?query=+14155550132',
    headers: BEARER_OAUTH,
    responses: [{users: [{id: 7, name: NAME, phone: PHONE, organization_id: null}]}],
    emptyResponse: {users: []},
    url: 'https://acme.zendesk.com/agent/users/7',
  },
  zohoCrm: {
    account: {domainName: 'org42'},
    request:
      'GET https://www.zohoapis.eu/crm/v8/Contacts/search?phone=4155550132&fields=First_Name,Last_Name,Account_Name,Email,Phone,Mobile',
    headers: {Authorization: 'Zoho-oauthtoken oauth-token'},
    responses: [
      {data: [{id: '7', First_Name: 'Ana', Last_Name: 'Ruiz', Mobile: PHONE, Phone: null}]},
    ],
    emptyResponse: 204,
    url: 'https://crm.zoho.eu/crm/org42/tab/Contacts/7',
  },
} satisfies Record<string, LookupExample>;
