import {createQueueTestContext, CUSTOMER_PHONE} from '@dev/testing/calls';
import {SECOND_MS} from '@domain';

import {abandonLead, connectLead, dialLead} from './leadCalls';

const CALL_ID = 'lead-call';
const STANDING_LEG = {id: 'standing-leg', clientReference: 'northwind/dialer-seat'};
const MATCH = {userId: 'maya', standingLeg: STANDING_LEG, saleProbability: 0.6};

/** maya has a standing leg, and a lead's phone is ringing. */
async function createLeadContext() {
  const context = await createQueueTestContext();
  const {id: legId, clientReference} = STANDING_LEG;
  const session = await context.telephony.createVoiceSession({
    legId,
    clientReference,
    commandId: legId,
  });
  await context.driver.connectAudio(session);
  await dialLead(context.workspaceContext, {
    callId: CALL_ID,
    to: CUSTOMER_PHONE,
    fields: {dialer: {sessionId: 'january', leadId: 'lena', mode: 'auto', attemptNumber: 1}},
  });
  return context;
}

describe('a lead dialed without an agent', () => {
  it('is dropped when a machine answers', async () => {
    const {driver} = await createLeadContext();

    await driver.resolveDial(CALL_ID, 'machine');

    expect((await driver.getCall(CALL_ID)).endReason).toBe('answeringMachine');
    expect((await driver.getCustomerLeg(CALL_ID)).state).toBe('ended');
  });

  it('joins the agent’s standing leg without ringing', async () => {
    const {driver, workspaceContext, maya} = await createLeadContext();
    await driver.resolveDial(CALL_ID, 'answer');

    expect(await connectLead(workspaceContext, CALL_ID, MATCH)).toBe('connected');

    expect((await driver.getCustomerLeg(CALL_ID)).audibleLegIds).toEqual(['standing-leg']);
    expect(await driver.getUser(maya)).toMatchObject({activeCallId: CALL_ID, activity: 'onCall'});
    expect(await driver.getCall(CALL_ID)).toMatchObject({
      saleProbability: 0.6,
      dialer: {leadId: 'lena'},
    });
  });

  it('returns the standing leg to its owner when the call ends', async () => {
    const {driver, carrier, server, workspaceContext, maya} = await createLeadContext();
    await driver.resolveDial(CALL_ID, 'answer');
    await connectLead(workspaceContext, CALL_ID, MATCH);

    await driver.endCall(maya, CALL_ID);
    await server.reconcileState();

    expect(carrier.getLeg('standing-leg')).toMatchObject({
      state: 'answered',
      conference: null,
      isTranscribing: false,
      clientReference: 'northwind/dialer-seat',
    });
  });

  it('is not connected to an agent whom an inbound call rings', async () => {
    const {driver, workspaceContext} = await createLeadContext();
    await driver.resolveDial(CALL_ID, 'answer');
    await driver.receiveCall();

    expect(await connectLead(workspaceContext, CALL_ID, MATCH)).toBe('agentUnavailable');
  });

  it('hears a notice that names the business when abandoned', async () => {
    const {driver, workspaceContext} = await createLeadContext();
    await driver.resolveDial(CALL_ID, 'answer');

    await abandonLead(workspaceContext, CALL_ID);

    expect((await driver.getCustomerLeg(CALL_ID)).promptText).toContain('a call from Northwind');
    expect(await connectLead(workspaceContext, CALL_ID, MATCH)).toBe('leadUnavailable');
  });

  it('is abandoned when nothing connects it', async () => {
    const {driver, advanceClock} = await createLeadContext();
    await driver.resolveDial(CALL_ID, 'answer');

    await advanceClock(20 * SECOND_MS);

    expect((await driver.getCall(CALL_ID)).endReason).toBe('leadAbandoned');
  });
});
