import {FieldValue} from 'firebase-admin/firestore';

import {createQueueTestContext} from '@dev/testing/calls';

describe('a CallObserver', () => {
  it('commits its writes once per change under duplicated events', async () => {
    const {driver, carrier, server, firestore, maya} = await createQueueTestContext();
    const counterRef = firestore.doc('counters/endedCalls');
    server.context.callObservers.push({
      addWrites(_context, {previous, next}, batch) {
        if (!previous?.endedAt && next.endedAt) {
          batch.set(counterRef, {count: FieldValue.increment(1)}, {merge: true});
        }
      },
    });
    carrier.setFaults({duplicateRate: 1});

    await driver.hangUpCustomer(await driver.connectCall(maya));

    expect((await counterRef.get()).data()).toEqual({count: 1});
  });

  it('cannot fail the call from afterCommit', async () => {
    const {driver, server, logEntries, maya} = await createQueueTestContext();
    server.context.callObservers.push({
      afterCommit: () => Promise.reject(new Error('CRM is down')),
    });

    const callId = await driver.connectCall(maya);

    expect((await driver.getCall(callId)).state).toBe('active');
    expect(logEntries[0]?.message).toBe(`afterCommit failed for call ${callId}`);
  });

  it('does not delay the ring while afterCommit is pending', async () => {
    const {driver, server} = await createQueueTestContext();
    let resolveRing: () => void;
    const ring = new Promise<void>(resolve => (resolveRing = resolve));
    server.context.callObservers.push({
      afterCommit: async (_context, {next}) => (next.offer ? resolveRing() : ring),
    });

    const callId = await driver.receiveCall();

    expect(await driver.getRingingAgentId(callId)).toBe('maya');
  });
});
