import {createQueueTestContext, CUSTOMER_PHONE, WORKSPACE_PHONE} from '@dev/testing/calls';
import {SECOND_MS} from '@domain';

import {commitCallEvent} from '../commit/commitCallEvent';

describe('duplicated and reordered events', () => {
  it.each([
    {order: ['answer', 'answer', 'hangUp', 'hangUp'], outcome: 'answered'},
    {order: ['hangUp', 'answer', 'hangUp', 'answer'], outcome: 'abandoned'},
  ])('leave the single outcome $outcome for $order', async ({order, outcome}) => {
    const {driver, carrier, telephony, server, runCommand, flushPendingEvents, maya} =
      await createQueueTestContext();
    const callId = await driver.receiveCall();
    const offerInput = await driver.getOfferInput(callId);
    carrier.hangUp(callId);
    const hangUpEvents = telephony.takePendingEvents();

    for (const step of order) {
      await Promise.allSettled([
        step === 'answer'
          ? runCommand(maya, 'answerCall', offerInput)
          : server.handleTelephonyEvents(hangUpEvents),
      ]);
    }
    await flushPendingEvents();

    expect(await driver.getCall(callId)).toMatchObject({
      phase: {name: 'ended'},
      visits: [{outcome}],
    });
    expect(carrier.listLegs({isActive: true})).toEqual([]);
  });

  it('ring no one when leg.ended overtakes leg.incoming', async () => {
    const {driver, carrier, telephony, server} = await createQueueTestContext();
    const callId = carrier.placeCall({from: CUSTOMER_PHONE, to: WORKSPACE_PHONE});
    carrier.hangUp(callId);

    for (const event of telephony.takePendingEvents().reverse()) {
      await server.handleTelephonyEvents([event]);
    }

    expect(await driver.getCall(callId)).toMatchObject({state: 'missed', visits: []});
  });
});

describe('a lost webhook', () => {
  it('leg.incoming: reconcileState adopts the leg', async () => {
    const {driver, carrier, server} = await createQueueTestContext();
    carrier.dropNextEvent('leg.incoming');
    const callId = await driver.receiveCall();

    await server.reconcileState();

    expect(await driver.getRingingAgentId(callId)).toBe('maya');
  });

  it('leg.incoming and leg.ended: reconcileState logs the missed call', async () => {
    const {driver, carrier, server} = await createQueueTestContext();
    carrier.setFaults({dropRate: 1});
    const callId = await driver.receiveCall();
    carrier.hangUp(callId);

    await server.reconcileState();

    expect(await driver.getCall(callId)).toMatchObject({state: 'missed', from: CUSTOMER_PHONE});
  });

  it('recording.ready: reconcileState stores the recording', async () => {
    const {driver, carrier, server, maya} = await createQueueTestContext();
    carrier.dropNextEvent('recording.ready');
    const callId = await driver.completeCall(maya, {talkSeconds: 3, wrapUpSeconds: 10});

    await server.reconcileState();

    expect(await driver.getCall(callId)).toMatchObject({
      recordingState: 'ready',
      recording: {durationMs: 3000},
      awaitsRecording: false,
    });
  });

  it('leg.ended: reconcileState ends the call', async () => {
    const {driver, carrier, server, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);
    carrier.dropNextEvent('leg.ended');
    carrier.dropNextEvent('recording.ready');
    await driver.hangUpCustomer(callId);

    await server.reconcileState();

    expect((await driver.getCall(callId)).state).toBe('wrapup');
  });

  it('leg.answered of the agent: the deadline connects instead of requeueing', async () => {
    const {driver, carrier, advanceClock, maya} = await createQueueTestContext();
    const callId = await driver.receiveCall();
    carrier.dropNextEvent('leg.answered');
    const agentLegId = await driver.answerCall(maya, callId);

    await advanceClock(15 * SECOND_MS);

    expect(carrier.getLeg(callId).audibleLegIds).toEqual([agentLegId]);
  });

  it('leg.answered of a dialed customer: the deadline keeps the call', async () => {
    const {driver, carrier, advanceClock, maya} = await createQueueTestContext();
    const callId = await driver.placeCall(maya);
    carrier.dropNextEvent('leg.answered');
    await driver.resolveDial(callId, 'answer');

    await advanceClock(40 * SECOND_MS);

    expect((await driver.getCall(callId)).state).toBe('active');
  });
});

describe('reconcileState', () => {
  it('applies a deadline whose timer was lost', async () => {
    const {driver, server, pendingTimers, advanceClock, maya} = await createQueueTestContext();
    await driver.receiveCall();
    pendingTimers.length = 0;
    await advanceClock(30 * SECOND_MS);

    await server.reconcileState();

    expect((await driver.getUser(maya)).statusReason).toBe('ringTimeout');
  });

  it('sends the commands of a handler that died after its commit', async () => {
    const {driver, carrier, server, workspaceContext, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);
    await commitCallEvent(workspaceContext, callId, {
      type: 'holdChanged',
      userId: 'maya',
      isHeld: true,
    });

    await server.reconcileState();

    expect(carrier.getLeg(callId).isHeld).toBe(true);
  });

  it('routes for a handler that died after its commit', async () => {
    const {driver, server, workspaceContext} = await createQueueTestContext();
    await driver.addAgent({id: 'tom', queueIds: ['support']});
    const {callId, offerId} = await driver.getOfferInput(await driver.receiveCall());
    await commitCallEvent(workspaceContext, callId, {
      type: 'offerDeclined',
      userId: 'maya',
      offerId,
    });

    await server.reconcileState();

    expect(await driver.getRingingAgentId(callId)).toBe('tom');
  });

  it('leaves a healthy call unchanged', async () => {
    const {driver, server, logEntries, maya} = await createQueueTestContext();
    const call = await driver.getCall(await driver.connectCall(maya));

    await server.reconcileState();

    expect(await driver.getCall(call.id)).toEqual(call);
    expect(logEntries).toEqual([]);
  });
});

describe('a carrier error', () => {
  it('does not delay the ring, and a timer sends the commands later', async () => {
    const {driver, carrier, advanceClock} = await createQueueTestContext();
    carrier.failNextCommand({name: 'answerLeg', code: 'unavailable', count: 3});

    const callId = await driver.receiveCall();
    expect(await driver.getRingingAgentId(callId)).toBe('maya');
    expect(carrier.getLeg(callId).state).toBe('ringing');

    await advanceClock(2 * SECOND_MS);
    expect(carrier.getLeg(callId)).toMatchObject({state: 'answered', isHeld: true});
  });

  it('dials once when the response is lost', async () => {
    const {driver, carrier, maya} = await createQueueTestContext();
    carrier.failNextCommand({name: 'dialLeg', code: 'unconfirmed'});

    await driver.placeCall(maya);

    expect(carrier.listLegs({kind: 'outgoing'})).toMatchObject([{state: 'ringing'}]);
  });

  it('never dials a call that was cancelled during the outage', async () => {
    const {driver, carrier, advanceClock, maya} = await createQueueTestContext();
    carrier.failNextCommand({name: 'dialLeg', code: 'unavailable', count: 3});

    await driver.endCall(maya, await driver.placeCall(maya));
    await advanceClock(10 * SECOND_MS);

    expect(carrier.listLegs({kind: 'outgoing'})).toEqual([]);
  });
});
