import {countBy} from 'es-toolkit';

import {
  createMessagingTestContext,
  getRecipientPhone,
  LENA_PHONE,
  TEST_CAMPAIGN_ID,
} from '@dev/testing/messaging';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@domain';

import {getCollection} from '../server';

const campaignId = TEST_CAMPAIGN_ID;

describe('results', () => {
  it('finishes with 4 sent and 1 failed when the carrier refuses the 2nd of 5', async () => {
    const {driver, carrier} = await createMessagingTestContext();
    await driver.addRecipients(5);
    carrier.setNumberBehavior(getRecipientPhone(1), {smsOutcome: 'refused'});

    const campaign = await driver.runCampaign();

    expect(campaign).toMatchObject({state: 'done', counts: {targeted: 5, sent: 4, failed: 1}});
    expect((await driver.getCampaignMessage(getRecipientPhone(1)))?.reason).toBe('refused');
  });

  it('counts one delivery for receipts that arrive as delivered, sent, delivered', async () => {
    const {driver, carrier, workspace, server, clock} = await createMessagingTestContext();
    await workspace.addContact();
    carrier.setFaults({dropRate: 1});
    await driver.runCampaign();
    const commandId = `northwind/${campaignId}_${LENA_PHONE}`;
    const receipt = {commandId, clientReference: commandId, failureReason: null};

    for (const state of ['delivered', 'sent', 'delivered'] as const) {
      await server.handleTelephonyEvents([
        {...receipt, type: 'sms.status', eventId: state, occurredAt: clock.now(), state},
      ]);
    }

    expect((await driver.getCampaignMessage(LENA_PHONE))?.state).toBe('delivered');
    expect((await driver.getCampaign()).counts).toMatchObject({sent: 1, delivered: 1});
  });

  it('keeps a receipt that arrives before the send is recorded', async () => {
    const {driver, carrier, workspace, flushPendingEvents} = await createMessagingTestContext();
    await workspace.addContact();
    carrier.setNumberBehavior(LENA_PHONE, {receiptDelayMs: 0});
    driver.interceptSend(1, flushPendingEvents);

    const {counts} = await driver.runCampaign();

    expect(counts).toMatchObject({queued: 0, sent: 1, delivered: 1});
  });

  it('counts each recipient’s reply or opt-out once', async () => {
    const {driver} = await createMessagingTestContext();
    await driver.addRecipients(3);
    await driver.runCampaign();

    await driver.receiveMessage('Sounds good', getRecipientPhone(0));
    await driver.receiveMessage('When is it due?', getRecipientPhone(0));
    await driver.receiveMessage('STOP', getRecipientPhone(1));

    expect((await driver.getCampaign()).counts).toMatchObject({replied: 1, optedOut: 1});
  });

  it('starts a thread only for a recipient who replies', async () => {
    const {driver, workspace} = await createMessagingTestContext();
    await driver.addRecipients(3);
    await driver.runCampaign();

    await driver.receiveMessage('Sounds good', getRecipientPhone(2));

    expect(await workspace.listDocuments('messageThreads')).toMatchObject([
      {id: getRecipientPhone(2)},
    ]);
  });
});

describe('the send window', () => {
  it('holds a message until 08:00 in the contact’s time zone', async () => {
    const {driver, advanceClock} = await createMessagingTestContext();
    await driver.addRecipients(1, {timezone: 'Australia/Sydney'});

    expect(await driver.runCampaign()).toMatchObject({state: 'sending', counts: {held: 1}});
    await advanceClock(DAY_MS);

    expect(driver.listSentMessages()).toMatchObject([{at: Date.parse('2027-01-13T08:00+11:00')}]);
  });

  it('uses the fallback name and the number’s zone for a contact without either', async () => {
    const {driver, workspace, advanceClock} = await createMessagingTestContext();
    await workspace.addContact({firstName: '', phone: '+14155550102', timezone: 'Mars/Olympus'});

    await driver.runCampaign({body: 'Hi {first_name}!'});
    await advanceClock(DAY_MS);

    expect(driver.listSentMessages()).toMatchObject([
      {body: 'Hi there!', at: Date.parse('2027-01-12T08:00-08:00')},
    ]);
  });

  it('holds the remaining messages when the window closes', async () => {
    const {driver, advanceClock} = await createMessagingTestContext({
      sender: {messagesPerSecond: 0.125},
    });
    await driver.addRecipients(10);

    await driver.scheduleCampaign({localTime: '2027-01-12T19:59'});
    await advanceClock(6 * HOUR_MS);

    expect((await driver.getCampaign()).counts).toMatchObject({sent: 6, held: 4, queued: 0});
  });

  it('expires a held message at the time that the admin picked', async () => {
    const {driver, advanceClock} = await createMessagingTestContext();
    await driver.addRecipients(1, {timezone: 'Australia/Sydney'});

    await driver.runCampaign({expiryHours: 2});
    await advanceClock(2 * HOUR_MS);

    expect(await driver.getCampaign()).toMatchObject({state: 'done', counts: {skipped: 1}});
    expect((await driver.getCampaignMessage(getRecipientPhone(0)))?.reason).toBe('expired');
  });

  it('skips a held message whose recipient opts out meanwhile', async () => {
    const {driver, advanceClock} = await createMessagingTestContext();
    await driver.addRecipients(1, {timezone: 'Australia/Sydney'});
    await driver.runCampaign();

    await driver.receiveMessage('STOP', getRecipientPhone(0));
    await advanceClock(DAY_MS);

    expect(await driver.getCampaignMessage(getRecipientPhone(0))).toMatchObject({
      state: 'skipped',
      reason: 'optedOut',
    });
  });
});

