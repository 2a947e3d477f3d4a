import {buildPlan} from '@dev/builders/workspace';
import {createCallTestContext, createQueueTestContext, CUSTOMER_PHONE} from '@dev/testing/calls';

const SYDNEY_PHONE = '+61491570156';

describe('placeCall', () => {
  it('dials only once the agent’s audio has connected', async () => {
    const {driver, carrier, runCommand, maya} = await createQueueTestContext();

    const session = await runCommand(maya, 'placeCall', {callId: 'call', to: CUSTOMER_PHONE});
    expect(carrier.listLegs({kind: 'outgoing'})).toEqual([]);

    await driver.connectAudio(session);
    expect(carrier.listLegs({kind: 'outgoing'})).toMatchObject([{to: CUSTOMER_PHONE}]);
  });

  it('connects, announces the recording and records when the customer answers', async () => {
    const {driver, maya} = await createQueueTestContext();
    const callId = await driver.placeCall(maya);

    await driver.resolveDial(callId, 'answer');

    expect(await driver.getCall(callId)).toMatchObject({
      state: 'active',
      visits: [{kind: 'outbound'}],
    });
    expect(await driver.getCustomerLeg(callId)).toMatchObject({
      audibleLegIds: [(await driver.getAppLeg(maya, callId)).legId],
      promptText: 'This call may be recorded.',
      recordingState: 'recording',
    });
  });

  it.each([
    [undefined, '+493023125000'],
    ['london', '+442079460100'],
  ])('calls Germany with callerIdNumberId %s from %s', async (callerIdNumberId, expectedFrom) => {
    const {driver, workspace, maya} = await createQueueTestContext();
    await workspace.addNumber({id: 'berlin', e164: '+493023125000', country: 'DE'});

    const callId = await driver.placeCall(maya, {callerIdNumberId});

    expect((await driver.getCustomerLeg(callId)).from).toBe(expectedFrom);
  });

  it.each([
    ['busy', 'missed', 'busy'],
    ['failed', 'failed', 'failed'],
    ['refused', 'failed', 'failed'],
  ] as const)(
    'releases the agent without wrap-up when %s',
    async (dialOutcome, state, endReason) => {
      const {driver, carrier, maya} = await createQueueTestContext();
      carrier.setDefaultBehavior({dialOutcome});

      const callId = await driver.placeCall(maya);

      expect(await driver.getCall(callId)).toMatchObject({
        state,
        endReason,
        participantIds: ['maya'],
      });
      expect(await driver.getUser(maya)).toMatchObject({status: 'available', activeCallId: null});
      expect(carrier.listLegs({isActive: true})).toEqual([]);
    },
  );

  it('places and counts one call for a double tap', async () => {
    const {workspace, runCommand, maya} = await createQueueTestContext();
    const input = {callId: 'call', to: CUSTOMER_PHONE};

    await Promise.all([runCommand(maya, 'placeCall', input), runCommand(maya, 'placeCall', input)]);

    expect(await workspace.listDocuments('calls')).toHaveLength(1);
    expect(await workspace.listDocuments('dailyUsage')).toEqual([{callCount: 1}]);
  });

  it('gives no session for another agent’s callId', async () => {
    const {driver, maya} = await createQueueTestContext();
    const callId = await driver.placeCall(maya);
    const tom = await driver.addAgent({id: 'tom'});

    await expect(driver.placeCall(tom, {callId})).rejects.toMatchObject({code: 'callNotActive'});
  });

  it('refuses an agent who is being rung', async () => {
    const {driver, maya} = await createQueueTestContext();
    await driver.receiveCall();

    await expect(driver.placeCall(maya)).rejects.toMatchObject({code: 'alreadyInCall'});
  });

  it('refuses a workspace without a number', async () => {
    const {driver} = await createCallTestContext();

    await expect(driver.placeCall(await driver.addAgent())).rejects.toMatchObject({
      code: 'noVoiceNumber',
    });
  });

  it.each([
    ['+449098790123', 'premiumNumber'],
    ['+12125550123', 'countryBlocked'],
    [CUSTOMER_PHONE, 'doNotCall'],
  ])('refuses %s with %s', async (to, code) => {
    const {driver, workspace, maya} = await createQueueTestContext({
      settings: {blockedCountries: ['US']},
    });
    await workspace.setDocument('phoneConsents', CUSTOMER_PHONE, {doNotCall: true});

    await expect(driver.placeCall(maya, {to})).rejects.toMatchObject({code});
  });

  it('refuses a call past the daily limit', async () => {
    const limits = {...buildPlan().limits, dailyCallCount: 1};
    const {driver, maya} = await createQueueTestContext({plan: {limits}});
    await driver.endCall(maya, await driver.placeCall(maya));

    await expect(driver.placeCall(maya)).rejects.toMatchObject({code: 'dailyCallLimitReached'});
  });

  it('needs confirmation outside the contact’s calling hours', async () => {
    const {driver, workspace, maya} = await createQueueTestContext();
    await workspace.addContact({phone: SYDNEY_PHONE, timezone: 'Australia/Sydney'});

    await expect(driver.placeCall(maya, {to: SYDNEY_PHONE})).rejects.toMatchObject({
      code: 'outsideCallingHours',
      params: {localTime: '02:00'},
    });

    const callId = await driver.placeCall(maya, {to: SYDNEY_PHONE, isOutsideHoursConfirmed: true});
    expect((await driver.getCustomerLeg(callId)).state).toBe('ringing');
  });
});
