import {buildMessage, buildMessageThread} from '@dev/builders/messages';
import {TEST_TIME} from '@dev/builders/workspace';
import {createMessagingTestContext, LENA_PHONE} from '@dev/testing/messaging';
import {SECOND_MS} from '@domain';

describe('sendMessage', () => {
  it('delivers the message and starts a read thread with the contact', async () => {
    const {driver, workspace, advanceClock} = await createMessagingTestContext();
    await workspace.addContact();

    await driver.sendMessage();
    await advanceClock(SECOND_MS);

    expect(await workspace.getDocument('messages', 'message')).toMatchObject({
      state: 'delivered',
      contactId: 'lena',
      authorName: 'Maya Okafor',
    });
    expect(await driver.getThread()).toMatchObject({contactName: 'Lena Weber', unreadCount: 0});
  });

  it('records when the contact was last contacted', async () => {
    const {driver, workspace} = await createMessagingTestContext();
    await workspace.addContact();

    await driver.sendMessage();

    expect((await workspace.getDocument('contacts', 'lena'))?.lastContactedAt).toBe(TEST_TIME);
  });

  it('replies from the number of the last inbound message when none is named', async () => {
    const {driver, workspace, sender} = await createMessagingTestContext();
    await workspace.addNumber({id: 'berlin', e164: '+493023125100', country: 'DE'});
    await driver.receiveMessage('Hello');

    await driver.sendMessage({numberId: null});

    expect(driver.listSentMessages()).toMatchObject([{from: sender.e164}]);
  });

  it('sends once for concurrent commands with one messageId', async () => {
    const {driver, carrier} = await createMessagingTestContext();

    await Promise.all([driver.sendMessage(), driver.sendMessage()]);

    expect(carrier.listCommands({name: 'sendSms'})).toHaveLength(1);
  });

  it('accepts a repeat, but no new message, once the daily volume is used', async () => {
    const limits = {seatCount: 1, numberCount: 1, dailyCallCount: 1, dailyMessageCount: 1};
    const {driver} = await createMessagingTestContext({plan: {limits}});
    await driver.sendMessage();

    await expect(driver.sendMessage()).resolves.toEqual({state: 'sent', reason: null});
    await expect(driver.sendMessage({messageId: 'second'})).rejects.toMatchObject({
      code: 'dailyMessageLimitReached',
    });
  });

  it.each([
    ['messageTooLong', {body: 'a'.repeat(1601)}],
    ['premiumNumber', {phone: '+449098790123'}],
    ['countryBlocked', {phone: '+61491570156'}],
    ['smsSenderUnavailable', {numberId: 'released'}],
  ])('refuses with %s and sends nothing', async (code, input) => {
    const {driver} = await createMessagingTestContext({settings: {blockedCountries: ['AU']}});

    await expect(driver.sendMessage(input)).rejects.toMatchObject({code});
    expect(driver.listSentMessages()).toEqual([]);
  });

  it('waits out a rate limit inside the request', async () => {
    const {driver, carrier} = await createMessagingTestContext();
    carrier.failNextCommand({name: 'sendSms', code: 'rateLimited', count: 2});

    expect(await driver.sendMessage()).toEqual({state: 'sent', reason: null});
  });

  it('fails with a reason if the carrier stays unavailable', async () => {
    const {driver, carrier} = await createMessagingTestContext();
    carrier.setFaults({unavailableRate: 1});

    expect(await driver.sendMessage()).toEqual({state: 'failed', reason: 'carrierUnavailable'});
    expect((await driver.getThread())?.failedMessageId).toBe('message');
  });

  it('reports a lost response as unconfirmed until a receipt arrives', async () => {
    const {driver, carrier, workspace, advanceClock} = await createMessagingTestContext();
    carrier.failNextCommand({name: 'sendSms', code: 'unconfirmed'});

    expect((await driver.sendMessage()).state).toBe('unconfirmed');
    await advanceClock(SECOND_MS);

    expect((await workspace.getDocument('messages', 'message'))?.state).toBe('delivered');
  });
});

describe('retryMessage', () => {
  it('sends a failed message once more, even after a double tap', async () => {
    const {driver, carrier, workspace, admin, runCommand, advanceClock} =
      await createMessagingTestContext();
    carrier.setNumberBehavior(LENA_PHONE, {smsOutcome: 'unreachable'});
    await driver.sendMessage();
    await advanceClock(SECOND_MS);
    carrier.setNumberBehavior(LENA_PHONE, {smsOutcome: 'delivered'});

    const retryMessage = () => runCommand(admin, 'retryMessage', {messageId: 'message'});
    await Promise.all([retryMessage(), retryMessage()]);
    await advanceClock(SECOND_MS);

    expect(driver.listSentMessages().map(({state}) => state)).toEqual(['failed', 'delivered']);
    expect((await workspace.getDocument('messages', 'message'))?.state).toBe('delivered');
    expect((await driver.getThread())?.failedMessageId).toBeNull();
  });

  it('does not duplicate an unconfirmed message that the carrier had accepted', async () => {
    const {driver, carrier, workspace, admin, runCommand} = await createMessagingTestContext();
    carrier.failNextCommand({name: 'sendSms', code: 'unconfirmed'});
    await driver.sendMessage();

    await runCommand(admin, 'retryMessage', {messageId: 'message'});

    expect(driver.listSentMessages()).toHaveLength(1);
    expect((await workspace.getDocument('messages', 'message'))?.state).toBe('sent');
  });

  it('refuses a recipient who has opted out since the failure', async () => {
    const {driver, carrier, admin, runCommand} = await createMessagingTestContext();
    carrier.failNextCommand({name: 'sendSms', code: 'refused'});
    await driver.sendMessage();
    await driver.receiveMessage('STOP');

    await expect(runCommand(admin, 'retryMessage', {messageId: 'message'})).rejects.toMatchObject({
      code: 'recipientOptedOut',
    });
  });
});

it('marks a message as unconfirmed when its claim expires without a result', async () => {
  const {workspace, server} = await createMessagingTestContext();
  const message = buildMessage({origin: 'member', state: 'sending', dueAt: TEST_TIME});
  await workspace.setDocument('messages', message.id, message);
  await workspace.setDocument('messageThreads', message.phone, buildMessageThread(message));

  await server.reconcileState();

  expect((await workspace.getDocument('messages', message.id))?.state).toBe('unconfirmed');
});
