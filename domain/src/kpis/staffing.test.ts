import type {KpiDay} from './kpiRollup';
import {estimateStaffing} from './staffing';

const GOAL = {serviceLevelSeconds: 20, serviceLevelTarget: 0.8};
const NOW = {date: '2027-01-12', hour: 15};

/** 4 erlangs, for which 5 agents reach 48%, 6 reach 75% and 7 reach 89%. */
const BUSY_HOUR = {
  offeredCount: 48,
  withinServiceLevelCount: 24,
  inboundHandledCount: 40,
  inboundHandleSeconds: 12_000,
};

function buildDay(date: string, hours: KpiDay['hours']): KpiDay {
  return {date, queueId: 'support', agentId: null, hours};
}

it('adds the agents between the measured service level and the target', () => {
  expect(estimateStaffing([buildDay('2027-01-11', {11: BUSY_HOUR})], GOAL, NOW)).toMatchObject([
    {hour: 11, measuredServiceLevel: 0.5, requiredAgentCount: 7, additionalAgentCount: 2},
  ]);
});

it('adds no agent to an hour that met its target', () => {
  const day = buildDay('2027-01-11', {11: {...BUSY_HOUR, withinServiceLevelCount: 40}});

  expect(estimateStaffing([day], GOAL, NOW)).toMatchObject([{additionalAgentCount: 0}]);
});

it('averages the volume over the dates on which the queue had calls', () => {
  const days = [
    buildDay('2027-01-08', {11: BUSY_HOUR}),
    buildDay('2027-01-08', {11: BUSY_HOUR}),
    buildDay('2027-01-11', {12: BUSY_HOUR}),
  ];

  expect(estimateStaffing(days, GOAL, NOW)).toMatchObject([
    {hour: 11, callsPerHour: 48},
    {hour: 12, callsPerHour: 24},
  ]);
});

it('ignores outbound handle time', () => {
  const counters = {...BUSY_HOUR, outboundHandledCount: 1, outboundHandleSeconds: 9000};

  expect(estimateStaffing([buildDay('2027-01-11', {11: counters})], GOAL, NOW)).toMatchObject([
    {averageHandleSeconds: 300},
  ]);
});

it("uses the queue's overall handle time for an hour in which no call was answered", () => {
  const day = buildDay('2027-01-11', {7: {offeredCount: 2}, 11: BUSY_HOUR});

  expect(estimateStaffing([day], GOAL, NOW)[0]).toMatchObject({
    hour: 7,
    averageHandleSeconds: 300,
    additionalAgentCount: 1,
  });
});

it('leaves out the current hour', () => {
  expect(estimateStaffing([buildDay(NOW.date, {15: BUSY_HOUR})], GOAL, NOW)).toEqual([]);
});
