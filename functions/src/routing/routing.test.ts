import {createCallTestContext, createQueueTestContext} from '@dev/testing/calls';
import {SECOND_MS} from '@domain';

const SECOND_NUMBER = {id: 'second', e164: '+442079460101'};

async function createTwoAgentContext() {
  const context = await createCallTestContext();
  const maya = await context.driver.addAgent({id: 'maya'});
  const tom = await context.driver.addAgent({id: 'tom'});
  await context.driver.addQueueWithNumber({memberIds: ['maya', 'tom']});
  return {...context, maya, tom};
}

describe('serving order', () => {
  it('rings the longest-idle agent', async () => {
    const {driver, maya} = await createTwoAgentContext();
    await driver.completeCall(maya);

    const callId = await driver.receiveCall();

    expect(await driver.getRingingAgentId(callId)).toBe('tom');
  });

  it('rings the first of 13 waiting callers when one agent frees up', async () => {
    const {driver, maya} = await createQueueTestContext({agent: {status: 'away'}});
    const firstCallId = await driver.receiveCall();
    for (let index = 1; index < 13; index++) {
      await driver.receiveCall();
    }

    await driver.requestStatus(maya, 'available');

    expect((await driver.getUser(maya)).activeCallId).toBe(firstCallId);
  });

  it('does not let a new caller take an agent who is idle before routing has run', async () => {
    const {driver, workspace, clock} = await createQueueTestContext({agent: {status: 'away'}});
    const firstCallId = await driver.receiveCall();
    await workspace.updateDocument('users', 'maya', {
      status: 'available',
      requestedStatus: 'available',
      idleSince: clock.now(),
    });

    await driver.receiveCall();

    expect(await driver.getRingingAgentId(firstCallId)).toBe('maya');
  });

  it('serves a higher-priority queue before a longer wait', async () => {
    const {driver, maya} = await createQueueTestContext({agent: {status: 'away'}});
    await driver.addQueueWithNumber({id: 'vip', priority: 5, memberIds: ['maya']}, SECOND_NUMBER);
    await driver.receiveCall();
    const vipCallId = await driver.receiveCall({to: SECOND_NUMBER.e164});

    await driver.requestStatus(maya, 'available');

    expect((await driver.getUser(maya)).activeCallId).toBe(vipCallId);
  });

  it.each([1, 6])('passes over %i callers who need a skill that the agent lacks', async count => {
    const {driver, workspace, maya} = await createQueueTestContext({agent: {status: 'away'}});
    const assignedTo = {type: 'queue', id: 'support', skill: 'French'} as const;
    await workspace.addNumber({...SECOND_NUMBER, assignedTo});
    for (let index = 0; index < count; index++) {
      await driver.receiveCall({to: SECOND_NUMBER.e164});
    }
    const englishCallId = await driver.receiveCall();

    await driver.requestStatus(maya, 'available');

    expect((await driver.getUser(maya)).activeCallId).toBe(englishCallId);
  });

  it('finds a skilled agent behind several longer-idle ones', async () => {
    const {driver} = await createCallTestContext();
    const memberIds = ['a', 'b', 'c', 'd', 'ines'];
    for (const id of memberIds) {
      await driver.addAgent({id, skills: id === 'ines' ? ['French'] : []});
    }
    await driver.addQueueWithNumber({memberIds, requiredSkills: ['French']});

    expect(await driver.getRingingAgentId(await driver.receiveCall())).toBe('ines');
  });
});

describe('an agent in wrap-up', () => {
  it('is not rung by another queue until the wrap-up is saved', async () => {
    const {driver, advanceClock, maya} = await createQueueTestContext();
    await driver.addQueueWithNumber({id: 'sales', memberIds: ['maya']}, SECOND_NUMBER);
    const salesCallId = await driver.connectCall(maya, {to: SECOND_NUMBER.e164});
    const supportCallId = await driver.receiveCall();

    await driver.endCall(maya, salesCallId);
    await advanceClock(119 * SECOND_MS);
    expect(await driver.getRingingAgentId(supportCallId)).toBeNull();

    await driver.saveWrapUp(maya, salesCallId);
    expect(await driver.getRingingAgentId(supportCallId)).toBe('maya');
  });

  it('is rung 120 s after their own call ended', async () => {
    const {driver, advanceClock, maya, tom} = await createTwoAgentContext();
    const mayaCallId = await driver.connectCall(maya);
    const tomCallId = await driver.connectCall(tom);
    await driver.endCall(maya, mayaCallId);
    await advanceClock(60 * SECOND_MS);
    await driver.endCall(tom, tomCallId);
    const waitingCallId = await driver.receiveCall();

    await advanceClock(60 * SECOND_MS);

    expect(await driver.getRingingAgentId(waitingCallId)).toBe('maya');
  });

  it('is released by routing when the wrap-up timer was lost', async () => {
    const {driver, advanceClock, pendingTimers, maya} = await createQueueTestContext();
    await driver.endCall(maya, await driver.connectCall(maya));
    pendingTimers.length = 0;
    await advanceClock(125 * SECOND_MS);

    expect(await driver.getRingingAgentId(await driver.receiveCall())).toBe('maya');
  });
});

