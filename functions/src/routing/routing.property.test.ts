import {sortBy, uniq} from 'es-toolkit';
import fc from 'fast-check';

import {createRandom} from '@dev/carrier/simulation/createRandom';
import {createCallTestContext, CUSTOMER_PHONE, WORKSPACE_PHONE} from '@dev/testing/calls';
import {CommandError, getCallActivities, matchCallsToAgents, MINUTE_MS, type User} from '@domain';

import {createServer} from '../createServer';
import {TelephonyError} from '../telephony';

const SALES_PHONE = '+442079460101';
const TEST_TIMEOUT_MS = 180_000;

/** The parts of a round run concurrently, on two server instances. */
const roundArbitrary = fc.record({
  calledNumbers: fc.array(fc.constantFrom(WORKSPACE_PHONE, SALES_PHONE), {maxLength: 3}),
  hangUpIndex: fc.option(fc.nat(20), {freq: 2}),
  agentActions: fc.array(fc.constantFrom('proceed', 'proceed', 'reject', 'wait'), {
    minLength: 3,
    maxLength: 3,
  }),
  delayMs: fc.constantFrom(0, 1000, 21_000),
});
type Round = typeof roundArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const roundsArbitrary = fc.noBias(fc.array(roundArbitrary, {minLength: 6, maxLength: 8}));

async function createCallCenter(seed: number) {
  const context = await createCallTestContext();
  const {driver, carrier} = context;
  const agents = await Promise.all(['maya', 'tom', 'ines'].map(id => driver.addAgent({id})));
  await driver.addQueueWithNumber({memberIds: ['maya', 'tom'], maxWaitSeconds: 30});
  await driver.addQueueWithNumber(
    {id: 'sales', memberIds: ['tom', 'ines']},
    {id: 'sales', e164: SALES_PHONE},
  );
  carrier.setAutoConnect(true);
  const servers = [context.server, createServer(context.dependencies)];
  return {...context, agents, servers, drawRandom: createRandom(seed)};
}
type CallCenter = Awaited<ReturnType<typeof createCallCenter>>;

async function runAgentAction({driver, runCommand}: CallCenter, agent: User, rejects: boolean) {
  const {activeCallId: callId, activity} = await driver.getUser(agent);
  if (callId === null) {
    await driver.requestStatus(agent, 'available');
  } else if (activity === 'ringing') {
    const offerId = (await driver.getCall(callId)).offer?.id ?? 'expired';
    await runCommand(agent, rejects ? 'declineCall' : 'answerCall', {callId, offerId});
  } else if (activity === 'wrapUp') {
    await driver.saveWrapUp(agent, callId);
  } else if (rejects) {
    await runCommand(agent, 'transferCall', {callId, target: {type: 'queue', id: 'sales'}});
  } else {
    await runCommand(agent, 'endCall', {callId});
  }
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof CommandError || error instanceof TelephonyError)) {
    throw error;
  }
}

async function runRound(center: CallCenter, round: Round): Promise<void> {
  const {carrier, telephony, servers, agents, drawRandom} = center;
  round.calledNumbers.forEach(to => carrier.placeCall({from: CUSTOMER_PHONE, to}));
  const customerLegs = carrier.listLegs({kind: 'incoming', isActive: true});
  if (round.hangUpIndex !== null && customerLegs.length > 0) {
    carrier.hangUp(customerLegs[round.hangUpIndex % customerLegs.length]!.legId);
  }
  const deliveries = telephony
    .takePendingEvents()
    .flatMap(event => servers.map(server => ({event, server, sortKey: drawRandom()})));

  await Promise.all([
    ...sortBy(deliveries, ['sortKey']).map(({event, server}) =>
      server.handleTelephonyEvents([event]),
    ),
    ...round.agentActions.map(
      (action, index) =>
        action !== 'wait' &&
        runAgentAction(center, agents[index]!, action === 'reject').catch(ignoreRefusal),
    ),
  ]);
  await center.advanceClock(round.delayMs);
}

async function expectConsistentAssignments({workspace}: CallCenter): Promise<void> {
  const [calls, users, entries] = await Promise.all([
    workspace.listDocuments('calls'),
    workspace.listDocuments('users'),
    workspace.listDocuments('queueEntries'),
  ]);
  for (const {id, activeCallId} of users) {
    const heldCallIds = calls.filter(call => getCallActivities(call).has(id)).map(call => call.id);
    expect(heldCallIds).toEqual(activeCallId === null ? [] : [activeCallId]);
  }
  expect(matchCallsToAgents(entries, users)).toEqual([]);
}

async function expectEveryCallEndedOnce({workspace, carrier}: CallCenter): Promise<void> {
  const calls = await workspace.listDocuments('calls');
  const users = await workspace.listDocuments('users');
  for (const {callEvents, visits} of calls) {
    expect(callEvents.filter(({type}) => type === 'ended')).toHaveLength(1);
    expect(visits.map(({outcome}) => outcome)).not.toContain(null);
  }
  expect(uniq(users.map(({activeCallId}) => activeCallId))).toEqual([null]);
  expect(await workspace.listDocuments('queueEntries')).toEqual([]);
  expect(await workspace.listDocuments('commandOutboxes')).toEqual([]);
  expect(carrier.listLegs({isActive: true})).toEqual([]);
}

function hangUpAllCustomers({carrier}: CallCenter): void {
  carrier.listLegs({kind: 'incoming'}).forEach(({legId}) => carrier.hangUp(legId));
}

function assertForAllRounds(
  checkRounds: (center: CallCenter, rounds: Round[], seed: number) => Promise<void>,
) {
  const property = fc.asyncProperty(fc.nat(), roundsArbitrary, async (seed, rounds) =>
    checkRounds(await createCallCenter(seed), rounds, seed),
  );
  return fc.assert(property, {seed: 20270112, numRuns: 4, endOnFailure: true});
}

it(
  'keeps routing consistent under concurrent, shuffled and duplicated events',
  () =>
    assertForAllRounds(async (center, rounds) => {
      for (const round of rounds) {
        await runRound(center, round);
        await expectConsistentAssignments(center);
      }

      hangUpAllCustomers(center);
      await center.advanceClock(3 * MINUTE_MS);

      await expectEveryCallEndedOnce(center);
      expect(await center.workspace.listDocuments('calls')).toHaveLength(
        center.carrier.listLegs({kind: 'incoming'}).length,
      );
      expect(center.logEntries).toEqual([]);
    }),
  TEST_TIMEOUT_MS,
);

it(
  'recovers from dropped events, lost timers and carrier errors',
  () =>
    assertForAllRounds(async (center, rounds, seed) => {
      const {carrier, server, pendingTimers, advanceClock} = center;
      carrier.setFaults({
        seed,
        dropRate: 0.2,
        reorderRate: 0.3,
        unavailableRate: 0.3,
        lostResponseRate: 0.2,
      });
      for (const round of rounds) {
        await runRound(center, round);
        pendingTimers.length = 0;
      }
      carrier.setFaults({});
      await server.reconcileState();
      await expectConsistentAssignments(center);
      expect(carrier.listLegs({kind: 'incoming', state: 'ringing'})).toEqual([]);

      hangUpAllCustomers(center);
      await advanceClock(3 * MINUTE_MS);
      await server.reconcileState();

      await expectEveryCallEndedOnce(center);
    }),
  TEST_TIMEOUT_MS,
);
