import {SAMPLE_DEAL, SAMPLE_NOTE} from '@dev/crm/sampleActivity';
import {SAMPLE_CALL, SAMPLE_CALL_HTML} from '@dev/crm/sampleCall';
import {createStubSession, formatRequestLine, respondByPath} from '@dev/crm/stubSession';

import {hubspot} from './hubspot';

function createSession(bodiesByPath: Record<string, unknown>) {
  return createStubSession('hubspot', respondByPath(bodiesByPath), {companyCurrency: 'EUR'});
}

it('loads the account values that links and amounts need', async () => {
  const {api} = createSession({
    '/account-info/2026-03/details': {
      portalId: 42,
      uiDomain: 'app.hubspot.com',
      companyCurrency: 'EUR',
    },
  });

  expect(await hubspot.loadAccount!(api)).toEqual({
    portalId: '42',
    uiDomain: 'app.hubspot.com',
    companyCurrency: 'EUR',
  });
});

it('loads the recent activity of the contact', async () => {
  const {api, requests} = createSession({
    '/deals/search': {
      results: [
        {
          id: '1',
          properties: {
            dealname: 'Annual plan',
            dealstage: 's2',
            amount: '18400',
            deal_currency_code: null,
            closedate: '2027-01-28T12:00:00Z',
          },
        },
      ],
    },
    '/pipelines/deals': {results: [{stages: [{id: 's2', label: 'Negotiation'}]}]},
    '/notes/search': {
      results: [
        {
          id: '2',
          properties: {
            hs_note_body: '<p>Wants <b>pricing</b> &amp; terms</p>',
            hs_timestamp: '2027-01-11T09:00:00Z',
            hubspot_owner_id: '5',
          },
        },
      ],
    },
    '/owners/': {results: [{id: '5', firstName: 'Tom', lastName: 'Becker'}]},
  });

  const activity = await hubspot.loadActivity!(api, '7');

  expect(requests[0]!.body).toContain(
    '{"propertyName":"associations.contact","operator":"EQ","value":"7"}',
  );
  expect(activity).toEqual({deals: [SAMPLE_DEAL], notes: [SAMPLE_NOTE]});
});

it('lists a page of contacts with the next cursor', async () => {
  const {api, requests} = createSession({
    '/objects/contacts': {
      results: [{id: '7', properties: {firstname: 'Ana', company: 'Acme'}}],
      paging: {next: {after: '200'}},
    },
  });

  const page = await hubspot.listContacts!(api, '100');

  expect(formatRequestLine(requests[0]!)).toContain('&after=100');
  expect(page).toMatchObject({
    contacts: [{id: '7', firstName: 'Ana', company: 'Acme'}],
    nextCursor: '200',
  });
});

it('logs a call on the contact', async () => {
  const {api, requests} = createSession({'/objects/calls': {id: '90', properties: {}}});

  const entryId = await hubspot.callLogger!.createEntry(api, '7', SAMPLE_CALL);

  expect(entryId).toBe('90');
  expect(formatRequestLine(requests[0]!)).toBe('POST https://api.hubapi.com/crm/v3/objects/calls');
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    properties: {
      hs_call_title: 'Inbound call: Sale',
      hs_call_body: SAMPLE_CALL_HTML,
      hs_timestamp: '2027-01-12T10:30:00.000Z',
      hs_call_direction: 'INBOUND',
      hs_call_duration: '292000',
      hs_call_from_number: '+14155550132',
      hs_call_to_number: '+14155550100',
      hs_call_status: 'COMPLETED',
    },
    associations: [
      {to: {id: '7'}, types: [{associationCategory: 'HUBSPOT_DEFINED', associationTypeId: 194}]},
    ],
  });
});

it('finds the entry of a call that is already logged', async () => {
  const {api, requests} = createSession({
    '/calls/search': {
      results: [
        {id: '91', properties: {hs_call_body: '[Dialtide call c12]'}},
        {id: '90', properties: {hs_call_body: SAMPLE_CALL_HTML}},
      ],
    },
  });

  const entryId = await hubspot.callLogger!.findEntry(api, '7', SAMPLE_CALL);

  expect(requests[0]!.body).toContain(
    '{"propertyName":"associations.contact","operator":"EQ","value":"7"}',
  );
  expect(entryId).toBe('90');
});

it('updates the text of a logged call', async () => {
  const {api, requests} = createSession({'/90': {id: '90'}});

  await hubspot.callLogger!.updateEntry(api, '90', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toBe(
    'PATCH https://api.hubapi.com/crm/v3/objects/calls/90',
  );
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    properties: {hs_call_title: 'Inbound call: Sale', hs_call_body: SAMPLE_CALL_HTML},
  });
});