describe('an unanswered ring', () => {
  it('sets the agent away after 20 s and rings the next agent', async () => {
    const {driver, advanceClock, maya} = await createTwoAgentContext();
    const callId = await driver.receiveCall();

    await advanceClock(20 * SECOND_MS);

    expect(await driver.getRingingAgentId(callId)).toBe('tom');
    expect(await driver.getUser(maya)).toMatchObject({status: 'away', statusReason: 'ringTimeout'});
  });

  it('leaves one answered visit, which only the answering agent may read', async () => {
    const {driver, maya, tom} = await createTwoAgentContext();
    const callId = await driver.receiveCall();

    await driver.declineCall(maya, callId);
    await driver.answerCall(tom, callId);

    expect(await driver.getCall(callId)).toMatchObject({
      participantIds: ['tom'],
      visits: [{outcome: 'answered', rings: [{result: 'declined'}, {result: 'answered'}]}],
    });
  });

  it('is not offered to the declining agent again for 30 s', async () => {
    const {driver, advanceClock, maya} = await createQueueTestContext();
    const callId = await driver.receiveCall();
    await driver.declineCall(maya, callId);

    await advanceClock(29 * SECOND_MS);
    expect(await driver.getRingingAgentId(callId)).toBeNull();

    await advanceClock(SECOND_MS);
    expect(await driver.getRingingAgentId(callId)).toBe('maya');
  });

  it('is an abandon with no missed ring or wrap-up when the caller hangs up', async () => {
    const {driver, advanceClock, maya} = await createQueueTestContext();
    const callId = await driver.receiveCall();
    await advanceClock(2 * SECOND_MS);

    await driver.hangUpCustomer(callId);

    expect(await driver.getUser(maya)).toEqual(maya);
    expect(await driver.getCall(callId)).toMatchObject({
      state: 'missed',
      visits: [
        {outcome: 'abandoned', waitSeconds: 2, rings: [{result: 'cancelled'}], handling: null},
      ],
    });
  });
});

it('tells each waiting caller their position over hold music', async () => {
  const {driver, carrier, advanceClock} = await createQueueTestContext({agent: {status: 'away'}});
  const callIds = [await driver.receiveCall(), await driver.receiveCall()];

  await advanceClock(5 * SECOND_MS);

  expect(callIds.map(callId => carrier.getLeg(callId))).toMatchObject([
    {isHeld: true, promptText: 'You are next in line. Please hold.'},
    {isHeld: true, promptText: 'You are number 2 in line. Please hold.'},
  ]);
});

describe('a declined call that moves to another target', () => {
  it('skips the agent who declined its transfer for 30 s in the queue', async () => {
    const {driver, runCommand, advanceClock, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);
    const tom = await driver.addAgent({id: 'tom', queueIds: ['support']});
    await runCommand(maya, 'transferCall', {callId, target: {type: 'user', id: 'tom'}});

    await driver.declineCall(tom, callId);
    expect(await driver.getRingingAgentId(callId)).toBeNull();

    await advanceClock(30 * SECOND_MS);
    expect(await driver.getRingingAgentId(callId)).toBe('tom');
  });

  it.each([
    {overflowTarget: {type: 'queue', id: 'billing'}, phaseName: 'queued'},
    {overflowTarget: {type: 'user', id: 'maya'}, phaseName: 'voicemail'},
  ] as const)(
    'does not ring that agent through an overflow to a $overflowTarget.type',
    async ({overflowTarget, phaseName}) => {
      const {driver, workspace, advanceClock, maya} = await createQueueTestContext({
        queue: {maxWaitSeconds: 10, callbackEnabled: false, overflowTarget},
      });
      await workspace.addQueue({id: 'billing', memberIds: ['maya']});
      const callId = await driver.receiveCall();
      await advanceClock(10 * SECOND_MS);

      await driver.declineCall(maya, callId);

      expect(await driver.getCall(callId)).toMatchObject({offer: null, phase: {name: phaseName}});
    },
  );
});