describe('pausing', () => {
  it('sends exactly 60 more when resumed after a pause at 40 of 100', async () => {
    const {driver, admin, runCommand, advanceClock} = await createMessagingTestContext({
      sender: {messagesPerSecond: 25},
    });
    await driver.addRecipients(100);
    driver.interceptSend(40, () => runCommand(admin, 'pauseCampaign', {campaignId}));

    expect(await driver.runCampaign()).toMatchObject({state: 'paused', counts: {sent: 40}});
    await runCommand(admin, 'resumeCampaign', {campaignId});
    await advanceClock(MINUTE_MS);

    expect(await driver.getCampaign()).toMatchObject({state: 'done', counts: {sent: 100}});
    expect(driver.listSentMessages()).toHaveLength(100);
  });

  it('expires the unsent messages of a campaign that is never resumed', async () => {
    const {driver, admin, runCommand, advanceClock} = await createMessagingTestContext();
    await driver.addRecipients(20);
    driver.interceptSend(8, () => runCommand(admin, 'pauseCampaign', {campaignId}));

    await driver.runCampaign();
    await advanceClock(DAY_MS);

    expect(await driver.getCampaign()).toMatchObject({
      state: 'done',
      counts: {sent: 8, skipped: 12},
    });
  });
});

describe('pacing', () => {
  it('shares 80% of a number’s rate between its campaigns', async () => {
    const {driver} = await createMessagingTestContext({sender: {messagesPerSecond: 10}});
    await driver.addRecipients(16);
    await driver.scheduleCampaign({}, 'second');

    await driver.runCampaign();

    expect(Object.values(countBy(driver.listSentMessages(), ({at}) => at))).toEqual([8, 8, 8, 8]);
  });

  it('leaves room for a one-to-one message right after a batch', async () => {
    const {driver, carrier, sender} = await createMessagingTestContext();
    carrier.setNumberBehavior(sender.e164, {messagesPerSecond: sender.messagesPerSecond});
    await driver.addRecipients(24);
    driver.interceptSend(8, () => driver.sendMessage());

    await driver.runCampaign();

    const outcomes = carrier.listCommands({name: 'sendSms'}).map(({outcome}) => outcome);
    expect(countBy(outcomes, outcome => outcome)).toEqual({executed: 25});
  });
});

describe('changes to the workspace', () => {
  it('stalls at the daily volume and continues once the plan allows more', async () => {
    const limits = {seatCount: 1, numberCount: 1, dailyCallCount: 0, dailyMessageCount: 3};
    const {driver, workspace, advanceClock} = await createMessagingTestContext({plan: {limits}});
    await driver.addRecipients(5);

    expect(await driver.runCampaign()).toMatchObject({
      stallReason: 'dailyLimit',
      counts: {sent: 3},
    });
    await workspace.updateDocument('plan', 'current', {limits: {...limits, dailyMessageCount: 5}});
    await advanceClock(5 * MINUTE_MS);

    expect(await driver.getCampaign()).toMatchObject({state: 'done', counts: {sent: 5}});
  });

  it('sends nothing once the plan no longer includes campaigns', async () => {
    const {driver, workspace} = await createMessagingTestContext();
    await driver.addRecipients(1);
    await driver.scheduleCampaign();

    await workspace.updateDocument('plan', 'current', {features: []});
    await driver.advancePastStart();

    expect(await driver.getCampaign()).toMatchObject({stallReason: 'notInPlan', counts: {sent: 0}});
  });

  it('skips every message if the number was released', async () => {
    const {driver, workspace, sender} = await createMessagingTestContext();
    await workspace.addContact();
    await driver.scheduleCampaign();

    await getCollection(workspace, 'numbers').doc(sender.id).delete();
    await driver.advancePastStart();

    expect((await driver.getCampaign()).state).toBe('done');
    expect((await driver.getCampaignMessage(LENA_PHONE))?.reason).toBe('senderUnavailable');
  });
});

it('leaves a tenth of the daily volume, which a STOP confirmation can use', async () => {
  const limits = {seatCount: 1, numberCount: 1, dailyCallCount: 0, dailyMessageCount: 10};
  const {driver} = await createMessagingTestContext({plan: {limits}});
  await driver.addRecipients(10);
  expect(await driver.runCampaign()).toMatchObject({stallReason: 'dailyLimit', counts: {sent: 9}});

  await driver.receiveMessage('STOP', getRecipientPhone(0));

  expect(driver.listSentMessages().at(-1)?.body).toMatch(/you have opted out/);
});

it('holds a message whose window has closed since it was open in the whole country', async () => {
  const limits = {seatCount: 1, numberCount: 1, dailyCallCount: 0, dailyMessageCount: 0};
  const now = Date.parse('2027-01-12T19:40:00-05:00');
  const {driver, workspace, advanceClock} = await createMessagingTestContext({now, plan: {limits}});
  await workspace.addContact({id: 'newYork', phone: '+12125550101'});
  await workspace.addContact({id: 'sanFrancisco', phone: '+14155550101'});
  await driver.runCampaign({localTime: '2027-01-12T19:50', timezone: 'America/New_York'});
  await advanceClock(10 * MINUTE_MS);

  await workspace.updateDocument('plan', 'current', {limits: {...limits, dailyMessageCount: 5}});
  await advanceClock(5 * MINUTE_MS);

  expect(driver.listSentMessages()).toMatchObject([{to: '+14155550101'}]);
});
