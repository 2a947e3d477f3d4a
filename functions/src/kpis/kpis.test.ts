import {range, sortBy} from 'es-toolkit';

import {createQueueTestContext, type CallTestContext} from '@dev/testing/calls';
import {
  listKpiRecords,
  mergeKpiDays,
  recountKpiDays,
  RING_TIMEOUT_MS,
  SECOND_MS,
  sumDispositionCounts,
  sumKpiDays,
  WRAP_UP_TIMEOUT_MS,
  type KpiScope,
} from '@domain';

async function loadRollups(
  {workspace}: CallTestContext,
  {queueId = null, agentId = null}: Partial<KpiScope> = {},
) {
  const rollups = await workspace.listDocuments('kpiRollups');
  return rollups.filter(rollup => rollup.queueId === queueId && rollup.agentId === agentId);
}

async function loadCounters(context: CallTestContext, scope?: Partial<KpiScope>) {
  return sumKpiDays(await loadRollups(context, scope));
}

/** maya has been idle longer, so she rings first. */
async function createTwoAgentContext() {
  const context = await createQueueTestContext();
  const tom = await context.driver.addAgent({id: 'tom'});
  await context.workspace.addQueue({memberIds: [context.maya.id, tom.id]});
  return {...context, tom};
}

it('writes nothing up to the ring', async () => {
  const {driver, workspace} = await createQueueTestContext();

  await driver.receiveCall();

  expect(await workspace.listDocuments('kpiRollups')).toEqual([]);
  expect(await workspace.listDocuments('kpiRecords')).toEqual([]);
});

it('counts an answered call in the workspace, its queue, its agent and both together', async () => {
  const context = await createQueueTestContext();

  await context.driver.completeCall(context.maya, {
    waitSeconds: 4,
    talkSeconds: 60,
    wrapUpSeconds: 15,
    disposition: 'sale',
  });

  const counters = {
    offeredCount: 1,
    answeredCount: 1,
    withinServiceLevelCount: 1,
    answerWaitSeconds: 4,
    inboundHandledCount: 1,
    inboundHandleSeconds: 75,
    conversionCount: 1,
  };
  const day = {date: '2027-01-12', hours: {15: counters}, dispositionCounts: {sale: 1}};
  const queues = {support: {offeredCount: 1, withinServiceLevelCount: 1}};
  expect(mergeKpiDays(await context.workspace.listDocuments('kpiRollups'))).toEqual([
    {...day, queueId: 'support', agentId: null},
    {...day, queueId: 'support', agentId: 'maya'},
    {...day, queueId: null, agentId: null, queues},
    {...day, queueId: null, agentId: 'maya'},
  ]);
});

it('counts a call that one agent misses and another answers as offered and answered once', async () => {
  const context = await createTwoAgentContext();
  const callId = await context.driver.receiveCall();

  await context.advanceClock(RING_TIMEOUT_MS);
  await context.driver.answerCall(context.tom, callId);

  expect(await loadCounters(context)).toMatchObject({
    offeredCount: 1,
    answeredCount: 1,
    abandonedCount: 0,
  });
});

it('counts a declined ring as missed by that agent', async () => {
  const context = await createTwoAgentContext();

  await context.driver.declineCall(context.maya, await context.driver.receiveCall());

  expect(await loadCounters(context, {agentId: 'maya'})).toMatchObject({
    offeredCount: 1,
    missedCount: 1,
  });
});

it('counts a hang-up during the ring as abandoned and not as missed', async () => {
  const context = await createQueueTestContext();
  const callId = await context.driver.receiveCall();

  await context.advanceClock(2 * SECOND_MS);
  await context.driver.hangUpCustomer(callId);

  expect(await loadCounters(context, {agentId: 'maya'})).toMatchObject({
    abandonedCount: 1,
    missedRingCount: 0,
  });
});

it('counts a call once when the carrier delivers every event twice', async () => {
  const context = await createQueueTestContext();
  context.carrier.setFaults({duplicateRate: 1});

  await context.driver.hangUpCustomer(await context.driver.connectCall(context.maya));
  await context.advanceClock(SECOND_MS);

  expect(await loadCounters(context)).toMatchObject({offeredCount: 1, inboundHandledCount: 1});
});

it('loses no increment when hang-ups and their duplicates commit at the same time', async () => {
  const context = await createQueueTestContext({agent: {status: 'away'}});
  const callIds: string[] = [];
  for (const index of range(8)) {
    callIds.push(await context.driver.receiveCall({from: `+1415555010${index}`}));
  }

  callIds.forEach(callId => context.carrier.hangUp(callId));
  const events = context.telephony.takePendingEvents();
  await Promise.all([events, events].map(batch => context.server.handleTelephonyEvents(batch)));

  expect(await loadCounters(context)).toMatchObject({offeredCount: 8, abandonedCount: 8});
});

describe('a wrap-up that is saved after its timeout', () => {
  async function saveLateWrapUp(disposition: string) {
    const context = await createQueueTestContext();
    const wrapUpSeconds = (2 * WRAP_UP_TIMEOUT_MS) / SECOND_MS;
    await context.driver.completeCall(context.maya, {talkSeconds: 30, wrapUpSeconds, disposition});
    return loadRollups(context);
  }

  it('replaces the disposition "none" and counts its conversion', async () => {
    const rollups = await saveLateWrapUp('sale');

    expect(sumDispositionCounts(rollups)).toEqual({sale: 1});
    expect(sumKpiDays(rollups).conversionCount).toBe(1);
  });

  it('keeps 120 s of wrap-up in the handle time', async () => {
    expect(sumKpiDays(await saveLateWrapUp('resolved')).inboundHandleSeconds).toBe(150);
  });
});

it('keeps a call that ends after midnight on the day of its queue entry', async () => {
  const context = await createQueueTestContext({
    now: Date.parse('2027-01-12T04:59:00Z'),
    workspace: {timezone: 'America/New_York'},
  });

  await context.driver.completeCall(context.maya, {talkSeconds: 90});

  expect(await loadRollups(context)).toMatchObject([
    {date: '2027-01-11', hours: {23: {inboundHandleSeconds: 90}}},
  ]);
});

it('counts a caller who accepts a callback under that outcome', async () => {
  const context = await createQueueTestContext({
    agent: {status: 'away'},
    queue: {maxWaitSeconds: 30},
  });

  await context.driver.receiveCall({digits: '1'});
  await context.advanceClock(60 * SECOND_MS);

  expect(await loadCounters(context)).toMatchObject({offeredCount: 1, callbackCount: 1});
});

it('stores the roll-ups and records of a recount after a transfer', async () => {
  const {driver, workspace, runCommand, maya, tom} = await createTwoAgentContext();
  await workspace.addQueue({id: 'billing', name: 'Billing', memberIds: [tom.id]});
  const callId = await driver.connectCall(maya);

  await runCommand(maya, 'transferCall', {callId, target: {type: 'queue', id: 'billing'}});
  await driver.answerCall(tom, callId);
  await driver.saveWrapUp(maya, callId);
  await driver.endCall(tom, callId);
  await driver.saveWrapUp(tom, callId, {disposition: 'sale'});

  const call = await driver.getCall(callId);
  expect(mergeKpiDays(await workspace.listDocuments('kpiRollups'))).toEqual(recountKpiDays([call]));
  expect(await workspace.listDocuments('kpiRecords')).toEqual(sortBy(listKpiRecords(call), ['id']));
});
