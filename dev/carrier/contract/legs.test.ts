import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {
  buildCommand,
  buildDialCommand,
  BUSINESS_NUMBER,
  connectAppLeg,
  CUSTOMER_NUMBER,
  startAnsweredCall,
} from '../testing/testCalls';

describeCarriers('legs', carrier => {
  it('reports a withheld caller with a null from', async () => {
    const legId = await carrier.control.placeCall({from: null, to: BUSINESS_NUMBER});

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.incoming', legId, from: null, to: BUSINESS_NUMBER, clientReference: null},
    ]);
  });

  it('echoes the commandId in its own event and the clientReference in every later one', async () => {
    const legId = await carrier.control.placeCall({from: CUSTOMER_NUMBER, to: BUSINESS_NUMBER});

    await carrier.telephony.answerLeg({legId, commandId: 'answer', clientReference: 'w/call'});
    await carrier.control.hangUp(legId);

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.incoming'},
      {type: 'leg.answered', commandId: 'answer', clientReference: 'w/call'},
      {type: 'leg.ended', reason: 'hangup', commandId: null, clientReference: 'w/call'},
    ]);
  });

  it('rejects a command on an ended leg with notFound', async () => {
    const legId = await startAnsweredCall(carrier);
    await carrier.control.hangUp(legId);

    const result = carrier.telephony.setHold(buildCommand({legId, isHeld: true}));

    await expect(result).rejects.toMatchObject({code: 'notFound'});
  });

  it('lists only the legs that have not ended', async () => {
    const endedLegId = await startAnsweredCall(carrier);
    const legId = await startAnsweredCall(carrier);
    await carrier.telephony.endLeg(buildCommand({legId: endedLegId}));

    expect(await carrier.telephony.listActiveLegs({})).toMatchObject([{legId, kind: 'incoming'}]);
  });

  it('ends an unanswered outgoing leg at its ring timeout', async () => {
    await carrier.telephony.dialLeg(buildDialCommand({ringTimeoutSeconds: 15}));

    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.ringing'},
      {type: 'leg.ended', reason: 'noAnswer', occurredAt: 15_000},
    ]);
  });

  it('keeps an answered outgoing leg past its ring timeout', async () => {
    await carrier.telephony.dialLeg(buildDialCommand({legId: 'outgoing'}));

    await carrier.control.resolveDial('outgoing', 'answer');
    carrier.clock.advanceTo(60_000);

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.ringing'},
      {type: 'leg.answered'},
    ]);
  });

  it.each([
    ['busy', {type: 'leg.ended', reason: 'busy'}],
    ['failed', {type: 'leg.ended', reason: 'failed'}],
    ['answer', {type: 'leg.classified', result: 'human'}],
    ['machine', {type: 'leg.classified', result: 'machine'}],
  ] as const)('applies the scripted dial outcome %s', async (dialOutcome, expected) => {
    await carrier.control.setNumberBehavior(CUSTOMER_NUMBER, {dialOutcome, ringDurationMs: 3000});
    await carrier.telephony.dialLeg(buildDialCommand({detectMachine: true}));

    carrier.clock.advanceTo(5000);

    expect((await carrier.takeEvents()).at(-1)).toMatchObject({...expected, occurredAt: 3000});
  });

  it('ends an app leg whose voice session expires unused', async () => {
    const {expiresAt} = await carrier.telephony.createVoiceSession(buildCommand({legId: 'agent'}));

    carrier.clock.advanceTo(expiresAt);

    expect(await carrier.takeEvents()).toMatchObject([{type: 'leg.ended', reason: 'noAnswer'}]);
  });

  it('accepts a voice session token once', async () => {
    const {token} = await carrier.telephony.createVoiceSession(buildCommand({legId: 'agent'}));
    await carrier.control.connectVoiceSession(token);

    const result = carrier.control.connectVoiceSession(token);

    await expect(result).rejects.toMatchObject({code: 'refused'});
  });

  it('restores lost media through a new voice session', async () => {
    await connectAppLeg(carrier, 'agent');
    await carrier.control.dropMedia('agent');

    await connectAppLeg(carrier, 'agent');
    carrier.clock.advanceTo(120_000);

    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.answered'},
      {type: 'leg.mediaLost'},
      {type: 'leg.mediaRestored'},
    ]);
  });

  it('ends an app leg whose media stays lost', async () => {
    await connectAppLeg(carrier, 'agent');
    await carrier.control.dropMedia('agent');

    carrier.clock.advanceTo(60_000);

    expect(await carrier.control.getLeg('agent')).toMatchObject({endReason: 'failed'});
  });
});
