import {ACCEPT_CALLBACK_DIGIT, getAgentLeg, RING_TIMEOUT_MS, type QueuedPhase} from '@domain';

import {advanceRandomSeconds, type PhaseContext} from './PhaseContext';
import {simulateConversation} from './simulateConversation';

const MISSED_RING_PROBABILITY = 0.04;
const IVR_HANG_UP_PROBABILITY = 0.3;

const VOICEMAIL_TEXTS = [
  'Hello, I have a question about our latest invoice. Could someone call me back? Thank you.',
  'Hi, we would like to add five seats before the end of the month. Please give me a ring.',
  'Hello, two of my colleagues can’t sign in. It’s fairly urgent, so please call when you can.',
  'Hi, I’m returning your call about the renewal. I’m free any time after two.',
];

function simulateIvrInput(context: PhaseContext): void {
  const {plan, random, simulation} = context;
  const digit = plan.digits?.[simulation.call.menuPath.length] ?? null;
  advanceRandomSeconds(context, 4, 9);
  if (digit === null && random.sampleBoolean(IVR_HANG_UP_PROBABILITY)) {
    return simulation.endCustomerLeg('hangup');
  }
  simulation.applyLegEvent({type: 'prompt.ended', digit});
}

function connectAgentLeg({simulation}: PhaseContext): void {
  simulation.applyLegEvent({type: 'leg.answered'}, getAgentLeg(simulation.call)?.id);
}

function simulateRing(context: PhaseContext, isMissed: boolean): void {
  const {simulation} = context;
  const {offer} = simulation.call;
  if (!offer || isMissed) {
    return simulation.advanceTime(RING_TIMEOUT_MS);
  }
  advanceRandomSeconds(context, 2, 11);
  simulation.applyEvent({type: 'offerAccepted', userId: offer.agentId, offerId: offer.id});
  connectAgentLeg(context);
}

function simulateQueueWait(context: PhaseContext, phase: QueuedPhase): void {
  const {plan, random, roster, simulation} = context;
  const {queueDelayMs = 0, abandonTimeoutMs = Infinity} = plan;
  const {enqueuedAt, queueId, requiredSkills} = phase;
  const earliestRingAt = Math.max(simulation.now, enqueuedAt + queueDelayMs);
  const userId = plan.agentId ?? roster.selectAgent(queueId, requiredSkills, earliestRingAt).id;
  const ringAt = earliestRingAt + roster.getBusyDurationMs(userId, earliestRingAt);
  const abandonAt = enqueuedAt + abandonTimeoutMs;
  const nextEventAt = Math.min(ringAt, abandonAt, phase.callbackOfferAt ?? phase.overflowAt);

  simulation.advanceTime(Math.max(0, nextEventAt - simulation.now));
  if (nextEventAt === ringAt) {
    simulation.applyEvent({type: 'agentMatched', userId});
    simulateRing(context, !plan.agentId && random.sampleBoolean(MISSED_RING_PROBABILITY));
  } else if (nextEventAt === abandonAt) {
    simulation.endCustomerLeg('hangup');
  } else if (nextEventAt === phase.callbackOfferAt) {
    advanceRandomSeconds(context, 4, 7);
    simulation.applyLegEvent({type: 'prompt.ended', digit: ACCEPT_CALLBACK_DIGIT});
  }
}

function simulateDirectRing(context: PhaseContext): void {
  const {plan, roster, simulation} = context;
  const busyDurationMs = roster.getBusyDurationMs(
    simulation.call.directUserId ?? '',
    simulation.now,
  );
  simulateRing(context, busyDurationMs > 0 || Boolean(plan.queueDelayMs));
}

function simulateDialing(context: PhaseContext): void {
  const {plan, random, simulation} = context;
  if (plan.callback || random.sampleBoolean(0.7)) {
    advanceRandomSeconds(context, 5, 16);
    simulation.applyLegEvent({type: 'leg.answered'});
  } else if (random.sampleBoolean(0.25)) {
    advanceRandomSeconds(context, 2, 4);
    simulation.endCustomerLeg('busy');
  } else {
    advanceRandomSeconds(context, 29, 30);
    simulation.endCustomerLeg('noAnswer');
  }
}

function simulateVoicemail(context: PhaseContext): void {
  advanceRandomSeconds(context, 6, 7);
  context.simulation.speakLine('customer', context.random.sampleItem(VOICEMAIL_TEXTS));
  advanceRandomSeconds(context, 1, 2);
  context.simulation.endCustomerLeg('hangup');
}

/** Plays the customer, the agents and the carrier for the call's current phase. */
export function simulatePhase(context: PhaseContext): void {
  const {simulation} = context;
  const {phase, agentId, id} = simulation.call;
  switch (phase.name) {
    case 'starting':
      return connectAgentLeg(context);
    case 'ivr':
      return simulateIvrInput(context);
    case 'queued':
      return simulateQueueWait(context, phase);
    case 'ringingUser':
      return simulateDirectRing(context);
    case 'dialing':
      return simulateDialing(context);
    case 'connected':
      return simulateConversation(context, agentId ?? '');
    case 'voicemail':
      return simulateVoicemail(context);
    case 'closing':
      advanceRandomSeconds(context, 3, 4);
      return simulation.applyLegEvent({type: 'prompt.ended', digit: null});
    default:
      throw new Error(`Call ${id} is in phase ${phase.name}, which the seed does not simulate`);
  }
}
