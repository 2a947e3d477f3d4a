import {
  DEFAULT_DIALER_SETTINGS,
  type DialerAgent,
  type DialerLead,
  type DialerSession,
  type DialerStatus,
  type LeadList,
} from '@domain';

import {buildContact} from './contacts';
import {TEST_TIME} from './workspace';

export const TEST_SESSION_ID = 'january';

export function buildLeadList(overrides: Partial<LeadList> = {}): LeadList {
  return {
    id: 'leads',
    name: 'January leads',
    contactIds: ['lena'],
    latestSessionId: null,
    createdBy: 'alex',
    createdAt: TEST_TIME,
    ...overrides,
  };
}

export function buildDialerSession(overrides: Partial<DialerSession> = {}): DialerSession {
  return {
    ...DEFAULT_DIALER_SETTINGS,
    id: TEST_SESSION_ID,
    leadListId: 'leads',
    name: 'January leads',
    state: 'running',
    counters: {dialed: 0, connected: 0, abandoned: 0, converted: 0},
    leadCount: 4,
    openLeadCounts: {'Europe/Berlin': 4},
    createdAt: TEST_TIME,
    finishedAt: null,
    ...overrides,
  };
}

export function buildDialerStatus(overrides: Partial<DialerStatus> = {}): DialerStatus {
  return {
    id: TEST_SESSION_ID,
    revision: 0,
    wait: null,
    inFlightCount: 0,
    outsideHoursCount: 0,
    refreshAt: null,
    ...overrides,
  };
}

export function buildDialerLead(overrides: Partial<DialerLead> = {}): DialerLead {
  return {
    id: `${TEST_SESSION_ID}:00000`,
    sessionId: TEST_SESSION_ID,
    contactId: 'lena',
    name: 'Lena Weber',
    phone: buildContact().phone,
    timezoneKey: 'Europe/Berlin',
    state: 'pending',
    exclusion: null,
    nextAttemptAt: TEST_TIME,
    attempts: [],
    reservedAt: null,
    agentId: null,
    prediction: null,
    ...overrides,
  };
}

/** An auto-mode agent gets a connected leg. */
export function buildDialerAgent(overrides: Partial<DialerAgent> = {}): DialerAgent {
  const leg = {id: 'standing-leg', isConnected: true, mediaChangedAt: TEST_TIME};
  return {
    id: 'maya',
    sessionId: TEST_SESSION_ID,
    mode: 'preview',
    state: 'active',
    leg: overrides.mode === 'auto' ? leg : null,
    ...overrides,
  };
}
