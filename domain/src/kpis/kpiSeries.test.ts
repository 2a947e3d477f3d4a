import {computeKpis} from './computeKpis';
import type {KpiDay} from './kpiRollup';
import {WORKSPACE_KPI_SCOPE} from './kpiScope';
import {sumKpiDays, sumKpisByDate, sumPreviousPeriod} from './kpiSeries';

function buildDay(date: string, hours: KpiDay['hours'] = {9: {offeredCount: 1}}): KpiDay {
  return {...WORKSPACE_KPI_SCOPE, date, hours};
}

it('computes the rate of a range from summed counters and not from averaged rates', () => {
  const days = [
    buildDay('2027-01-11', {9: {offeredCount: 1, answeredCount: 1}}),
    buildDay('2027-01-12', {9: {offeredCount: 9}}),
  ];

  expect(computeKpis(sumKpiDays(days)).answerRate).toBe(0.1);
});

describe('sumKpisByDate', () => {
  it('returns a bucket for a date without calls', () => {
    const range = {startDate: '2027-01-10', endDate: '2027-01-12'};

    const buckets = sumKpisByDate([buildDay('2027-01-11')], range);

    expect(buckets.map(({counters}) => counters.offeredCount)).toEqual([0, 1, 0]);
  });

  it('groups a range of more than 62 days by 7 days', () => {
    const days = [buildDay('2027-01-01'), buildDay('2027-01-07'), buildDay('2027-01-08')];

    const [bucket] = sumKpisByDate(days, {startDate: '2027-01-01', endDate: '2027-03-04'});

    expect(bucket).toMatchObject({endDate: '2027-01-07', counters: {offeredCount: 2}});
  });
});

describe('sumPreviousPeriod', () => {
  const previousDay = buildDay('2027-01-11', {10: {offeredCount: 2}, 11: {offeredCount: 5}});
  const range = {startDate: '2027-01-12', endDate: '2027-01-12'};

  it('compares today with the same hours of the previous day', () => {
    const now = {date: '2027-01-12', hour: 10};

    expect(sumPreviousPeriod([previousDay], range, now).offeredCount).toBe(2);
  });

  it('compares a finished day with the whole previous day', () => {
    const now = {date: '2027-01-13', hour: 10};

    expect(sumPreviousPeriod([previousDay], range, now).offeredCount).toBe(7);
  });
});
