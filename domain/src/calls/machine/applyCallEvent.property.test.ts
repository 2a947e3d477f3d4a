import {uniq} from 'es-toolkit';
import fc from 'fast-check';

import {buildUser} from '@dev/builders/workspace';
import {CallSimulator, SIMULATED_AGENT_IDS} from '@dev/testing/calls/CallSimulator';

import type {CallEvent} from './callEvent';
import {CommandError} from '../../api/CommandError';
import {HOUR_MS} from '../../common';
import {getCallActivities} from '../../presence';
import {legCommandSchemas} from '../../telephony';
import {getLiveAppLegs} from '../callSelectors';
import {inferLegEnded} from '../carrierRecovery';

const RUN_OPTIONS = {seed: 20270112, numRuns: 120};

const START_EVENTS: CallEvent[] = [
  {
    type: 'inboundStarted',
    number: {assignedTo: {type: 'queue', id: 'support'}, businessHours: null},
  },
  {type: 'inboundStarted', number: {assignedTo: {type: 'ivr', id: 'main'}, businessHours: null}},
  {type: 'inboundStarted', number: {assignedTo: {type: 'user', id: 'maya'}, businessHours: null}},
  {type: 'outboundStarted', agent: buildUser()},
  {type: 'outboundStarted', agent: null},
];

/** Returns events that the user, the router or the carrier could send in the current state. */
function listPossibleEvents(simulator: CallSimulator, userId: string): CallEvent[] {
  const {call, now} = simulator;
  const offerId = call.offer?.id ?? 'none';
  const legId = call.customerLeg.id;
  const commandId = call.awaitedPrompt?.commandId ?? null;
  const standingLeg = {id: `${userId}-leg`, clientReference: 'northwind/dialer'};
  return [
    {type: 'agentMatched', userId},
    {type: 'offerAccepted', userId: call.offer?.agentId ?? userId, offerId},
    {type: 'offerDeclined', userId, offerId},
    {type: 'holdChanged', userId, isHeld: call.state !== 'hold'},
    {type: 'transferRequested', userId, target: {type: 'queue', id: 'support'}},
    {type: 'transferRequested', userId, target: {type: 'user', id: 'tom'}},
    {type: 'agentHungUp', userId},
    {type: 'wrapUpSaved', userId, disposition: null, note: '', callbackAt: null, savedAt: now},
    {type: 'monitoringStarted', userId, userName: userId, mode: 'whisper'},
    {type: 'memberRemoved', userId},
    {type: 'leadMatched', userId, standingLeg, saleProbability: null},
    simulator.buildLegEvent({type: 'prompt.ended', legId, commandId, digit: '1'}),
    simulator.buildLegEvent({type: 'leg.answered', legId}),
    simulator.buildLegEvent({type: 'leg.classified', legId, result: 'human'}),
    ...getLiveAppLegs(call).flatMap(({id}) => [
      simulator.buildLegEvent({type: 'leg.answered', legId: id}),
      simulator.buildLegEvent({type: 'leg.mediaLost', legId: id}),
      simulator.buildLegEvent({type: 'leg.mediaRestored', legId: id}),
      inferLegEnded(id, 'failed', now),
    ]),
  ];
}

const scenarioArbitrary = fc.record({
  startEvent: fc.constantFrom(...START_EVENTS),
  steps: fc.array(
    fc.record({
      eventIndex: fc.noBias(fc.nat(1000)),
      userId: fc.constantFrom(...SIMULATED_AGENT_IDS),
      isReplay: fc.constantFrom(false, false, false, true),
      delayMs: fc.oneof(
        {weight: 30, arbitrary: fc.nat(200)},
        {weight: 1, arbitrary: fc.nat(40_000)},
      ),
    }),
    {minLength: 10, maxLength: 80, size: 'max'},
  ),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyUnlessRefused(simulator: CallSimulator, event: CallEvent): void {
  try {
    simulator.applyEvent(event);
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }
  }
}

/** A replay step repeats an earlier event. Finally the customer hangs up and an hour passes. */
function runScenario(
  {startEvent, steps}: Scenario,
  checkStep?: (simulator: CallSimulator, event: CallEvent) => void,
): CallSimulator {
  const direction = startEvent.type === 'outboundStarted' ? 'outbound' : 'inbound';
  const simulator = new CallSimulator({call: {direction}, queue: {maxWaitSeconds: 30}});
  const history = [startEvent];
  simulator.applyEvent(startEvent);
  for (const {eventIndex, userId, isReplay, delayMs} of steps) {
    simulator.advanceClock(delayMs);
    const events = isReplay ? history : listPossibleEvents(simulator, userId);
    const event = events[eventIndex % events.length]!;
    history.push(event);
    applyUnlessRefused(simulator, event);
    checkStep?.(simulator, event);
  }
  simulator.applyEvent(inferLegEnded(simulator.call.customerLeg.id, 'hangup', simulator.now));
  simulator.advanceClock(HOUR_MS);
  return simulator;
}

function assertForAllScenarios(checkScenario: (scenario: Scenario) => void): void {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), RUN_OPTIONS);
}

describe('for any order and repetition of events', () => {
  it('the call ends exactly once and releases every user', () => {
    assertForAllScenarios(scenario => {
      const {call} = runScenario(scenario);

      expect(call.callEvents.filter(({type}) => type === 'ended')).toHaveLength(1);
      expect(getCallActivities(call).size).toBe(0);
      expect(call.nextDeadline).toBeNull();
    });
  });

  it('every visit gets an outcome, and exactly the answered ones get a wrap-up time', () => {
    assertForAllScenarios(scenario => {
      for (const {outcome, handling} of runScenario(scenario).call.visits) {
        expect(outcome).not.toBeNull();
        expect(typeof handling?.wrapUpSeconds === 'number').toBe(outcome === 'answered');
      }
    });
  });

  it('at most one agent is ringing or connected', () => {
    assertForAllScenarios(scenario => {
      runScenario(scenario, ({call}) => {
        const agentLegs = getLiveAppLegs(call).filter(({monitorMode}) => monitorMode === null);
        expect(agentLegs.length + (call.offer ? 1 : 0)).toBeLessThanOrEqual(1);
      });
    });
  });

  it('an immediate duplicate changes nothing', () => {
    assertForAllScenarios(scenario => {
      runScenario(scenario, (simulator, event) => {
        const expectedJson = JSON.stringify(simulator.call);
        applyUnlessRefused(simulator, event);
        expect(JSON.stringify(simulator.call)).toBe(expectedJson);
      });
    });
  });

  it('every command is valid and has its own commandId', () => {
    assertForAllScenarios(scenario => {
      const {commands} = runScenario(scenario);
      const commandIds = commands.map(
        ({name, params}) => legCommandSchemas[name].parse(params).commandId,
      );

      expect(uniq(commandIds)).toEqual(commandIds);
    });
  });
});
