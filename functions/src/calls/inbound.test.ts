import {buildIvrNode, buildIvrTree} from '@dev/builders/calls';
import {createWorkspaceFixture} from '@dev/builders/WorkspaceFixture';
import {createQueueTestContext} from '@dev/testing/calls';
import {computeIvrOptionShare, MINUTE_MS, SECOND_MS, type IvrTree, type PhoneNumber} from '@domain';

import {getCollection} from '../server';

async function createNumberContext(number: Partial<PhoneNumber>) {
  const context = await createQueueTestContext();
  await context.workspace.addNumber(number);
  return context;
}

async function createMenuContext(draft: IvrTree = buildIvrTree()) {
  const context = await createNumberContext({assignedTo: {type: 'ivr', id: 'main'}});
  await context.driver.publishMenu({draft});
  return context;
}

const NESTED_TREE = buildIvrTree(
  buildIvrNode({options: [{digit: '1', target: {type: 'node', id: 'billing'}}]}),
  buildIvrNode({id: 'billing', name: 'Billing menu', prompt: 'For invoices, press 1.'}),
);

describe('a menu', () => {
  it('follows digits through nested nodes to a queue', async () => {
    const {driver} = await createMenuContext(NESTED_TREE);

    const callId = await driver.receiveCall({digits: '11'});

    expect(await driver.getCall(callId)).toMatchObject({
      offer: {agentId: 'maya'},
      menuPath: [
        {nodeName: 'Main menu', digit: '1'},
        {nodeName: 'Billing menu', digit: '1'},
      ],
    });
  });

  it('descends one node for a duplicated digit', async () => {
    const {driver, carrier} = await createMenuContext(NESTED_TREE);
    carrier.setFaults({duplicateRate: 1});

    const callId = await driver.receiveCall({digits: '1'});

    expect(carrier.getLeg(callId).promptText).toBe('For invoices, press 1.');
  });

  it('takes timeoutTarget after an unused digit three times', async () => {
    const timeoutTarget = {type: 'message', text: 'Goodbye.'} as const;
    const {driver} = await createMenuContext(
      buildIvrTree(buildIvrNode({prompt: 'Hi.', timeoutTarget})),
    );

    const callId = await driver.receiveCall({digits: '999'});

    expect(await driver.listPrompts(callId)).toEqual(['Hi.', 'Hi.', 'Hi.', 'Goodbye.']);
  });

  it('sends a silent caller to voicemail by default', async () => {
    const {driver, carrier, advanceClock} = await createMenuContext();
    const callId = await driver.receiveCall();

    await advanceClock(MINUTE_MS);

    expect(carrier.getLeg(callId).isRecordingVoicemail).toBe(true);
  });

  it('finishes a call on the version that it began with', async () => {
    const {driver} = await createMenuContext();
    const callId = await driver.receiveCall();
    await driver.publishMenu({revision: 2, draft: NESTED_TREE});

    await driver.pressDigits(callId, '1');

    expect(await driver.getRingingAgentId(callId)).toBe('maya');
  });

  it('records a hang-up as missed without a visit', async () => {
    const {driver} = await createMenuContext();
    const callId = await driver.receiveCall();

    await driver.hangUpCustomer(callId);

    expect(await driver.getCall(callId)).toMatchObject({state: 'missed', visits: []});
  });

  it('counts the share of callers who take each option', async () => {
    const {driver, workspace} = await createMenuContext(NESTED_TREE);
    for (const digits of ['11', '1', '1', '']) {
      await driver.receiveCall({digits});
    }

    const counts = await workspace.listDocuments('ivrDailyCounts');

    expect(computeIvrOptionShare(counts, 'root', '1')).toBe(0.75);
    expect(computeIvrOptionShare(counts, 'billing', '1')).toBe(0.25);
  });
});

