import {ACCEPT_CALLBACK_DIGIT, SECOND_MS} from '@domain';

import {
  MAX_CALL_DURATION_MS,
  MAX_CONCURRENT_CUSTOMER_COUNT,
  MEAN_ARRIVAL_INTERVAL_MS,
  MEDIAN_ABANDON_TIMEOUT_MS,
  POLL_INTERVAL_MS,
} from './traffic.config';
import type {TrafficContext} from './TrafficContext';
import type {DialOutcome} from '../carrier/CarrierControlClient';
import {INBOUND_ROUTES} from '../seed/northwind/inboundRoutes';
import type {WeightedItems} from '../seed/Random';

const DIAL_OUTCOMES: WeightedItems<DialOutcome> = [
  ['answer', 6],
  ['machine', 1],
  ['busy', 1],
  ['noAnswer', 2],
];

/** Hangs up when the run stops, or if no agent has connected within abandonTimeoutMs. */
async function waitForCallEnd(context: TrafficContext, legId: string): Promise<void> {
  const {carrier, dependencies, random, signal} = context;
  const abandonTimeoutMs = random.sampleLogNormal(MEDIAN_ABANDON_TIMEOUT_MS, 0.9);
  let wasConnected = false;
  while (!signal.aborted) {
    const leg = await carrier.getLeg(legId);
    wasConnected ||= leg.audibleLegIds.length > 0;
    const timeoutMs = wasConnected ? MAX_CALL_DURATION_MS : abandonTimeoutMs;
    if (leg.state === 'ended' || dependencies.clock.now() - leg.startedAt > timeoutMs) {
      break;
    }
    await context.sleep(POLL_INTERVAL_MS);
  }
  await carrier.hangUp(legId);
}

async function handleOutboundCall(context: TrafficContext, legId: string): Promise<void> {
  await context.sleep(context.random.sampleInteger(2 * SECOND_MS, 8 * SECOND_MS));
  await context.carrier.resolveDial(legId, context.random.sampleWeighted(DIAL_OUTCOMES));
  await waitForCallEnd(context, legId);
}

function placeInboundCall({carrier, customerPhones, random}: TrafficContext): Promise<string> {
  const {number, digits} = random.sampleWeighted(INBOUND_ROUTES);
  return carrier.placeCall({
    from: random.sampleItem(customerPhones),
    to: number.e164,
    // The only gathering prompt after the IVR is the callback offer.
    digits: digits + ACCEPT_CALLBACK_DIGIT,
  });
}

/** Places calls from customerPhones and responds to calls to them until the run stops. */
export async function runSimulatedCustomers(
  context: TrafficContext,
  onCallStarted: () => void,
): Promise<void> {
  const {carrier, customerPhones, random, signal} = context;
  const tasksByLegId = new Map<string, Promise<unknown>>();

  function startTask(legId: string, runTask: typeof waitForCallEnd): void {
    onCallStarted();
    const task = runTask(context, legId).catch(context.reportError);
    tasksByLegId.set(
      legId,
      task.finally(() => tasksByLegId.delete(legId)),
    );
  }

  while (!signal.aborted) {
    const hasArrival = random.sampleBoolean(POLL_INTERVAL_MS / MEAN_ARRIVAL_INTERVAL_MS);
    const isIdle = tasksByLegId.size === 0;
    if (isIdle || (hasArrival && tasksByLegId.size < MAX_CONCURRENT_CUSTOMER_COUNT)) {
      startTask(await placeInboundCall(context), waitForCallEnd);
    }
    const ringingLegs = await carrier.listLegs({kind: 'outgoing', state: 'ringing'});
    ringingLegs
      .filter(({legId, to}) => !tasksByLegId.has(legId) && customerPhones.includes(to ?? ''))
      .forEach(({legId}) => startTask(legId, handleOutboundCall));
    await context.sleep(POLL_INTERVAL_MS);
  }
  await Promise.all(tasksByLegId.values());
}
