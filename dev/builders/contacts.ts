import {getPhoneCountry, type Contact} from '@domain';

import {TEST_TIME, TEST_WORKSPACE_ID} from './workspace';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  const phone = overrides.phone ?? '+491713920012';
  return {
    id: 'lena',
    workspaceId: TEST_WORKSPACE_ID,
    firstName: 'Lena',
    lastName: 'Weber',
    phone,
    country: getPhoneCountry(phone),
    email: null,
    company: null,
    tags: [],
    timezone: null,
    crmRef: null,
    optOutSms: false,
    doNotCall: false,
    lastCall: null,
    lastContactedAt: null,
    createdAt: TEST_TIME,
    ...overrides,
  };
}
