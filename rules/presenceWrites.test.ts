import {doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc} from 'firebase/firestore';

import {setUpRulesEnvironment, WORKSPACE_PATH, type RulesRequest} from './rulesEnvironment';

const {isAllowed, listAllowedCallers, writeDocuments} =
  setUpRulesEnvironment('demo-rules-presence');

describe('a user document', () => {
  function updateAgent(change: Record<string, unknown>): RulesRequest {
    return client => updateDoc(doc(client, WORKSPACE_PATH, 'users/agent'), change);
  }

  it.each([{name: 'Maya O.'}, {requestedStatus: 'available'}])(
    'accepts %j from its owner only',
    async change => {
      expect(await listAllowedCallers(updateAgent(change))).toEqual(['agent']);
    },
  );

  it.each([
    {role: 'admin'},
    {status: 'available'},
    {activeCallId: 'call'},
    {idleSince: 1},
    {skills: ['German']},
    {queueIds: ['sales']},
    {email: 'admin@northwind.example'},
    {workspaceId: 'contoso'},
  ])('refuses the server-written field in %j from everyone', async change => {
    expect(await listAllowedCallers(updateAgent(change))).toEqual([]);
  });

  it.each([{name: ''}, {name: 'n'.repeat(81)}, {name: 7}, {requestedStatus: 'lunch'}])(
    'refuses the invalid value in %j',
    async change => {
      expect(await isAllowed('agent', updateAgent(change))).toBe(false);
    },
  );

  it('cannot be created by the user that it describes', async () => {
    const writers = await listAllowedCallers((client, caller) =>
      setDoc(doc(client, WORKSPACE_PATH, 'users', caller), {
        name: 'New',
        role: 'admin',
        requestedStatus: 'offline',
      }),
    );

    expect(writers).toEqual([]);
  });
});

describe('a heartbeat', () => {
  const heartbeatPath = `${WORKSPACE_PATH}/heartbeats/agent`;

  function writeHeartbeat(overrides = {}): RulesRequest {
    const heartbeat = {
      deviceId: 'device',
      deviceName: 'Pixel',
      at: serverTimestamp(),
      ...overrides,
    };
    return client => setDoc(doc(client, heartbeatPath), heartbeat);
  }

  it('is writable by its owner only', async () => {
    expect(await listAllowedCallers(writeHeartbeat())).toEqual(['agent']);
  });

  it('is readable by its owner only', async () => {
    await writeDocuments({[heartbeatPath]: {deviceId: 'device'}});

    expect(await listAllowedCallers(client => getDoc(doc(client, heartbeatPath)))).toEqual([
      'agent',
    ]);
  });

  it('refuses a time that the device chose', async () => {
    expect(
      await isAllowed('agent', writeHeartbeat({at: Timestamp.fromDate(new Date('2099-01-01'))})),
    ).toBe(false);
  });

  it('refuses an unknown field', async () => {
    expect(await isAllowed('agent', writeHeartbeat({role: 'admin'}))).toBe(false);
  });
});
