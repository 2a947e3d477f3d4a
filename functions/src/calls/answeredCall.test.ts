import {createQueueTestContext} from '@dev/testing/calls';

describe('a call to a queue', () => {
  it('rings the available agent, who may then read the call', async () => {
    const {driver, workspace, maya} = await createQueueTestContext();
    await workspace.addContact();

    const callId = await driver.receiveCall();

    expect(await driver.getUser(maya)).toMatchObject({activeCallId: callId, activity: 'ringing'});
    expect(await driver.getCall(callId)).toMatchObject({
      state: 'ringing',
      contactName: 'Lena Weber',
      queueName: 'Support',
      participantIds: ['maya'],
    });
  });

  it('becomes active and sets the agent busy when answered', async () => {
    const {driver, workspace, maya} = await createQueueTestContext();

    const callId = await driver.connectCall(maya);

    expect(await driver.getCall(callId)).toMatchObject({state: 'active', agentId: 'maya'});
    expect(await driver.getUser(maya)).toMatchObject({status: 'busy', activity: 'onCall'});
    expect(await workspace.listDocuments('queueEntries')).toEqual([]);
  });

  it('lets the customer and the agent hear each other', async () => {
    const {driver, carrier, maya} = await createQueueTestContext();
    const callId = await driver.receiveCall();

    const agentLegId = await driver.answerCall(maya, callId);

    expect(carrier.getLeg(callId).audibleLegIds).toEqual([agentLegId]);
    expect(carrier.getLeg(agentLegId).audibleLegIds).toEqual([callId]);
  });

  it('opens one leg when Answer is tapped twice', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext();
    const input = await driver.getOfferInput(await driver.receiveCall());

    await Promise.all([
      runCommand(maya, 'answerCall', input),
      runCommand(maya, 'answerCall', input),
    ]);

    expect(carrier.listLegs({kind: 'app'})).toHaveLength(1);
  });

  it('holds and resumes the customer', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);

    await runCommand(maya, 'setCallHold', {callId, isHeld: true});
    expect((await driver.getCall(callId)).state).toBe('hold');
    expect(carrier.getLeg(callId)).toMatchObject({isHeld: true, audibleLegIds: []});

    await runCommand(maya, 'setCallHold', {callId, isHeld: false});
    expect((await driver.getCall(callId)).state).toBe('active');
    expect(carrier.getLeg(callId).audibleLegIds).toHaveLength(1);
  });

  it('sends keypad digits to the customer', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);

    await runCommand(maya, 'sendCallDigits', {callId, digits: '42#'});

    expect(carrier.getLeg(callId).heardAudio.at(-1)).toMatchObject({type: 'digits', text: '42#'});
  });

  it('starts wrap-up and ends the agent leg when the customer hangs up', async () => {
    const {driver, carrier, maya} = await createQueueTestContext();
    const callId = await driver.connectCall(maya);

    await driver.hangUpCustomer(callId);

    expect(await driver.getCall(callId)).toMatchObject({
      state: 'wrapup',
      endReason: 'customerHangup',
    });
    expect((await driver.getUser(maya)).activity).toBe('wrapUp');
    expect(carrier.listLegs({isActive: true})).toEqual([]);
  });

  it('records wait, talk and wrap-up time in its visit', async () => {
    const {driver, maya} = await createQueueTestContext();

    const timing = {waitSeconds: 8, talkSeconds: 90, wrapUpSeconds: 15};
    const callId = await driver.completeCall(maya, {...timing, disposition: 'sale'});

    expect((await driver.getCall(callId)).visits).toMatchObject([
      {
        queueId: 'support',
        outcome: 'answered',
        waitSeconds: 8,
        serviceLevelSeconds: 20,
        rings: [{agentId: 'maya', result: 'answered'}],
        handling: {talkSeconds: 90, wrapUpSeconds: 15, isConversion: true},
      },
    ]);
  });

  it('leaves no leg, command or log entry behind', async () => {
    const {driver, carrier, workspace, logEntries, maya} = await createQueueTestContext();

    await driver.completeCall(maya);

    expect(carrier.listLegs({isActive: true})).toEqual([]);
    expect(await workspace.listDocuments('commandOutboxes')).toEqual([]);
    expect(logEntries).toEqual([]);
  });
});

describe('an agent who is not in the call', () => {
  it('cannot answer it', async () => {
    const {driver, runCommand} = await createQueueTestContext();
    const tom = await driver.addAgent({id: 'tom'});
    const input = await driver.getOfferInput(await driver.receiveCall());

    await expect(runCommand(tom, 'answerCall', input)).rejects.toMatchObject({
      code: 'offerExpired',
    });
  });

  it.each([
    ['endCall', 'permissionDenied'],
    ['reconnectCall', 'callNotActive'],
    ['setCallHold', 'callNotActive'],
    ['sendCallDigits', 'callNotActive'],
    ['setRecordingPaused', 'callNotActive'],
    ['transferCall', 'callNotActive'],
  ] as const)('is refused %s with %s', async (name, code) => {
    const {driver, runCommand, maya} = await createQueueTestContext();
    const tom = await driver.addAgent({id: 'tom'});
    const callId = await driver.connectCall(maya);
    const target = {type: 'queue', id: 'support'} as const;

    const result = runCommand(tom, name, {
      callId,
      isHeld: true,
      isPaused: true,
      digits: '1',
      target,
    });

    await expect(result).rejects.toMatchObject({code});
  });
});
