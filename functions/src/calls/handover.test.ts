import {createQueueTestContext} from '@dev/testing/calls';
import {SECOND_MS, type TransferTarget} from '@domain';

/** maya is in a call, and tom is an available member of the same queue. */
async function createActiveCallContext() {
  const context = await createQueueTestContext();
  const {driver, maya} = context;
  const tom = await driver.addAgent({id: 'tom', queueIds: ['support']});
  const callId = await driver.receiveCall();
  const agentLegId = await driver.answerCall(maya, callId);
  const transferCall = (target: TransferTarget) =>
    context.runCommand(maya, 'transferCall', {callId, target});
  return {...context, tom, callId, agentLegId, transferCall};
}

describe('a transfer', () => {
  it('connects the customer to the other agent and puts the first in wrap-up', async () => {
    const {driver, carrier, transferCall, maya, tom, callId} = await createActiveCallContext();

    await transferCall({type: 'user', id: 'tom'});
    const tomLegId = await driver.answerCall(tom, callId);

    expect(carrier.getLeg(callId).audibleLegIds).toEqual([tomLegId]);
    expect((await driver.getUser(maya)).activity).toBe('wrapUp');
    expect(await driver.getCall(callId)).toMatchObject({
      agentId: 'tom',
      participantIds: ['maya', 'tom'],
    });
  });

  it('is refused for an unavailable agent, and the call continues', async () => {
    const {driver, transferCall, tom, callId} = await createActiveCallContext();
    await driver.requestStatus(tom, 'away');

    await expect(transferCall({type: 'user', id: 'tom'})).rejects.toMatchObject({
      code: 'agentUnavailable',
    });

    expect((await driver.getCall(callId)).state).toBe('active');
  });

  it('returns the caller to the queue when unanswered', async () => {
    const {driver, advanceClock, transferCall, callId} = await createActiveCallContext();
    await transferCall({type: 'user', id: 'tom'});

    await advanceClock(20 * SECOND_MS);

    expect(await driver.getCall(callId)).toMatchObject({state: 'queued', queueId: 'support'});
  });

  it('gives each queue a visit with its own outcome', async () => {
    const {driver, workspace, transferCall, callId} = await createActiveCallContext();
    await workspace.addQueue({id: 'billing'});

    await transferCall({type: 'queue', id: 'billing'});
    await driver.hangUpCustomer(callId);

    expect((await driver.getCall(callId)).visits).toMatchObject([
      {queueId: 'support', outcome: 'answered'},
      {queueId: 'billing', outcome: 'abandoned', origin: 'transfer'},
    ]);
  });
});

describe('dropped audio', () => {
  it('holds the caller until it is restored', async () => {
    const {carrier, advanceClock, callId, agentLegId} = await createActiveCallContext();

    carrier.dropMedia(agentLegId);
    await advanceClock(29 * SECOND_MS);
    expect(carrier.getLeg(callId).isHeld).toBe(true);

    carrier.restoreMedia(agentLegId);
    await advanceClock(10 * SECOND_MS);
    expect(carrier.getLeg(callId).audibleLegIds).toEqual([agentLegId]);
  });

  it('returns the caller to the front of the queue after 30 s', async () => {
    const {driver, carrier, advanceClock, tom, callId, agentLegId} =
      await createActiveCallContext();
    await driver.requestStatus(tom, 'away');
    await driver.receiveCall({from: '+491713920013'});
    carrier.dropMedia(agentLegId);
    await advanceClock(30 * SECOND_MS);

    await driver.requestStatus(tom, 'available');

    expect((await driver.getUser(tom)).activeCallId).toBe(callId);
  });

  it('requeues the caller when the agent’s audio never connects', async () => {
    const {driver, runCommand, advanceClock, maya} = await createQueueTestContext();
    const callId = await driver.receiveCall();
    await runCommand(maya, 'answerCall', await driver.getOfferInput(callId));

    await advanceClock(15 * SECOND_MS);

    expect((await driver.getCall(callId)).state).toBe('queued');
  });
});

describe('an app that restarts in a call', () => {
  it.each(['dropMedia', 'hangUp'] as const)('returns to it after %s on its leg', async action => {
    const {driver, carrier, runCommand, advanceClock, maya, callId, agentLegId} =
      await createActiveCallContext();
    carrier[action](agentLegId);
    await advanceClock(5 * SECOND_MS);

    const legId = await driver.connectAudio(await runCommand(maya, 'reconnectCall', {callId}));

    expect(carrier.getLeg(callId).audibleLegIds).toEqual([legId]);
  });

  it('returns to it when the end of its leg was never reported', async () => {
    const {driver, carrier, runCommand, maya, callId, agentLegId} = await createActiveCallContext();
    carrier.dropNextEvent('leg.ended');
    carrier.hangUp(agentLegId);

    const legId = await driver.connectAudio(await runCommand(maya, 'reconnectCall', {callId}));

    expect(carrier.getLeg(callId).audibleLegIds).toEqual([legId]);
  });
});
