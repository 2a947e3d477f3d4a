import {createAutoDialerTestContext, getLeadPhone} from '@dev/testing/createDialerTestContext';
import {MINUTE_MS} from '@domain';

import {runDialer} from './run/runDialer';

describe('pacing', () => {
  it('keeps ready agents times ratio calls in flight', async () => {
    const dialer = await createAutoDialerTestContext({leadCount: 6, session: {dialRatio: 1.5}});
    await dialer.startDialing(dialer.maya);
    await dialer.startDialing(dialer.tom);

    await dialer.resolveNextDial('busy');

    expect(await dialer.listRingingContactIds()).toEqual(['lead-1', 'lead-2', 'lead-3']);
  });

  it('does not exceed the ratio under concurrent runs', async () => {
    const dialer = await createAutoDialerTestContext({leadCount: 8});
    await dialer.startDialing(dialer.maya);
    await dialer.workspace.updateDocument('dialerSessions', dialer.sessionId, {dialRatio: 3});

    await Promise.all([1, 2, 3].map(() => runDialer(dialer.workspaceContext, dialer.sessionId)));

    expect(await dialer.listRingingContactIds()).toEqual(['lead-0', 'lead-1', 'lead-2']);
  });

  it('drops to ratio 1 while abandons exceed 2.5%', async () => {
    const dialer = await createAutoDialerTestContext({session: {dialRatio: 3}});
    const counters = {dialed: 90, connected: 38, abandoned: 1, converted: 0};
    await dialer.workspace.updateDocument('dialerSessions', dialer.sessionId, {counters});

    await dialer.startDialing(dialer.maya);

    expect(await dialer.listRingingContactIds()).toEqual(['lead-0']);
  });

  it('stops at the daily limit until local midnight', async () => {
    const limits = {seatCount: 5, numberCount: 5, dailyCallCount: 1, dailyMessageCount: 1};
    const dialer = await createAutoDialerTestContext({
      plan: {limits},
      workspace: {timezone: 'Europe/London'},
    });
    await dialer.startDialing(dialer.maya);

    await dialer.resolveNextDial('busy');

    expect((await dialer.getStatus()).wait).toEqual({
      reason: 'dailyLimit',
      resumesAt: Date.parse('2027-01-13T00:00:00Z'),
    });
  });

  it('gives a freed agent the waiting inbound caller instead of a lead', async () => {
    const {driver, maya, ...dialer} = await createAutoDialerTestContext();
    await driver.addQueueWithNumber({memberIds: [maya.id]});
    await dialer.startDialing(maya);
    const leadCallId = await dialer.resolveNextDial('answer');
    const inboundCallId = await driver.receiveCall();

    await driver.endCall(maya, leadCallId);
    await driver.saveWrapUp(maya, leadCallId);

    expect(await driver.getRingingAgentId(inboundCallId)).toBe('maya');
    expect(await dialer.listRingingContactIds()).toEqual([]);
    expect((await dialer.getStatus()).wait?.reason).toBe('inboundCallers');
  });
});

describe('an answered lead', () => {
  it('goes to the agent with the highest sale probability', async () => {
    const dialer = await createAutoDialerTestContext();
    const agents = [
      {id: 'maya', sampleCount: 50, weights: [0]},
      {id: 'tom', sampleCount: 50, weights: [Math.log(9)]},
    ];
    const model = {features: [], teamWeights: [0], agents};
    await dialer.workspace.setDocument('saleModels', 'current', {hasNewSamples: false, model});
    await dialer.startDialing(dialer.maya);
    await dialer.startDialing(dialer.tom);

    const call = await dialer.driver.getCall(await dialer.resolveNextDial('answer'));

    expect(call).toMatchObject({agentId: 'tom', saleProbability: expect.closeTo(0.5)});
  });

  it('is abandoned with a notice and counted after 2 s without an agent', async () => {
    const {driver, clock, ...dialer} = await createAutoDialerTestContext({session: {dialRatio: 2}});
    await dialer.startDialing(dialer.maya);
    await dialer.resolveNextDial('answer');
    const answeredAt = clock.now();

    const callId = await dialer.resolveNextDial('answer');

    expect(clock.now() - answeredAt).toBe(2000);
    expect((await driver.getCustomerLeg(callId)).promptText).toContain('a call from Northwind');
    expect((await dialer.getSession()).counters).toMatchObject({connected: 1, abandoned: 1});
  });

  it('records its disposition and a training sample', async () => {
    const {driver, maya, ...dialer} = await createAutoDialerTestContext({leadCount: 1});
    await dialer.startDialing(maya);
    const callId = await dialer.resolveNextDial('answer');
    await driver.endCall(maya, callId);

    await driver.saveWrapUp(maya, callId, {disposition: 'sale'});

    expect(await dialer.listLeads()).toMatchObject([{attempts: [{callId, disposition: 'sale'}]}]);
    expect((await dialer.getSession()).counters.converted).toBe(1);
    expect(await dialer.workspace.listDocuments('saleSamples')).toMatchObject([
      {agentId: 'maya', isConversion: true, features: ['tag:lead', 'country:DE', 'firstCall:true']},
    ]);
  });
});

describe('lead selection', () => {
  it('retries an answering machine after the delay, up to maxAttempts', async () => {
    const session = {maxAttempts: 2, retryDelayMinutes: 15} as const;
    const dialer = await createAutoDialerTestContext({leadCount: 1, session});
    await dialer.startDialing(dialer.maya);
    await dialer.resolveNextDial('machine');
    expect((await dialer.getStatus()).wait?.reason).toBe('retryDelay');

    await dialer.advanceClock(15 * MINUTE_MS);
    await dialer.resolveNextDial('noAnswer');

    expect(await dialer.listLeads()).toMatchObject([
      {state: 'unreached', attempts: [{result: 'answeringMachine'}, {result: 'noAnswer'}]},
    ]);
    expect((await dialer.getSession()).state).toBe('finished');
  });

  it('reports that all 4 leads are outside calling hours, and resumes at 08:00', async () => {
    const resumesAt = Date.parse('2027-01-12T08:00:00+01:00');
    const dialer = await createAutoDialerTestContext({now: resumesAt - 20 * MINUTE_MS});
    await dialer.startDialing(dialer.maya);
    expect(await dialer.getStatus()).toMatchObject({
      wait: {reason: 'outsideHours', resumesAt},
      outsideHoursCount: 4,
      inFlightCount: 0,
    });

    await dialer.advanceClock(20 * MINUTE_MS);

    expect(await dialer.listRingingContactIds()).toEqual(['lead-0']);
  });

  it('passes over a contact who has moved to a time zone at night', async () => {
    const dialer = await createAutoDialerTestContext();
    await dialer.workspace.updateDocument('contacts', 'lead-0', {timezone: 'Asia/Tokyo'});

    await dialer.startDialing(dialer.maya);

    expect(await dialer.listRingingContactIds()).toEqual(['lead-1']);
    expect((await dialer.getStatus()).outsideHoursCount).toBe(1);
  });

  it('excludes a number that was put on the do-not-call list since', async () => {
    const dialer = await createAutoDialerTestContext({leadCount: 2});
    await dialer.workspace.setDocument('phoneConsents', getLeadPhone(0), {doNotCall: true});

    await dialer.startDialing(dialer.maya);

    expect(await dialer.listLeads()).toMatchObject([{exclusion: 'doNotCall'}, {state: 'dialing'}]);
  });
});
