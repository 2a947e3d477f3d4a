import {DAY_MS, type CrmLookup, type CrmRecord, type Integration} from '@domain';

import {buildContact} from './contacts';
import {TEST_TIME} from './workspace';

export function buildIntegration(overrides: Partial<Integration> = {}): Integration {
  const {system = 'hubspot', error = null} = overrides;
  return {
    id: system,
    system,
    state: error ? 'error' : 'connected',
    error,
    connectionId: `${system}-connection`,
    connectedAt: TEST_TIME - DAY_MS,
    location: {},
    syncsContacts: true,
    logsCalls: true,
    syncProgress: null,
    nextSyncAt: null,
    lastSyncAt: null,
    lastSyncCounts: null,
    ...overrides,
  };
}

export function buildCrmRecord(overrides: Partial<CrmRecord> = {}): CrmRecord {
  return {
    externalId: '1',
    name: 'Lena Weber',
    company: 'Weber Logistik GmbH',
    email: 'lena@weber.example',
    url: 'https://crm.example/contacts/1',
    deals: [
      {
        title: 'Annual plan, 40 seats',
        stage: 'Negotiation',
        amount: 18400,
        currency: 'EUR',
        closeDate: '2027-01-28',
      },
    ],
    tickets: [],
    isActivityMissing: false,
    notes: [
      {
        text: 'Wants annual pricing before the board meets.',
        authorName: 'Tom',
        createdAt: TEST_TIME - DAY_MS,
      },
    ],
    ...overrides,
  };
}

export function buildCrmLookup(overrides: Partial<CrmLookup> = {}): CrmLookup {
  const {system = 'hubspot', phone = buildContact().phone, state = 'found'} = overrides;
  return {
    id: `${system}:${phone}`,
    system,
    connectionId: `${system}-connection`,
    phone,
    state,
    record: state === 'found' ? buildCrmRecord() : null,
    startedAt: TEST_TIME,
    ...overrides,
  };
}
