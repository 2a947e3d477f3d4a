import {screen} from '@testing-library/react-native';

import {buildDialerLead, buildDialerSession, TEST_SESSION_ID} from '@dev/builders/dialer';
import {renderScreen} from '@dev/testing/app';

import {DialerLeadsScreen} from './DialerLeadsScreen';

it.each([
  ['running', /To call/],
  ['finished', /Unfinished/],
] as const)('labels a pending lead of a %s session %s', async (state, expectedLabel) => {
  await renderScreen(DialerLeadsScreen, {
    params: {sessionId: TEST_SESSION_ID},
    documents: {dialerSessions: [buildDialerSession({state})], dialerLeads: [buildDialerLead()]},
  });

  expect(screen.getByRole('button', {name: /Not called/})).toHaveTextContent(expectedLabel);
});
