import {createQueueTestContext, CUSTOMER_PHONE} from '@dev/testing/calls';
import {getWrapUpId, SECOND_MS} from '@domain';

async function createWrapUpContext() {
  const context = await createQueueTestContext();
  await context.workspace.addContact();
  const callId = await context.driver.connectCall(context.maya);
  await context.advanceClock(45 * SECOND_MS);
  await context.driver.endCall(context.maya, callId);
  return {...context, callId};
}

describe('wrap-up', () => {
  it('stores the disposition and note and releases the agent', async () => {
    const {driver, maya, callId} = await createWrapUpContext();

    await driver.saveWrapUp(maya, callId, {disposition: 'followUp', note: 'Sent the quote.'});

    expect(await driver.getCall(callId)).toMatchObject({
      state: 'ended',
      disposition: 'followUp',
      note: 'Sent the quote.',
      durationSeconds: 45,
    });
    expect(await driver.getUser(maya)).toMatchObject({status: 'available', activeCallId: null});
  });

  it('returns the agent to the status that they last chose', async () => {
    const {driver, maya, callId} = await createWrapUpContext();

    await driver.requestStatus(maya, 'away');
    expect((await driver.getUser(maya)).status).toBe('busy');

    await driver.saveWrapUp(maya, callId);
    expect((await driver.getUser(maya)).status).toBe('away');
  });

  it('records "none" after 120 s', async () => {
    const {driver, advanceClock, callId} = await createWrapUpContext();

    await advanceClock(120 * SECOND_MS);

    expect(await driver.getCall(callId)).toMatchObject({state: 'ended', disposition: 'none'});
  });

  it('lets a late save replace "none" without touching the agent’s next call', async () => {
    const {driver, advanceClock, maya, callId} = await createWrapUpContext();
    await advanceClock(200 * SECOND_MS);
    const nextCallId = await driver.connectCall(maya);

    await driver.saveWrapUp(maya, callId, {disposition: 'sale', note: 'Late note'});

    expect(await driver.getCall(callId)).toMatchObject({
      disposition: 'sale',
      note: 'Late note',
      visits: [{handling: {wrapUpSeconds: 120, isConversion: true}}],
    });
    expect(await driver.getUser(maya)).toMatchObject({
      activeCallId: nextCallId,
      activity: 'onCall',
    });
  });

  it('keeps the note of an unknown disposition', async () => {
    const {driver, maya, callId} = await createWrapUpContext();

    await driver.saveWrapUp(maya, callId, {disposition: 'unknown', note: 'Keep this.'});

    expect(await driver.getCall(callId)).toMatchObject({disposition: 'none', note: 'Keep this.'});
  });

  it('puts the number on the do-not-call list for that disposition', async () => {
    const {driver, workspace, maya, callId} = await createWrapUpContext();

    await driver.saveWrapUp(maya, callId, {disposition: 'doNotCall'});

    expect(await workspace.getDocument('phoneConsents', CUSTOMER_PHONE)).toEqual({doNotCall: true});
  });

  it('summarizes the call on the contact without the note', async () => {
    const {driver, workspace, maya, callId} = await createWrapUpContext();

    await driver.saveWrapUp(maya, callId, {note: 'Private'});

    expect((await workspace.getDocument('contacts', 'lena'))?.lastCall).toEqual({
      callId,
      at: (await driver.getCall(callId)).answeredAt,
      agentId: 'maya',
      agentName: 'Maya Okafor',
      queueName: 'Support',
      durationSeconds: 45,
      disposition: 'resolved',
    });
  });

  it('keeps a newer call’s summary after a late save', async () => {
    const {driver, workspace, advanceClock, maya, callId} = await createWrapUpContext();
    await advanceClock(120 * SECOND_MS);
    const newerCallId = await driver.completeCall(maya);

    await driver.saveWrapUp(maya, callId);

    expect((await workspace.getDocument('contacts', 'lena'))?.lastCall?.callId).toBe(newerCallId);
  });

  it('is not closed by a repeated trigger of the agent’s earlier wrap-up in the same call', async () => {
    const {driver, server, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);
    await runCommand(maya, 'transferCall', {callId, target: {type: 'queue', id: 'support'}});
    await driver.saveWrapUp(maya, callId);
    await driver.answerCall(maya, callId);
    await driver.endCall(maya, callId);

    await server.runTrigger('wrapUpWritten', maya.workspaceId, getWrapUpId(callId, maya.id));

    expect((await driver.getUser(maya)).activity).toBe('wrapUp');
  });
});
