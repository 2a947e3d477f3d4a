import {buildCallback} from '@dev/builders/calls';
import {createQueueTestContext, CUSTOMER_PHONE} from '@dev/testing/calls';
import {DAY_MS, getCallbackId, SECOND_MS} from '@domain';

/** A caller who is hearing the callback offer, while maya is away. */
async function createOfferContext() {
  const context = await createQueueTestContext({
    agent: {status: 'away'},
    queue: {maxWaitSeconds: 30},
  });
  const callId = await context.driver.receiveCall();
  await context.advanceClock(30 * SECOND_MS);
  const listCallbacks = () => context.workspace.listDocuments('callbacks');
  return {...context, callId, listCallbacks};
}

describe('the callback offer', () => {
  it('creates a pending callback at maxWaitSeconds', async () => {
    const {carrier, callId, listCallbacks} = await createOfferContext();

    expect(carrier.getLeg(callId).promptText).toContain('Press 1 for a callback');
    expect(await listCallbacks()).toMatchObject([
      {state: 'pending', queueId: 'support', contactPhone: '+491713920012', waitingCallId: callId},
    ]);
  });

  it('keeps the callback and ends the call with outcome callback on 1', async () => {
    const {driver, advanceClock, callId, listCallbacks} = await createOfferContext();

    await driver.pressDigits(callId, '1');
    await advanceClock(10 * SECOND_MS);

    expect(await listCallbacks()).toMatchObject([{state: 'pending', waitingCallId: null}]);
    expect(await driver.getCall(callId)).toMatchObject({
      endReason: 'callbackRequested',
      visits: [{outcome: 'callback'}],
    });
  });

  it('keeps the callback but counts an abandon on a hang-up', async () => {
    const {driver, callId, listCallbacks} = await createOfferContext();

    await driver.hangUpCustomer(callId);

    expect(await listCallbacks()).toMatchObject([{state: 'pending', waitingCallId: null}]);
    expect((await driver.getCall(callId)).visits).toMatchObject([{outcome: 'abandoned'}]);
  });

  it('removes the callback and keeps the caller queued on 2', async () => {
    const {driver, callId, listCallbacks} = await createOfferContext();

    await driver.pressDigits(callId, '2');

    expect(await listCallbacks()).toEqual([]);
    expect((await driver.getCall(callId)).state).toBe('queued');
  });

  it('cannot be claimed while a silent caller stays connected', async () => {
    const {driver, advanceClock, maya, listCallbacks} = await createOfferContext();
    await advanceClock(20 * SECOND_MS);
    const [callback] = await listCallbacks();

    await expect(driver.claimCallback(maya, callback!.id)).rejects.toMatchObject({
      code: 'callbackCallerWaiting',
    });
  });

  it('removes the callback when an agent answers first', async () => {
    const {driver, carrier, maya, callId, listCallbacks} = await createOfferContext();
    await driver.requestStatus(maya, 'available');

    await driver.answerCall(maya, callId);

    expect(await listCallbacks()).toEqual([]);
    expect(carrier.getLeg(callId).promptText).toBeNull();
  });

  it('waits while an agent is ringing', async () => {
    const {driver, workspace, advanceClock, maya} = await createQueueTestContext({
      queue: {maxWaitSeconds: 10},
    });
    const callId = await driver.receiveCall();

    await advanceClock(15 * SECOND_MS);
    expect(await workspace.listDocuments('callbacks')).toHaveLength(0);

    await driver.declineCall(maya, callId);
    expect(await workspace.listDocuments('callbacks')).toHaveLength(1);
  });
});

describe('a customer who calls again', () => {
  it('keeps one callback with the original queue entry', async () => {
    const {driver, advanceClock, callId, listCallbacks} = await createOfferContext();
    await driver.hangUpCustomer(callId);
    const {startedAt} = await driver.getCall(callId);

    const secondCallId = await driver.receiveCall();
    await advanceClock(30 * SECOND_MS);
    await driver.pressDigits(secondCallId, '1');

    expect(await listCallbacks()).toMatchObject([{state: 'pending', requestedAt: startedAt}]);
  });

  it('closes their callback by being answered', async () => {
    const {driver, maya, callId, listCallbacks} = await createOfferContext();
    await driver.hangUpCustomer(callId);
    await driver.requestStatus(maya, 'available');

    await driver.connectCall(maya);

    expect(await listCallbacks()).toMatchObject([{state: 'done'}]);
  });
});

describe('an offer to a customer whose callback is being dialed', () => {
  /** The third attempt rings while the customer, who has called again, hears the offer. */
  async function createClaimedOfferContext() {
    const context = await createQueueTestContext({
      agent: {status: 'away'},
      queue: {maxWaitSeconds: 10},
    });
    const callback = buildCallback({attemptCount: 2});
    await context.workspace.setDocument('callbacks', callback.id, callback);
    const outboundCallId = await context.driver.claimCallback(context.maya, callback.id);
    const inboundCallId = await context.driver.receiveCall();
    await context.advanceClock(10 * SECOND_MS);
    const getCallback = () => context.workspace.getDocument('callbacks', callback.id);
    return {...context, outboundCallId, inboundCallId, getCallback};
  }

  it('blocks the next claim while they stay in the queue', async () => {
    const {driver, outboundCallId, inboundCallId, getCallback} = await createClaimedOfferContext();

    await driver.resolveDial(outboundCallId, 'busy');

    expect(await getCallback()).toMatchObject({state: 'pending', waitingCallId: inboundCallId});
  });

  it('keeps the callback open after 1, although the last attempt then fails', async () => {
    const {driver, outboundCallId, inboundCallId, getCallback} = await createClaimedOfferContext();
    await driver.pressDigits(inboundCallId, '1');

    await driver.resolveDial(outboundCallId, 'busy');

    expect(await getCallback()).toMatchObject({state: 'pending', waitingCallId: null});
  });
});

describe('a customer with a scheduled and an offered callback in one queue', () => {
  async function createTwoCallbackContext() {
    const context = await createQueueTestContext({queue: {maxWaitSeconds: 10}});
    const {driver, workspace, clock, advanceClock, maya} = context;
    await driver.completeCall(maya, {callbackAt: clock.now() + DAY_MS});
    await driver.requestStatus(maya, 'away');
    const callId = await driver.receiveCall();
    await advanceClock(10 * SECOND_MS);
    await driver.hangUpCustomer(callId);
    return {...context, listCallbacks: () => workspace.listDocuments('callbacks')};
  }

  it('keeps the scheduled one when they answer the offered one', async () => {
    const {driver, maya, listCallbacks} = await createTwoCallbackContext();
    const callbackId = getCallbackId('queue', 'support', CUSTOMER_PHONE);

    await driver.resolveDial(await driver.claimCallback(maya, callbackId), 'answer');

    expect(await listCallbacks()).toMatchObject([
      {kind: 'queue', state: 'done', attemptCount: 1},
      {kind: 'scheduled', state: 'pending'},
    ]);
  });

  it('has neither left when they answer the scheduled one', async () => {
    const {driver, maya, listCallbacks} = await createTwoCallbackContext();
    const callbackId = getCallbackId('scheduled', 'support', CUSTOMER_PHONE);

    await driver.resolveDial(await driver.claimCallback(maya, callbackId), 'answer');

    expect(await listCallbacks()).toMatchObject([
      {kind: 'queue', state: 'done'},
      {kind: 'scheduled', state: 'done'},
    ]);
  });
});
