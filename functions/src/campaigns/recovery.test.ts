import {noop, range} from 'es-toolkit';
import {WriteBatch} from 'firebase-admin/firestore';

import {createMessagingTestContext} from '@dev/testing/messaging';
import {countCampaignMessages} from '@domain';

import {createServer} from '../createServer';
import {LEASE_DURATION_MS} from './campaignLease';

type MessagingTestContext = Awaited<ReturnType<typeof createMessagingTestContext>>;

/** A run with one batch commits the lease, page, audience, slot, usage, claim, outcome and end. */
const SINGLE_BATCH_COMMIT_COUNT = 8;

async function createScheduledContext(recipientCount: number, messagesPerSecond = 500) {
  const context = await createMessagingTestContext({sender: {messagesPerSecond}});
  await context.driver.addRecipients(recipientCount);
  await context.driver.scheduleCampaign();
  const timer = context.pendingTimers.pop()!;
  context.clock.advanceTo(timer.runAt);
  return {...context, startWorker: () => createServer(context.dependencies).runTimer(timer)};
}

/** Asserts that no one got two messages and that every recipient has one final, truthful state. */
async function expectFullAccounting(
  {driver, workspace}: MessagingTestContext,
  recipientCount: number,
) {
  const {state, counts} = await driver.getCampaign();
  const messages = await workspace.listDocuments('messages');
  const recipientPhones = new Set(driver.listSentMessages().map(({to}) => to));
  const misreportedMessages = messages.filter(
    message =>
      message.state !== 'unconfirmed' &&
      ['sent', 'delivered'].includes(message.state) !== recipientPhones.has(message.phone),
  );

  expect(driver.countDuplicateMessages()).toBe(0);
  expect(state).toBe('done');
  expect(counts).toEqual(countCampaignMessages(messages));
  expect(counts).toMatchObject({targeted: recipientCount, queued: 0, held: 0});
  expect(misreportedMessages).toEqual([]);
}

/** Makes the commit at commitIndex throw, before or after it takes effect. */
function failCommit(commitIndex: number, phase: 'before' | 'after') {
  const {commit} = WriteBatch.prototype;
  let commitCount = 0;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (this: WriteBatch) {
    commitCount += 1;
    if (commitCount !== commitIndex + 1) {
      return commit.call(this);
    }
    if (phase === 'after') {
      await commit.call(this);
    }
    throw new Error('Simulated worker crash');
  });
}

afterEach(() => jest.restoreAllMocks());

it('sends exactly 3,000 messages when two workers start the same campaign', async () => {
  const context = await createScheduledContext(3000);

  await Promise.all([context.startWorker(), context.startWorker()]);

  expect(context.carrier.listCommands({name: 'sendSms'})).toHaveLength(3000);
  await expectFullAccounting(context, 3000);
}, 180_000);

it('accounts for all 2,300 recipients when the worker dies after 1,200', async () => {
  const context = await createScheduledContext(2300);
  context.carrier.setFaults({dropRate: 1});
  await new Promise<void>((resolve, reject) => {
    context.driver.interceptSend(1200, () => {
      resolve();
      return new Promise(noop);
    });
    context.startWorker().catch(reject);
  });

  await context.driver.advanceWithReconciliation(4);

  expect(context.carrier.listCommands({name: 'sendSms'})).toHaveLength(2300);
  expect((await context.driver.getCampaign()).counts).toMatchObject({sent: 1900, unconfirmed: 400});
  await expectFullAccounting(context, 2300);
}, 180_000);

describe.each(['before', 'after'] as const)('a worker that crashes %s', phase => {
  it.each(range(SINGLE_BATCH_COMMIT_COUNT))('commit %i is recovered', async commitIndex => {
    const context = await createScheduledContext(3);
    failCommit(commitIndex, phase);

    await expect(context.startWorker()).rejects.toThrow('Simulated worker crash');
    await context.driver.advanceWithReconciliation(3);

    expect(context.carrier.listCommands({name: 'sendSms'}).length).toBeLessThanOrEqual(3);
    await expectFullAccounting(context, 3);
  });
});

it('continues a partly created audience without repeating or omitting anyone', async () => {
  const context = await createScheduledContext(450);
  context.carrier.setFaults({dropRate: 1});
  failCommit(2, 'before');
  await expect(context.startWorker()).rejects.toThrow('Simulated worker crash');
  expect((await context.driver.getCampaign()).counts.targeted).toBe(400);

  await context.driver.advanceWithReconciliation(3);

  expect(context.driver.listSentMessages()).toHaveLength(450);
});

it('submits nothing twice when a suspended worker continues after its lease was taken', async () => {
  const context = await createScheduledContext(20, 10);
  context.driver.interceptSend(8, async () => {
    await context.clock.sleep(LEASE_DURATION_MS);
    await context.startWorker();
  });

  await context.startWorker();

  expect(context.carrier.listCommands({name: 'sendSms'})).toHaveLength(20);
  expect((await context.driver.getCampaign()).counts).toMatchObject({sent: 20, unconfirmed: 0});
});

it('starts a campaign whose timer was lost', async () => {
  const {driver} = await createScheduledContext(3);

  await driver.advanceWithReconciliation(1);

  expect(await driver.getCampaign()).toMatchObject({state: 'done', counts: {delivered: 3}});
});

it.each([1, 2, 3])('accounts for everyone under random carrier faults, seed %i', async seed => {
  const context = await createScheduledContext(60, 25);
  const webhookFaults = {duplicateRate: 0.3, reorderRate: 0.2, dropRate: 0.2};
  const commandFaults = {rateLimitRate: 0.15, unavailableRate: 0.1, lostResponseRate: 0.1};
  context.carrier.setFaults({seed, ...webhookFaults, ...commandFaults});

  await context.driver.advanceWithReconciliation(5);

  const outcomes = context.carrier.listCommands({name: 'sendSms'}).map(({outcome}) => outcome);
  expect(outcomes).not.toContain('duplicate');
  expect(context.driver.listSentMessages()).toHaveLength(60);
  await expectFullAccounting(context, 60);
});

it('probes a failing carrier with one message at doubling intervals', async () => {
  const {driver, carrier, clock} = await createScheduledContext(20, 10);
  const startedAt = clock.now();
  carrier.failNextCommand({name: 'sendSms', code: 'unavailable', count: 100});

  await driver.advanceWithReconciliation(1);

  const probes = carrier.listCommands({name: 'sendSms'}).slice(8);
  expect(probes.map(({at}) => at - startedAt)).toEqual([1000, 3000, 7000, 15_000, 31_000]);
  expect((await driver.getCampaign()).stallReason).toBe('carrierBusy');
});
