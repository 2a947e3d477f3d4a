import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {buildSmsCommand, BUSINESS_NUMBER, CUSTOMER_NUMBER} from '../testing/testCalls';

describeCarriers('messages', carrier => {
  it.each([
    ['delivered', {state: 'delivered', failureReason: null}],
    ['filtered', {state: 'failed', failureReason: 'filtered'}],
  ] as const)('reports a %s message after reporting it sent', async (smsOutcome, expected) => {
    await carrier.control.setNumberBehavior(CUSTOMER_NUMBER, {smsOutcome});

    await carrier.telephony.sendSms({...buildSmsCommand(), commandId: 'text'});
    carrier.clock.advanceTo(1000);

    expect(await carrier.takeEvents()).toMatchObject([
      {commandId: 'text', state: 'sent'},
      {commandId: 'text', ...expected},
    ]);
  });

  it('reports an inbound message unchanged', async () => {
    const text = {from: CUSTOMER_NUMBER, to: BUSINESS_NUMBER, body: 'Arrêt 🛑'};

    await carrier.control.sendMessage(text);

    expect(await carrier.takeEvents()).toMatchObject([{type: 'sms.received', ...text}]);
  });

  it('runs concurrent commands with one commandId once', async () => {
    const command = buildSmsCommand();

    await Promise.all([carrier.telephony.sendSms(command), carrier.telephony.sendSms(command)]);

    expect(await carrier.control.listMessages()).toHaveLength(1);
  });

  it('refuses an empty body', async () => {
    const result = carrier.telephony.sendSms({...buildSmsCommand(), body: ''});

    await expect(result).rejects.toMatchObject({code: 'refused'});
  });

  it('accepts a rate-limited message after retryAfterMs', async () => {
    await carrier.control.setNumberBehavior(BUSINESS_NUMBER, {messagesPerSecond: 1});
    await carrier.telephony.sendSms(buildSmsCommand());
    const command = buildSmsCommand();
    await expect(carrier.telephony.sendSms(command)).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterMs: 1000,
    });

    carrier.clock.advanceTo(1000);
    await carrier.telephony.sendSms(command);

    expect(await carrier.control.listMessages()).toHaveLength(2);
  });

  it.each([
    ['refused', 0],
    ['unavailable', 0],
    ['rateLimited', 0],
    ['unconfirmed', 1],
  ] as const)('fails with %s after sending %i messages', async (code, expectedMessageCount) => {
    await carrier.control.failNextCommand({name: 'sendSms', code});

    await expect(carrier.telephony.sendSms(buildSmsCommand())).rejects.toMatchObject({code});

    expect(await carrier.control.listMessages()).toHaveLength(expectedMessageCount);
  });

  it('logs the retry of an unconfirmed command as a duplicate', async () => {
    await carrier.control.failNextCommand({name: 'sendSms', code: 'unconfirmed'});
    const command = buildSmsCommand();
    await expect(carrier.telephony.sendSms(command)).rejects.toThrow();

    await carrier.telephony.sendSms(command);

    expect(await carrier.control.listCommands({name: 'sendSms'})).toMatchObject([
      {outcome: 'executed', errorCode: 'unconfirmed'},
      {outcome: 'duplicate', errorCode: null},
    ]);
  });
});
