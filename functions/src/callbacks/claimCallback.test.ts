import {buildCallback} from '@dev/builders/calls';
import {createQueueTestContext, CUSTOMER_PHONE} from '@dev/testing/calls';
import {HOUR_MS, MINUTE_MS, SECOND_MS, type Callback} from '@domain';

async function createCallbackContext(overrides: Partial<Callback> = {}) {
  const context = await createQueueTestContext();
  const callback = buildCallback(overrides);
  await context.workspace.setDocument('callbacks', callback.id, callback);
  const getCallback = () => context.workspace.getDocument('callbacks', callback.id);
  return {...context, callbackId: callback.id, getCallback};
}

describe('claimCallback', () => {
  it('dials from the number that the customer called', async () => {
    const {driver, workspace, maya, callbackId, getCallback} = await createCallbackContext();
    await workspace.addNumber({id: 'berlin', e164: '+493023125000', country: 'DE'});

    const callId = await driver.claimCallback(maya, callbackId);

    expect(await driver.getCustomerLeg(callId)).toMatchObject({
      from: '+442079460100',
      to: CUSTOMER_PHONE,
    });
    expect(await getCallback()).toMatchObject({state: 'claimed', claimedBy: 'maya'});
  });

  it('lets exactly one of two simultaneous claims win', async () => {
    const {driver, workspace, runCommand, maya, callbackId} = await createCallbackContext();
    const tom = await driver.addAgent({id: 'tom', queueIds: ['support']});

    const results = await Promise.allSettled(
      [maya, tom].map(agent => runCommand(agent, 'claimCallback', {callbackId, callId: agent.id})),
    );

    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {code: 'callbackTaken'}},
    ]);
    expect(await workspace.listDocuments('calls')).toHaveLength(1);
  });

  it('is done when the customer answers', async () => {
    const {driver, maya, callbackId, getCallback} = await createCallbackContext();

    await driver.resolveDial(await driver.claimCallback(maya, callbackId), 'answer');

    expect(await getCallback()).toMatchObject({state: 'done'});
  });

  it('is pending again in 10 minutes when unanswered', async () => {
    const {driver, clock, maya, callbackId, getCallback} = await createCallbackContext();

    await driver.resolveDial(await driver.claimCallback(maya, callbackId), 'noAnswer');

    expect(await getCallback()).toMatchObject({
      state: 'pending',
      claimedBy: null,
      attemptCount: 1,
      dueAt: clock.now() + 10 * MINUTE_MS,
    });
  });

  it('fails after the third attempt', async () => {
    const {driver, maya, callbackId, getCallback} = await createCallbackContext({attemptCount: 2});

    await driver.resolveDial(await driver.claimCallback(maya, callbackId), 'busy');

    expect(await getCallback()).toMatchObject({state: 'failed', attemptCount: 3});
  });

  it('expires after 60 s if the agent’s audio never connects', async () => {
    const {driver, runCommand, advanceClock, maya, callbackId, getCallback} =
      await createCallbackContext();
    await runCommand(maya, 'claimCallback', {callbackId, callId: 'call'});

    await advanceClock(59 * SECOND_MS);
    expect(await getCallback()).toMatchObject({state: 'claimed'});

    await advanceClock(SECOND_MS);
    expect(await getCallback()).toMatchObject({state: 'pending', attemptCount: 0});
    expect((await driver.getUser(maya)).status).toBe('available');
  });

  it('fails a callback to a do-not-call number', async () => {
    const {driver, workspace, maya, callbackId, getCallback} = await createCallbackContext();
    await workspace.setDocument('phoneConsents', CUSTOMER_PHONE, {doNotCall: true});

    await expect(driver.claimCallback(maya, callbackId)).rejects.toMatchObject({code: 'doNotCall'});

    expect(await getCallback()).toMatchObject({state: 'failed'});
  });
});

it('schedules a callback that belongs to the agent from a wrap-up', async () => {
  const {driver, workspace, clock, maya} = await createQueueTestContext();
  const callbackAt = clock.now() + HOUR_MS;

  await driver.completeCall(maya, {callbackAt});

  expect(await workspace.listDocuments('callbacks')).toMatchObject([
    {kind: 'scheduled', state: 'pending', ownerId: 'maya', queueId: 'support', dueAt: callbackAt},
  ]);
});

describe('rescheduleCallback', () => {
  it('moves the agent’s own callback', async () => {
    const {runCommand, clock, maya, callbackId, getCallback} = await createCallbackContext({
      ownerId: 'maya',
    });
    const dueAt = clock.now() + HOUR_MS;

    await runCommand(maya, 'rescheduleCallback', {callbackId, dueAt});

    expect(await getCallback()).toMatchObject({state: 'pending', dueAt});
  });

  it.each([
    {fields: {ownerId: 'maya'}, delayMs: 0, code: 'callbackInPast'},
    {fields: {ownerId: 'tom'}, delayMs: HOUR_MS, code: 'permissionDenied'},
    {fields: {ownerId: 'maya', state: 'claimed'}, delayMs: HOUR_MS, code: 'callbackTaken'},
  ] as const)('refuses with $code', async ({fields, delayMs, code}) => {
    const {runCommand, clock, maya, callbackId} = await createCallbackContext(fields);

    const request = runCommand(maya, 'rescheduleCallback', {
      callbackId,
      dueAt: clock.now() + delayMs,
    });

    await expect(request).rejects.toMatchObject({code});
  });
});

describe('cancelCallback', () => {
  it('deletes the agent’s own callback', async () => {
    const {runCommand, maya, callbackId, getCallback} = await createCallbackContext({
      ownerId: 'maya',
    });

    await runCommand(maya, 'cancelCallback', {callbackId});

    expect(await getCallback()).toBeUndefined();
  });

  it('refuses another agent’s callback', async () => {
    const {runCommand, maya, callbackId} = await createCallbackContext({ownerId: 'tom'});

    await expect(runCommand(maya, 'cancelCallback', {callbackId})).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});
