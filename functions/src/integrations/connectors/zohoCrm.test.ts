import {SAMPLE_DEAL, SAMPLE_NOTE} from '@dev/crm/sampleActivity';
import {SAMPLE_CALL} from '@dev/crm/sampleCall';
import {createStubSession, formatRequestLine, respondByPath} from '@dev/crm/stubSession';

import {zohoCrm} from './zohoCrm';

function createSession(bodiesByPath: Record<string, unknown>) {
  return createStubSession('zohoCrm', respondByPath(bodiesByPath), {currency: 'EUR'});
}

it('loads the account values that links and amounts need', async () => {
  const {api} = createSession({'/org': {org: [{domain_name: 'org42', iso_code: 'EUR'}]}});

  expect(await zohoCrm.loadAccount!(api)).toEqual({domainName: 'org42', currency: 'EUR'});
});

it('loads the recent activity of the contact', async () => {
  const {api, requests} = createSession({
    '/Contacts/7/Deals': {
      data: [
        {Deal_Name: 'Annual plan', Stage: 'Negotiation', Amount: 18400, Closing_Date: '2027-01-28'},
      ],
    },
    '/Contacts/7/Notes': {
      data: [
        {
          Note_Content: 'Wants pricing & terms',
          Created_Time: '2027-01-11T14:30:00+05:30',
          Owner: {name: 'Tom Becker'},
        },
      ],
    },
  });

  const activity = await zohoCrm.loadActivity!(api, '7');

  expect(formatRequestLine(requests[0]!)).toContain(
    'fields=Deal_Name,Stage,Amount,Currency,Closing_Date',
  );
  expect(activity).toEqual({deals: [SAMPLE_DEAL], notes: [SAMPLE_NOTE]});
});

it('lists a page of contacts with the next cursor', async () => {
  const {api, requests} = createSession({
    '/Contacts': {
      data: [{id: '7', First_Name: 'Ana', Account_Name: {name: 'Acme'}}],
      info: {next_page_token: 't3'},
    },
  });

  const page = await zohoCrm.listContacts!(api, 't2');

  expect(formatRequestLine(requests[0]!)).toContain('per_page=200&page_token=t2');
  expect(page).toMatchObject({
    contacts: [{id: '7', firstName: 'Ana', company: 'Acme'}],
    nextCursor: 't3',
  });
});

it('logs a call on the contact', async () => {
  const {api, requests} = createSession({
    '/Calls': {data: [{code: 'SUCCESS', details: {id: '90'}}]},
  });

  const entryId = await zohoCrm.callLogger!.createEntry(api, '7', SAMPLE_CALL);

  expect(entryId).toBe('90');
  expect(formatRequestLine(requests[0]!)).toBe('POST https://www.zohoapis.eu/crm/v8/Calls');
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    data: [
      {
        Subject: 'Inbound call: Sale',
        Description: SAMPLE_CALL.description,
        Who_Id: {id: '7'},
        Call_Type: 'Inbound',
        Call_Start_Time: '2027-01-12T10:30:00+00:00',
        Call_Duration: '00:05',
      },
    ],
  });
});

it('finds the entry of a call that is already logged', async () => {
  const {api, requests} = createSession({
    '/Calls/search': {
      data: [
        {id: '91', Description: null},
        {id: '90', Description: SAMPLE_CALL.description},
      ],
    },
  });

  const entryId = await zohoCrm.callLogger!.findEntry(api, '7', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toContain('criteria=(Who_Id:equals:7)');
  expect(entryId).toBe('90');
});

it('updates the text of a logged call', async () => {
  const {api, requests} = createSession({'/90': {data: [{code: 'SUCCESS'}]}});

  await zohoCrm.callLogger!.updateEntry(api, '90', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toBe('PUT https://www.zohoapis.eu/crm/v8/Calls/90');
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    data: [{Subject: 'Inbound call: Sale', Description: SAMPLE_CALL.description}],
  });
});