describe('a number', () => {
  it('plays a notice and logs a missed call when it is unassigned', async () => {
    const {driver, carrier, advanceClock} = await createNumberContext({assignedTo: null});
    const callId = await driver.receiveCall();

    await advanceClock(10 * SECOND_MS);

    expect(await driver.listPrompts(callId)).toEqual([
      'Sorry, this number is not taking calls. Goodbye.',
    ]);
    expect(await driver.getCall(callId)).toMatchObject({
      state: 'missed',
      endReason: 'unassignedNumber',
    });
    expect(carrier.getLeg(callId).state).toBe('ended');
  });

  it.each([
    {startMinute: 9 * 60, isAfterHours: false, phaseName: 'queued'},
    {startMinute: 16 * 60, isAfterHours: true, phaseName: 'voicemail'},
  ])(
    'that opens at minute $startMinute puts a 15:00 call in phase $phaseName',
    async ({startMinute, isAfterHours, phaseName}) => {
      const {driver} = await createNumberContext({
        assignedTo: {type: 'queue', id: 'support'},
        businessHours: {
          intervals: [{weekday: 2, startMinute, endMinute: 18 * 60}],
          holidays: [],
          isClosedNow: false,
          closedTarget: {type: 'voicemail'},
        },
      });

      const call = await driver.getCall(await driver.receiveCall());

      expect(call).toMatchObject({isAfterHours, phase: {name: phaseName}});
    },
  );

  it('follows a new assignment from the next call on', async () => {
    const {driver, workspace} = await createQueueTestContext();
    await driver.receiveCall();
    await workspace.updateDocument('numbers', 'london', {assignedTo: {type: 'voicemail'}});

    expect((await driver.getCall(await driver.receiveCall())).phase.name).toBe('voicemail');
  });

  it('reaches its new workspace after it was released and bought again', async () => {
    const {driver, workspace, firestore} = await createQueueTestContext();
    await driver.receiveCall();
    await getCollection(workspace, 'numbers').doc('london').delete();
    const otherWorkspace = await createWorkspaceFixture(firestore, {workspace: {id: 'other'}});
    await otherWorkspace.addNumber();

    const callId = await driver.receiveCall();

    expect(await otherWorkspace.listDocuments('calls')).toMatchObject([{id: callId}]);
  });

  it('ends the leg when no workspace owns it', async () => {
    const {driver, carrier} = await createQueueTestContext();

    const legId = await driver.receiveCall({to: '+442079460999'});

    expect(carrier.getLeg(legId).state).toBe('ended');
  });
});

describe('a call straight to a user', () => {
  const directNumber = {assignedTo: {type: 'user', id: 'maya'}} as const;

  it('connects when they answer', async () => {
    const {driver, maya} = await createNumberContext(directNumber);

    const call = await driver.getCall(await driver.connectCall(maya));

    expect(call).toMatchObject({state: 'active', visits: [{kind: 'user', outcome: 'answered'}]});
  });

  it('goes to voicemail without ringing when they are unavailable', async () => {
    const {driver, maya} = await createNumberContext(directNumber);
    await driver.requestStatus(maya, 'busy');

    const call = await driver.getCall(await driver.receiveCall());

    expect(call).toMatchObject({phase: {name: 'voicemail'}, visits: [], participantIds: ['maya']});
  });

  it('goes to voicemail when they do not answer', async () => {
    const {driver, advanceClock} = await createNumberContext(directNumber);
    const callId = await driver.receiveCall();

    await advanceClock(20 * SECOND_MS);

    expect(await driver.getCall(callId)).toMatchObject({
      phase: {name: 'voicemail'},
      visits: [{outcome: 'overflow', rings: [{result: 'timedOut'}]}],
    });
  });
});

describe('overflow', () => {
  it.each([
    {title: 'callbacks are off', callbackEnabled: false, from: undefined},
    {title: 'the number is withheld', callbackEnabled: true, from: null},
    {title: 'the caller ID is not a number', callbackEnabled: true, from: 'anonymous'},
  ])('applies at maxWaitSeconds when $title', async ({callbackEnabled, from}) => {
    const {driver, workspace, advanceClock} = await createQueueTestContext({
      queue: {
        memberIds: [],
        maxWaitSeconds: 30,
        callbackEnabled,
        overflowTarget: {type: 'queue', id: 'sales'},
      },
    });
    await workspace.addQueue({id: 'sales', memberIds: ['maya']});
    const callId = await driver.receiveCall({from});

    await advanceClock(30 * SECOND_MS);

    expect(await driver.getCall(callId)).toMatchObject({
      offer: {agentId: 'maya'},
      visits: [
        {outcome: 'overflow', waitSeconds: 30},
        {queueId: 'sales', origin: 'overflow'},
      ],
    });
  });
});
