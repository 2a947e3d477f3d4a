import {createAutoDialerTestContext} from '@dev/testing/createDialerTestContext';
import {MINUTE_MS} from '@domain';

import {getCollection} from '../server';

describe('the standing leg', () => {
  it('stays open for the last call of a finished session, and ends with it', async () => {
    const {driver, maya, ...dialer} = await createAutoDialerTestContext({leadCount: 1});
    await dialer.startDialing(maya);
    const callId = await dialer.resolveNextDial('answer');
    expect(dialer.listStandingLegIds()).toHaveLength(1);

    await driver.endCall(maya, callId);

    expect(dialer.listStandingLegIds()).toEqual([]);
  });

  it('takes a call that was ringing when the agent paused', async () => {
    const {driver, maya, ...dialer} = await createAutoDialerTestContext();
    await dialer.startDialing(maya);
    await dialer.runCommand(maya, 'pauseDialing', {isImmediate: false});

    const callId = await dialer.resolveNextDial('answer');

    expect((await driver.getCall(callId)).agentId).toBe('maya');
  });

  it('ends once the calls of a paused session have stopped ringing', async () => {
    const {alex, sessionId, ...dialer} = await createAutoDialerTestContext();
    await dialer.startDialing(dialer.maya);
    await dialer.runCommand(alex, 'pauseDialerSession', {sessionId});

    await dialer.resolveNextDial('noAnswer');

    expect(dialer.listStandingLegIds()).toEqual([]);
    expect(await dialer.getSession()).toMatchObject({state: 'paused', counters: {dialed: 1}});
  });

  it('gets no calls while its audio is lost, and does after a renewal', async () => {
    const {driver, carrier, maya, ...dialer} = await createAutoDialerTestContext();
    await dialer.startDialing(maya);
    dialer.listStandingLegIds().forEach(legId => carrier.dropMedia(legId));
    await dialer.flushPendingEvents();
    await dialer.resolveNextDial('busy');
    expect(await dialer.listRingingContactIds()).toEqual([]);

    const legId = await driver.connectAudio(await dialer.runCommand(maya, 'renewDialerLeg', {}));

    expect(dialer.listStandingLegIds()).toEqual([legId]);
    expect(await dialer.listRingingContactIds()).toEqual(['lead-1']);
  });
});

describe('reconcileState', () => {
  it('starts dialing after a lost leg.answered', async () => {
    const dialer = await createAutoDialerTestContext();
    dialer.carrier.dropNextEvent('leg.answered');
    await dialer.startDialing(dialer.maya);

    await dialer.server.reconcileState();

    expect(await dialer.listRingingContactIds()).toEqual(['lead-0']);
  });

  it('dials a lead whose handler died after reserving it', async () => {
    const {workspace, clock, ...dialer} = await createAutoDialerTestContext({leadCount: 1});
    const reservation = {state: 'reserved', reservedAt: clock.now()} as const;
    await workspace.updateDocument('dialerLeads', 'january:00000', reservation);
    await dialer.startDialing(dialer.maya);
    await dialer.advanceClock(MINUTE_MS);

    await dialer.server.reconcileState();
    await dialer.flushPendingEvents();

    expect(await dialer.listRingingContactIds()).toEqual(['lead-0']);
  });

  it('ends the leg of a removed member', async () => {
    const dialer = await createAutoDialerTestContext();
    await dialer.startDialing(dialer.maya);
    await getCollection(dialer.workspace, 'users').doc('maya').delete();

    await dialer.server.reconcileState();

    expect(dialer.listStandingLegIds()).toEqual([]);
  });

  it('pauses the session after the plan has lost the dialer', async () => {
    const dialer = await createAutoDialerTestContext({contact: {timezone: 'Asia/Tokyo'}});
    await dialer.startDialing(dialer.maya);
    await dialer.workspace.updateDocument('plan', 'current', {features: []});

    await dialer.server.reconcileState();

    expect((await dialer.getSession()).state).toBe('paused');
  });
});

it("connects an agent's leg although a colleague's call has the agent's id", async () => {
  const {driver, maya, tom, workspace, startDialing} = await createAutoDialerTestContext();
  await driver.placeCall(tom, {callId: maya.id});

  await startDialing(maya);

  expect((await workspace.getDocument('dialerAgents', maya.id))?.leg?.isConnected).toBe(true);
});
