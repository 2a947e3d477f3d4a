import {sumBy} from 'es-toolkit';
import fc from 'fast-check';

import {buildCall} from '@dev/builders/calls';
import {buildUser} from '@dev/builders/workspace';
import {CallSimulator, SIMULATED_AGENT_IDS} from '@dev/testing/calls/CallSimulator';

import {OFFERED_OUTCOMES} from './kpiCounters';
import {getKpiFilterKey, listKpiRecords} from './kpiRecord';
import {getKpiIncrements, mergeKpiDays, recountKpiDays, type KpiDay} from './kpiRollup';
import {sumKpiDays} from './kpiSeries';
import {CommandError} from '../api/CommandError';
import {getHandlings, inferLegEnded, type Call, type CallEvent} from '../calls';
import {HOUR_MS, SECOND_MS} from '../common';
import {buildDefaultSettings} from '../workspace';

const {dispositions} = buildDefaultSettings('Northwind', 'GB');

/** Each starts one minute before midnight or a daylight-saving change. */
const START_TIMES = [
  {isoTime: '2027-01-12T04:59:00Z', timezone: 'America/New_York'},
  {isoTime: '2027-11-07T05:59:00Z', timezone: 'America/New_York'},
  {isoTime: '2027-03-28T00:59:00Z', timezone: 'Europe/London'},
  {isoTime: '2027-01-11T18:29:00Z', timezone: 'Asia/Kolkata'},
];

const scriptArbitrary = fc.record({
  start: fc.constantFrom(...START_TIMES),
  target: fc.constantFrom(
    {type: 'queue', id: 'support'} as const,
    {type: 'ivr', id: 'main'} as const,
    {type: 'user', id: 'tom'} as const,
    null,
  ),
  steps: fc.array(
    fc.record({
      choice: fc.noBias(fc.nat(1000)),
      agentId: fc.constantFrom(...SIMULATED_AGENT_IDS),
      delaySeconds: fc.constantFrom(0, 0, 1, 1, 2, 3, 5, 21, 130),
      deliveryCount: fc.constantFrom(1, 2),
    }),
    {maxLength: 40, size: 'max'},
  ),
});
type Script = typeof scriptArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectEvent(simulator: CallSimulator, {choice, agentId}: Script['steps'][number]) {
  const {offer, customerLeg, awaitedPrompt, appLegs} = simulator.call;
  const userId = offer?.agentId ?? agentId;
  const disposition = dispositions[choice % 3]!;
  const commandId = awaitedPrompt?.commandId ?? null;
  const events: CallEvent[] = [
    offer ? {type: 'offerAccepted', userId, offerId: offer.id} : {type: 'agentMatched', userId},
    offer ? {type: 'offerDeclined', userId, offerId: offer.id} : {type: 'agentMatched', userId},
    {type: 'transferRequested', userId, target: {type: 'queue', id: 'support'}},
    {type: 'wrapUpSaved', userId, disposition, note: '', callbackAt: null, savedAt: simulator.now},
    simulator.buildLegEvent({type: 'prompt.ended', legId: customerLeg.id, commandId, digit: '1'}),
    simulator.buildLegEvent({type: 'leg.answered', legId: customerLeg.id}),
    simulator.buildLegEvent({type: 'leg.answered', legId: (appLegs.at(-1) ?? customerLeg).id}),
  ];
  return events[choice % events.length]!;
}

/** Runs one call through the state machine, collecting the increments of each of its changes. */
function runScript({start, target, steps}: Script, index: number) {
  const startedAt = Date.parse(start.isoTime);
  const policy = {...buildCall().policy, timezone: start.timezone};
  const simulator = new CallSimulator({
    call: {id: `call-${index}`, direction: target ? 'inbound' : 'outbound', startedAt, policy},
    queue: {
      maxWaitSeconds: 20,
      callbackEnabled: index % 2 === 0,
      overflowTarget: {type: 'ivr', id: 'main'},
    },
  });
  simulator.now = startedAt;
  const increments: KpiDay[] = [];

  function applyEvent(event: CallEvent, delayMs = 0) {
    const previous = simulator.call;
    simulator.advanceClock(delayMs);
    try {
      simulator.applyEvent(event);
    } catch (error) {
      expect(error).toBeInstanceOf(CommandError);
    }
    increments.push(...getKpiIncrements(previous, simulator.call));
  }

  applyEvent(
    target
      ? {type: 'inboundStarted', number: {assignedTo: target, businessHours: null}}
      : {type: 'outboundStarted', agent: buildUser()},
  );
  for (const step of steps) {
    const event = selectEvent(simulator, step);
    for (let count = 0; count < step.deliveryCount; count++) {
      applyEvent(event);
    }
    applyEvent({type: 'deadlineReached'}, step.delaySeconds * SECOND_MS);
  }
  applyEvent(inferLegEnded(simulator.call.customerLeg.id, 'hangup', simulator.now));
  applyEvent({type: 'deadlineReached'}, HOUR_MS);
  return {call: simulator.call, increments};
}

function assertForAllCalls(checkCalls: (calls: Call[], rollups: KpiDay[]) => void): void {
  const property = fc.property(fc.array(scriptArbitrary, {minLength: 2, maxLength: 4}), scripts => {
    const results = scripts.map(runScript);
    checkCalls(
      results.map(({call}) => call),
      mergeKpiDays(results.flatMap(({increments}) => increments)),
    );
  });
  fc.assert(property, {seed: 20270112, numRuns: 30});
}

describe('for any calls and any repetition of their events', () => {
  it('the roll-ups equal a recount of the finished calls', () => {
    assertForAllCalls((calls, rollups) => expect(rollups).toEqual(recountKpiDays(calls)));
  });

  it("the workspace totals equal the sums of the calls' own fields", () => {
    assertForAllCalls((calls, rollups) => {
      const offered = calls.filter(call => call.direction === 'inbound' && call.visits.length > 0);
      const answered = offered.filter(({answeredAt}) => answeredAt !== null);
      const wrapUpSeconds = sumBy(answered.flatMap(getHandlings), item => item.wrapUpSeconds!);
      const converted = calls.filter(call => getHandlings(call).some(item => item.isConversion));

      expect(sumKpiDays(rollups.filter(day => !day.queueId && !day.agentId))).toMatchObject({
        offeredCount: offered.length,
        answeredCount: answered.length,
        answerWaitSeconds: sumBy(answered, call => call.waitSeconds),
        withinServiceLevelCount: answered.filter(call => call.waitSeconds <= 20).length,
        inboundHandleSeconds: sumBy(answered, call => call.durationSeconds) + wrapUpSeconds,
        conversionCount: converted.length,
      });
    });
  });

  it('the outcomes sum to the offered calls in every scope', () => {
    assertForAllCalls((_calls, rollups) => {
      for (const counters of rollups.map(day => sumKpiDays([day]))) {
        expect(sumBy(OFFERED_OUTCOMES, name => counters[`${name}Count`])).toBe(
          counters.offeredCount,
        );
      }
    });
  });

  it('each count equals the number of records behind it', () => {
    assertForAllCalls((calls, rollups) => {
      const records = calls.flatMap(listKpiRecords);
      for (const day of rollups) {
        for (const category of [...OFFERED_OUTCOMES, 'offered', 'conversion'] as const) {
          const key = getKpiFilterKey(day, {category});
          expect(
            records.filter(({date, filterKeys}) => date === day.date && filterKeys.includes(key)),
          ).toHaveLength(sumKpiDays([day])[`${category}Count`]);
        }
      }
    });
  });
});
