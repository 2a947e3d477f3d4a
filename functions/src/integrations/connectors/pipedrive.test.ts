import {SAMPLE_DEAL, SAMPLE_NOTE} from '@dev/crm/sampleActivity';
import {SAMPLE_CALL, SAMPLE_CALL_HTML} from '@dev/crm/sampleCall';
import {createStubSession, formatRequestLine, respondByPath} from '@dev/crm/stubSession';

import {pipedrive} from './pipedrive';

function createSession(bodiesByPath: Record<string, unknown>) {
  return createStubSession('pipedrive', respondByPath(bodiesByPath));
}

it('loads the account values that links and amounts need', async () => {
  const {api} = createSession({'/v1/users/me': {data: {company_domain: 'acme'}}});

  expect(await pipedrive.loadAccount!(api)).toEqual({companyDomain: 'acme'});
});

it('reads a null note list as empty', async () => {
  const {api} = createSession({
    '/deals': {data: []},
    '/stages': {data: []},
    '/notes': {data: null},
  });

  expect(await pipedrive.loadActivity!(api, '7')).toEqual({deals: [], notes: []});
});

it('loads the recent activity of the contact', async () => {
  const {api, requests} = createSession({
    '/deals': {
      data: [
        {
          title: 'Annual plan',
          stage_id: 2,
          value: 18400,
          currency: 'EUR',
          expected_close_date: '2027-01-28',
        },
      ],
    },
    '/stages': {data: [{id: 2, name: 'Negotiation'}]},
    '/v1/notes': {
      data: [
        {
          content: 'Wants <i>pricing</i> &amp; terms',
          add_time: '2027-01-11 09:00:00',
          user: {name: 'Tom Becker'},
        },
      ],
    },
  });

  const activity = await pipedrive.loadActivity!(api, '7');

  expect(formatRequestLine(requests[0]!)).toContain('/api/v2/deals?person_id=7');
  expect(activity).toEqual({deals: [SAMPLE_DEAL], notes: [SAMPLE_NOTE]});
});

it('lists a page of contacts with the next cursor', async () => {
  const {api, requests} = createSession({
    '/persons': {
      data: [{id: 7, first_name: 'Ana', org_id: 3, phones: [{value: '415 555 0132'}]}],
      additional_data: {next_cursor: 'c3'},
    },
    '/organizations': {data: [{id: 3, name: 'Acme'}]},
  });

  const page = await pipedrive.listContacts!(api, 'c2');

  expect(formatRequestLine(requests[0]!)).toContain('/api/v2/persons?limit=100&cursor=c2');
  expect(page).toMatchObject({
    contacts: [{id: '7', phones: ['415 555 0132'], company: 'Acme'}],
    nextCursor: 'c3',
  });
});

it('logs a call on the contact', async () => {
  const {api, requests} = createSession({'/activities': {data: {id: 90}}});

  const entryId = await pipedrive.callLogger!.createEntry(api, '7', SAMPLE_CALL);

  expect(entryId).toBe('90');
  expect(formatRequestLine(requests[0]!)).toBe('POST https://api.pipedrive.com/api/v2/activities');
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    subject: 'Inbound call: Sale',
    note: SAMPLE_CALL_HTML,
    type: 'call',
    done: true,
    due_date: '2027-01-12',
    due_time: '10:30',
    duration: '00:05',
    participants: [{person_id: 7, primary: true}],
  });
});

it('finds the entry of a call that is already logged', async () => {
  const {api, requests} = createSession({
    '/activities': {
      data: [
        {id: 91, note: null},
        {id: 90, note: SAMPLE_CALL_HTML},
      ],
    },
  });

  const entryId = await pipedrive.callLogger!.findEntry(api, '7', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toContain('person_id=7');
  expect(entryId).toBe('90');
});

it('updates the text of a logged call', async () => {
  const {api, requests} = createSession({'/90': {data: {id: 90}}});

  await pipedrive.callLogger!.updateEntry(api, '90', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toBe(
    'PATCH https://api.pipedrive.com/api/v2/activities/90',
  );
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    subject: 'Inbound call: Sale',
    note: SAMPLE_CALL_HTML,
  });
});
