import {buildCall, buildRingingCall} from '@dev/builders/calls';
import {
  buildAbandonedVisit,
  buildAnsweredVisit,
  buildCallRing,
  buildCallWithVisits,
} from '@dev/builders/kpis';
import {TEST_TIME} from '@dev/builders/workspace';

import {getKpiIncrements, recountKpiDays} from './kpiRollup';
import type {KpiScope} from './kpiScope';
import {sumKpiDays, sumQueueCounters} from './kpiSeries';
import type {Call} from '../calls/call';

function selectDays(calls: Call[], {queueId = null, agentId = null}: Partial<KpiScope> = {}) {
  return recountKpiDays(calls).filter(day => day.queueId === queueId && day.agentId === agentId);
}

function countCall(call: Call, scope?: Partial<KpiScope>) {
  return sumKpiDays(selectDays([call], scope));
}

function buildCallAt(isoTime: string, timezone: string): Call {
  const visit = buildAbandonedVisit({enqueuedAt: Date.parse(isoTime)});
  return buildCallWithVisits([visit], {policy: {...buildCall().policy, timezone}});
}

it('adds nothing while a call waits or rings', () => {
  expect(getKpiIncrements(null, buildRingingCall())).toEqual([]);
});

describe('time buckets', () => {
  it.each([
    ['23:30 in New York', '2027-01-12T04:30:00Z', 'America/New_York', '2027-01-11', '23'],
    ['the last millisecond of a day', '2027-01-11T23:59:59.999Z', 'UTC', '2027-01-11', '23'],
    ['midnight', '2027-01-12T00:00:00Z', 'UTC', '2027-01-12', '0'],
    ['23:59 in a half-hour zone', '2027-01-11T18:29:00Z', 'Asia/Kolkata', '2027-01-11', '23'],
    ['midnight in a half-hour zone', '2027-01-11T18:30:00Z', 'Asia/Kolkata', '2027-01-12', '0'],
    ['the hour after a skipped one', '2027-03-14T07:00:00Z', 'America/New_York', '2027-03-14', '3'],
    ['the 25th hour of a day', '2027-11-08T04:30:00Z', 'America/New_York', '2027-11-07', '23'],
  ])('counts %s in the workspace time zone', (_title, isoTime, timezone, date, hour) => {
    expect(selectDays([buildCallAt(isoTime, timezone)])).toMatchObject([
      {date, hours: {[hour]: {offeredCount: 1}}},
    ]);
  });

  it('counts both occurrences of a repeated hour in one bucket', () => {
    const calls = ['2027-11-07T05:30:00Z', '2027-11-07T06:30:00Z'].map(isoTime =>
      buildCallAt(isoTime, 'America/New_York'),
    );

    expect(selectDays(calls)).toMatchObject([{hours: {1: {offeredCount: 2}}}]);
  });

  it('dates a call by its queue entry and not by its start', () => {
    const call = buildCallAt('2027-01-12T00:00:10Z', 'UTC');

    const days = selectDays([{...call, startedAt: Date.parse('2027-01-11T23:59:50Z')}]);

    expect(days).toMatchObject([{date: '2027-01-12'}]);
  });
});

describe('a call that is answered, transferred and abandoned in the second queue', () => {
  const call = buildCallWithVisits([
    buildAnsweredVisit(),
    buildAbandonedVisit({origin: 'transfer', queueId: 'billing'}),
  ]);

  it.each([
    [null, {offeredCount: 1, answeredCount: 1, abandonedCount: 0}],
    ['support', {offeredCount: 1, answeredCount: 1, abandonedCount: 0}],
    ['billing', {offeredCount: 1, answeredCount: 0, abandonedCount: 1}],
  ])('has its own outcome for queueId %s', (queueId, expectedCounters) => {
    expect(countCall(call, {queueId})).toMatchObject(expectedCounters);
  });

  it.each([
    ['support', {offeredCount: 1, withinServiceLevelCount: 1}],
    ['billing', {offeredCount: 1, withinServiceLevelCount: 0}],
  ])("adds the service level of %s to the workspace's day", (queueId, expectedCounters) => {
    expect(sumQueueCounters(selectDays([call]), queueId)).toMatchObject(expectedCounters);
  });
});

describe('a call that two agents handle', () => {
  const sale = {disposition: 'sale', isConversion: true};
  const call = buildCallWithVisits([
    buildAnsweredVisit({}, {...sale, talkSeconds: 60, wrapUpSeconds: 120}),
    buildAnsweredVisit({}, {...sale, agentId: 'tom', talkSeconds: 30, wrapUpSeconds: 10}),
  ]);

  it('is one handled call with the time of both', () => {
    expect(countCall(call)).toMatchObject({inboundHandledCount: 1, inboundHandleSeconds: 220});
  });

  it('gives each agent their own time', () => {
    expect(countCall(call, {agentId: 'tom'}).inboundHandleSeconds).toBe(40);
  });

  it('is one conversion', () => {
    expect(countCall(call).conversionCount).toBe(1);
  });
});

describe('overflow', () => {
  const overflowVisit = buildAbandonedVisit({outcome: 'overflow', waitSeconds: 30});

  it('adds the wait in both queues to the workspace', () => {
    const secondVisit = buildAnsweredVisit({queueId: 'billing', waitSeconds: 5});

    expect(countCall(buildCallWithVisits([overflowVisit, secondVisit]))).toMatchObject({
      offeredCount: 1,
      overflowCount: 0,
      answerWaitSeconds: 35,
      withinServiceLevelCount: 0,
    });
  });

  it('is not the workspace outcome while the caller is in a menu', () => {
    const position = {nodeId: 'root', failureCount: 0};
    const phase = {name: 'ivr', versionId: 'main:1', position} as const;

    expect(countCall(buildCall({visits: [overflowVisit], phase})).offeredCount).toBe(0);
  });
});

it('offers a call once to an agent who declines it and then answers it', () => {
  const visit = buildAnsweredVisit({rings: [buildCallRing({result: 'declined'})]});

  expect(countCall(buildCallWithVisits([visit]), {agentId: 'maya'})).toMatchObject({
    offeredCount: 1,
    answeredCount: 1,
    missedRingCount: 1,
  });
});

describe('an inbound call that enters no queue', () => {
  const menuEvent = {type: 'menuEntered', menuId: 'main', nodeName: 'Main', at: TEST_TIME} as const;

  it.each<[string, Partial<Call>]>([
    ['menuHangupCount', {callEvents: [menuEvent]}],
    ['afterHoursCount', {callEvents: [menuEvent], isAfterHours: true}],
    ['unqueuedCount', {callEvents: [menuEvent], endReason: 'voicemail'}],
  ])('adds only to %s', (counterName, overrides) => {
    const [day] = selectDays([buildCallWithVisits([], overrides)]);

    expect(day?.hours).toEqual({15: {[counterName]: 1}});
  });
});

it('does not count an outbound call that never connected', () => {
  expect(recountKpiDays([buildCallWithVisits([], {direction: 'outbound'})])).toEqual([]);
});
