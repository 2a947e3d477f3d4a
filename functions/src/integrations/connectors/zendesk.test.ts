import {SAMPLE_CALL, SAMPLE_CALL_HTML} from '@dev/crm/sampleCall';
import {createStubSession, formatRequestLine, respondByPath} from '@dev/crm/stubSession';

import {zendesk} from './zendesk';

function createSession(bodiesByPath: Record<string, unknown>) {
  return createStubSession('zendesk', respondByPath(bodiesByPath));
}

it('loads the recent activity of the contact', async () => {
  const {api, requests} = createSession({
    '/requested': {
      tickets: [
        {
          id: 90,
          subject: 'Inbound call',
          status: 'solved',
          updated_at: '2027-01-12T09:00:00Z',
          external_id: 'dialtide-c0',
        },
        {id: 4, subject: 'Invoice is wrong', status: 'open', updated_at: '2027-01-11T09:00:00Z'},
      ],
    },
  });

  const activity = await zendesk.loadActivity!(api, '7');

  expect(formatRequestLine(requests[0]!)).toContain('/users/7/tickets/requested');
  expect(activity).toEqual({
    tickets: [
      {subject: 'Invoice is wrong', status: 'Open', updatedAt: Date.parse('2027-01-11T09:00:00Z')},
    ],
  });
});

it('lists a page of contacts with the next cursor', async () => {
  const {api, requests} = createSession({
    '/users': {
      users: [{id: 7, name: 'Ana Ruiz', organization_id: 3}],
      meta: {has_more: true, after_cursor: 'c3'},
    },
    '/organizations/show_many': {organizations: [{id: 3, name: 'Acme'}]},
  });

  const page = await zendesk.listContacts!(api, 'c2');

  expect(formatRequestLine(requests[0]!)).toContain('role=end-user&page[size]=100&page[after]=c2');
  expect(page).toMatchObject({
    contacts: [{id: '7', name: 'Ana Ruiz', company: 'Acme'}],
    nextCursor: 'c3',
  });
});

it('logs a call on the contact', async () => {
  const {api, requests} = createSession({'/tickets': {ticket: {id: 90}}});

  const entryId = await zendesk.callLogger!.createEntry(api, '7', SAMPLE_CALL);

  expect(entryId).toBe('90');
  expect(formatRequestLine(requests[0]!)).toBe('POST https://acme.zendesk.com/api/v2/tickets');
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    ticket: {
      subject: 'Inbound call: Sale',
      comment: {html_body: SAMPLE_CALL_HTML, public: false},
      requester_id: 7,
      external_id: 'dialtide-c1',
      status: 'solved',
      tags: ['dialtide'],
    },
  });
});

it('finds the entry of a call that is already logged', async () => {
  const {api, requests} = createSession({
    '/tickets': {tickets: [{id: 90, status: 'solved', updated_at: '2027-01-12T10:40:00Z'}]},
  });

  const entryId = await zendesk.callLogger!.findEntry(api, '7', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toContain('external_id=dialtide-c1');
  expect(entryId).toBe('90');
});

it('updates the text of a logged call', async () => {
  const {api, requests} = createSession({'/90': {ticket: {id: 90}}});

  await zendesk.callLogger!.updateEntry(api, '90', SAMPLE_CALL);

  expect(formatRequestLine(requests[0]!)).toBe('PUT https://acme.zendesk.com/api/v2/tickets/90');
  expect(JSON.parse(requests[0]!.body!)).toEqual({
    ticket: {subject: 'Inbound call: Sale', comment: {html_body: SAMPLE_CALL_HTML, public: false}},
  });
});
