import {applyContactChanges, buildBlankContact, type Contact} from '@domain';

import {TEST_TIME, TEST_WORKSPACE_ID} from './workspace';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  const blankContact = buildBlankContact({
    id: 'lena',
    workspaceId: TEST_WORKSPACE_ID,
    phone: '+491713920012',
    createdAt: TEST_TIME,
  });
  return {
    ...applyContactChanges(blankContact, {firstName: 'Lena', lastName: 'Weber', ...overrides}),
    ...overrides,
  };
}
