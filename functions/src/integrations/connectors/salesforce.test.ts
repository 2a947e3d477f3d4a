import {SAMPLE_DEAL, SAMPLE_NOTE} from '@dev/crm/sampleActivity';
import {SAMPLE_CALL} from '@dev/crm/sampleCall';
import {createStubSession, formatRequestLine, respondByPath} from '@dev/crm/stubSession';

import {salesforce} from './salesforce';

function createSession(bodiesByPath: Record<string, unknown>) {
  return createStubSession('salesforce', respondByPath(bodiesByPath));
}

it('loads the recent activity of the contact', async () => {
  const {api, requests} = createSession({
    '/query': {
      records: [
        {
          Name: 'Annual plan',
          StageName: 'Negotiation',
          Amount: 18400,
          CloseDate: '2027-01-28',
          Title: 'Call',
          Body: 'Wants pricing & terms',
          CreatedDate: '2027-01-11T09:00:00.000+0000',
          CreatedBy: {Name: 'Tom Becker'},
        },
      ],
    },
  });

  const activity = await salesforce.loadActivity!(api, '7');

  expect(formatRequestLine(requests[0]!)).toContain(
    "FROM OpportunityContactRole WHERE ContactId = '7'",
  );
  expect(activity).toEqual({deals: [{...SAMPLE_DEAL, currency: null}], notes: [SAMPLE_NOTE]});
});

it('lists a page of contacts with the next cursor', async () => {
  const {api, requests} = createSession({
    '/query/01g-2000': {
      records: [{Id: '7', FirstName: 'Ana', Account: {Name: 'Acme'}}],
      nextRecordsUrl: '/services/data/v62.0/query/01g-4000',
    },
  });

  const page = await salesforce.listContacts!(api, '01g-2000');

  expect(formatRequestLine(requests[0]!)).toContain('/v62.0/query/01g-2000');
  expect(page).toMatchObject({
    contacts: [{id: '7', firstName: 'Ana', company: 'Acme'}],
    nextCursor: '01g-4000',
  });
});

it('logs a call on the contact', async () => {
  const {api, requests} = createSession({'/Task': {id: '90', success: true}});

  const entryId = await salesforce.callLogger!.createEntry(api, '7', SAMPLE_CALL);

  expect(entryId).toBe('90');
  expect(formatRequestLine(requests[0]!)).toBe(
    'POST https://crm.example/services/data/v62.0/sobjects/Task',
  );
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    Subject: 'Inbound call: Sale',
    Description: SAMPLE_CALL.description,
    CallDisposition: 'Sale',
    WhoId: '7',
    TaskSubtype: 'Call',
    Status: 'Completed',
    ActivityDate: '2027-01-12',
    CallType: 'Inbound',
    CallDurationInSeconds: 292,
    CallObject: 'c1',
  });
});

it('finds the entry of a call that is already logged', async () => {
  const {api, requests} = createSession({'/query': {records: [{Id: '90'}]}});

  const entryId = await salesforce.callLogger!.findEntry(api, '7', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toContain("WHERE WhoId = '7' AND CallObject = 'c1'");
  expect(entryId).toBe('90');
});

it('updates the text of a logged call', async () => {
  const {api, requests} = createSession({'/90': null});

  await salesforce.callLogger!.updateEntry(api, '90', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toBe(
    'PATCH https://crm.example/services/data/v62.0/sobjects/Task/90',
  );
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    Subject: 'Inbound call: Sale',
    Description: SAMPLE_CALL.description,
    CallDisposition: 'Sale',
  });
});
