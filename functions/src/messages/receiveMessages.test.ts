import {createMessagingTestContext, LENA_PHONE} from '@dev/testing/messaging';
import {DAY_MS, SECOND_MS} from '@domain';

describe('the inbox', () => {
  it('counts each message as unread once, although every webhook arrives twice', async () => {
    const {driver, carrier} = await createMessagingTestContext();
    carrier.setFaults({duplicateRate: 1});

    await driver.receiveMessage('Hello');
    await driver.receiveMessage('Anyone there?');

    expect(await driver.getThread()).toMatchObject({
      unreadCount: 2,
      lastMessage: {body: 'Anyone there?'},
    });
  });

  it('marks a thread as read only for a member who has seen its last message', async () => {
    const {driver, admin, runCommand} = await createMessagingTestContext();
    await driver.receiveMessage('Hello');
    const lastMessageId = (await driver.getThread())!.lastMessage.id;

    await runCommand(admin, 'markThreadRead', {threadId: LENA_PHONE, lastMessageId: 'earlier'});
    expect((await driver.getThread())?.isUnread).toBe(true);

    await runCommand(admin, 'markThreadRead', {threadId: LENA_PHONE, lastMessageId});
    expect((await driver.getThread())?.isUnread).toBe(false);
  });

  it('marks a read thread as unread', async () => {
    const {driver, admin, runCommand} = await createMessagingTestContext();
    await driver.sendMessage();

    await runCommand(admin, 'markThreadUnread', {threadId: LENA_PHONE});

    expect(await driver.getThread()).toMatchObject({unreadCount: 1, isUnread: true});
  });

  it('keeps a message from a sender that is not a phone number', async () => {
    const {driver} = await createMessagingTestContext();

    await driver.receiveMessage('Your parcel is on its way', 'Parcel/Post');

    expect((await driver.getThread('Parcel-Post'))?.unreadCount).toBe(1);
  });
});

describe('opt-out', () => {
  it('opts out on " stop ", restores on "START" and ignores "I’ll stop by at 5"', async () => {
    const {driver, workspace} = await createMessagingTestContext();
    await workspace.addContact();
    const optOutValues = [];

    for (const body of [' stop ', 'START', "I'll stop by at 5"]) {
      await driver.receiveMessage(body);
      optOutValues.push((await workspace.getDocument('contacts', 'lena'))?.optOutSms);
    }

    expect(optOutValues).toEqual([true, false, false]);
  });

  it('confirms only the first of several STOP replies', async () => {
    const {driver, carrier} = await createMessagingTestContext();
    carrier.setFaults({duplicateRate: 1});

    await driver.receiveMessage('STOP');
    await driver.receiveMessage('Stop!');

    expect(driver.listSentMessages().map(({body}) => body)).toEqual([
      'Northwind: you have opted out and will get no more texts. Reply START to opt back in.',
    ]);
  });

  it('blocks manual messages to a number that is not a contact', async () => {
    const {driver} = await createMessagingTestContext();

    await driver.receiveMessage('STOP');

    await expect(driver.sendMessage()).rejects.toMatchObject({code: 'recipientOptedOut'});
  });

  it('keeps the opt-out when an earlier START arrives after it', async () => {
    const {carrier, telephony, clock, server, sender, workspace} =
      await createMessagingTestContext();
    carrier.sendMessage({from: LENA_PHONE, to: sender.e164, body: 'START'});
    await clock.sleep(SECOND_MS);
    carrier.sendMessage({from: LENA_PHONE, to: sender.e164, body: 'STOP'});

    for (const event of telephony.takePendingEvents().reverse()) {
      await server.handleTelephonyEvents([event]);
    }

    expect((await workspace.getDocument('phoneConsents', LENA_PHONE))?.optOutSms).toBe(true);
  });

  it('takes effect even if the daily volume leaves no room for the confirmation', async () => {
    const limits = {seatCount: 1, numberCount: 1, dailyCallCount: 0, dailyMessageCount: 0};
    const {driver, workspace} = await createMessagingTestContext({plan: {limits}});

    await driver.receiveMessage('STOP');

    expect((await workspace.getDocument('phoneConsents', LENA_PHONE))?.optOutSms).toBe(true);
  });
});

it('answers HELP with the workspace’s help message', async () => {
  const {driver} = await createMessagingTestContext({settings: {helpText: 'Call us any time.'}});

  await driver.receiveMessage('help');

  expect(driver.listSentMessages()).toMatchObject([{to: LENA_PHONE, body: 'Call us any time.'}]);
});

describe('the daily limit on automatic replies', () => {
  async function createContextWithMessages(bodies: string[]) {
    const context = await createMessagingTestContext();
    for (const body of bodies) {
      await context.driver.receiveMessage(body);
    }
    return context;
  }

  it('leaves a sender’s fourth HELP unanswered', async () => {
    const {driver} = await createContextWithMessages(['HELP', 'HELP', 'HELP', 'HELP']);

    expect(driver.listSentMessages()).toHaveLength(3);
  });

  it('answers HELP again after 24 hours', async () => {
    const {driver, advanceClock} = await createContextWithMessages(['HELP', 'HELP', 'HELP']);
    await advanceClock(DAY_MS);

    await driver.receiveMessage('HELP');

    expect(driver.listSentMessages()).toHaveLength(4);
  });

  it('confirms STOP after HELP has reached the limit', async () => {
    const {driver} = await createContextWithMessages(['HELP', 'HELP', 'HELP', 'STOP']);

    expect(driver.listSentMessages().at(-1)?.body).toMatch(/you have opted out/);
  });

  it('applies a fourth STOP without confirming it', async () => {
    const bodies = ['STOP', 'START', 'STOP', 'START', 'STOP', 'START', 'STOP'];

    const {driver, workspace} = await createContextWithMessages(bodies);

    expect((await workspace.getDocument('phoneConsents', LENA_PHONE))?.optOutSms).toBe(true);
    expect(driver.listSentMessages()).toHaveLength(6);
  });
});

describe('a possible opt-out', () => {
  it('suspends campaigns and asks a member, without replying', async () => {
    const {driver, workspace} = await createMessagingTestContext();

    await driver.receiveMessage('please stop texting me');

    expect(await workspace.getDocument('phoneConsents', LENA_PHONE)).toEqual({
      isCampaignSuspended: true,
    });
    expect((await driver.getThread())?.possibleOptOutBody).toBe('please stop texting me');
    expect(driver.listSentMessages()).toEqual([]);
  });

  it.each([true, false])('ends with optOutSms %s as the member decides', async isOptOut => {
    const {driver, workspace, admin, runCommand} = await createMessagingTestContext();
    await workspace.addContact();
    await driver.receiveMessage('please stop texting me');

    await runCommand(admin, 'resolvePossibleOptOut', {threadId: LENA_PHONE, isOptOut});

    const consent = await workspace.getDocument('phoneConsents', LENA_PHONE);
    expect(consent?.isCampaignSuspended).toBe(false);
    expect((await workspace.getDocument('contacts', 'lena'))?.optOutSms).toBe(isOptOut);
    expect((await driver.getThread())?.possibleOptOutBody).toBeNull();
  });
});
