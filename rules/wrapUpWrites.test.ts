import {doc, serverTimestamp, setDoc} from 'firebase/firestore';

import {setUpRulesEnvironment, WORKSPACE_PATH, type RulesRequest} from './rulesEnvironment';

const {isAllowed, listAllowedCallers, writeDocuments} = setUpRulesEnvironment('demo-rules-wrap-up');

function writeWrapUp(overrides = {}, wrapUpId = 'call_agent'): RulesRequest {
  const wrapUp = {
    callId: 'call',
    agentId: 'agent',
    disposition: 'sale',
    note: '',
    callbackAt: null,
    savedAt: serverTimestamp(),
    ...overrides,
  };
  return client => setDoc(doc(client, WORKSPACE_PATH, 'wrapUps', wrapUpId), wrapUp);
}

beforeEach(() => writeDocuments({[`${WORKSPACE_PATH}/calls/call`]: {participantIds: ['agent']}}));

it('is writable by its agent only', async () => {
  expect(await listAllowedCallers(writeWrapUp())).toEqual(['agent']);
});

it('refuses a member who did not take part in the call', async () => {
  expect(await isAllowed('admin', writeWrapUp({agentId: 'admin'}, 'call_admin'))).toBe(false);
});

it('refuses an id that does not name the call and the agent', async () => {
  expect(await isAllowed('agent', writeWrapUp({}, 'call_admin'))).toBe(false);
});

it('is replaceable by its agent only', async () => {
  await isAllowed('agent', writeWrapUp());

  expect(await listAllowedCallers(writeWrapUp({disposition: 'resolved'}))).toEqual(['agent']);
});

it('limits the note to 1,000 characters', async () => {
  expect(await isAllowed('agent', writeWrapUp({note: 'n'.repeat(1001)}))).toBe(false);
  expect(await isAllowed('agent', writeWrapUp({note: 'n'.repeat(1000)}))).toBe(true);
});

it.each([{disposition: ''}, {callbackAt: 'tomorrow'}, {savedAt: 1}, {qaScore: 100}])(
  'refuses %j',
  async overrides => {
    expect(await isAllowed('agent', writeWrapUp(overrides))).toBe(false);
  },
);
