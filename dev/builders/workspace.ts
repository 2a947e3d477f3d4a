import {
  buildOfflinePresence,
  DEFAULT_QUEUE_SETTINGS,
  PAID_FEATURES,
  type PhoneNumber,
  type Plan,
  type Queue,
  type User,
  type Workspace,
} from '@domain';

/** Tuesday 12 January 2027, 15:00 in London and 10:00 in New York. */
export const TEST_TIME = Date.parse('2027-01-12T15:00:00Z');
export const TEST_WORKSPACE_ID = 'northwind';

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: TEST_WORKSPACE_ID,
    name: 'Northwind',
    timezone: 'Europe/London',
    createdAt: TEST_TIME,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'business',
    name: 'Business',
    features: [...PAID_FEATURES],
    limits: {seatCount: 500, numberCount: 200, dailyCallCount: 20_000, dailyMessageCount: 200_000},
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'maya',
    workspaceId: TEST_WORKSPACE_ID,
    name: 'Maya Okafor',
    email: `${overrides.id ?? 'maya'}@northwind.example`,
    role: 'agent',
    skills: [],
    queueIds: [],
    createdAt: TEST_TIME,
    ...buildOfflinePresence(TEST_TIME),
    ...overrides,
  };
}

export function buildQueue(overrides: Partial<Queue> = {}): Queue {
  return {
    id: 'support',
    name: 'Support',
    createdAt: TEST_TIME,
    ...DEFAULT_QUEUE_SETTINGS,
    ...overrides,
  };
}

export function buildPhoneNumber(overrides: Partial<PhoneNumber> = {}): PhoneNumber {
  return {
    id: 'london',
    workspaceId: TEST_WORKSPACE_ID,
    e164: '+442079460100',
    country: 'GB',
    locality: 'London',
    capabilities: {voice: true, sms: true},
    monthlyCost: {minorUnits: 150, currency: 'USD'},
    messagesPerSecond: 10,
    state: 'active',
    assignedTo: null,
    businessHours: null,
    createdAt: TEST_TIME,
    ...overrides,
  };
}
