import {DAY_MS, getLocalDate, HOUR_MS, type Contact, type CrmActivity} from '@domain';

import {buildCrmRecord, buildIntegration} from '../../builders/integrations';
import type {FakeCrm} from '../../crm/FakeCrm';
import type {FakeCrmClient} from '../../crm/FakeCrmClient';
import {FAKE_HUBSPOT_ACCOUNT} from '../../crm/hubspotRoutes';
import type {SeedContext} from '../SeedContext';

/** Both the HubSpot access token and the Zendesk subdomain of Northwind's fake CRM account. */
const ACCOUNT_KEY = 'northwind';
const SEAT_PRICE = 460;

const STAGES = ['Qualified', 'Demo booked', 'Proposal sent', 'Negotiation'];
const NOTES = [
  'Prefers a call in the morning.',
  'Comparing us with their current supplier.',
  'Asked for a reference in the same industry.',
  'Finance has to approve anything over 20 seats.',
];
const TICKET_SUBJECTS = [
  'Invoice shows the old address',
  'Cannot add a new user',
  'Export is slow',
];

function generateActivity({random, now}: SeedContext, contact: Contact): CrmActivity {
  const seatCount = 5 * random.sampleInteger(1, 12);
  const featuredRecord = contact.id === 'lena' ? buildCrmRecord() : null;
  return {
    deals: [
      {
        title: `Annual plan, ${seatCount} seats`,
        stage: random.sampleItem(STAGES),
        amount: seatCount * SEAT_PRICE,
        currency: 'EUR',
        ...featuredRecord?.deals[0],
        closeDate: getLocalDate(now + random.sampleInteger(5, 40) * DAY_MS, 'UTC'),
      },
    ],
    notes: [
      {
        text: featuredRecord?.notes[0]?.text ?? random.sampleItem(NOTES),
        authorName: 'Tom',
        createdAt: now - (featuredRecord ? 1 : random.sampleInteger(1, 20)) * DAY_MS,
      },
    ],
    tickets: [
      {
        subject: random.sampleItem(TICKET_SUBJECTS),
        status: random.sampleItem(['Open', 'Pending', 'Solved']),
        updatedAt: now - random.sampleInteger(1, 9) * DAY_MS,
      },
    ],
  };
}

/** Connects HubSpot to a fake CRM account that holds Northwind's contacts. */
export async function seedIntegrations(context: SeedContext): Promise<void> {
  const {fixture, contacts, now} = context;
  await (context.crmTransport as FakeCrm | FakeCrmClient).updateAccount(ACCOUNT_KEY, {
    contacts: contacts.map(contact => ({...contact, ...generateActivity(context, contact)})),
  });
  const lastSyncAt = now - 3 * HOUR_MS;
  const integration = buildIntegration({
    connectedAt: context.createdAt,
    lastSyncAt,
    nextSyncAt: lastSyncAt + DAY_MS,
    lastSyncCounts: {contactCount: contacts.length, skippedCount: 0},
  });
  await fixture.setDocument('integrationCredentials', integration.id, {
    connectionId: integration.connectionId,
    values: {accessToken: ACCOUNT_KEY},
    account: FAKE_HUBSPOT_ACCOUNT,
    token: null,
    refreshLeaseUntil: null,
  });
  await fixture.setDocument('integrations', integration.id, integration);
}
