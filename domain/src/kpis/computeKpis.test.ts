import {computeKpis} from './computeKpis';
import {getKpiCounters, sumKpiCounters, type KpiMeasurement} from './kpiCounters';

function computeKpisOf(...measurements: Partial<KpiMeasurement>[]) {
  const defaults = {waitSeconds: 0, talkSeconds: 0, wrapUpSeconds: 0, serviceLevelSeconds: 20};
  const counters = measurements.map(measurement =>
    getKpiCounters({outcome: 'answered', ...defaults, ...measurement}),
  );
  return computeKpis(sumKpiCounters(counters));
}

it('returns null for every KPI without calls', () => {
  expect(Object.values(computeKpisOf()).filter(value => value !== null)).toEqual([]);
});

it('divides answered and abandoned calls by the calls of all four outcomes', () => {
  const kpis = computeKpisOf(
    {outcome: 'answered'},
    {outcome: 'answered'},
    {outcome: 'abandoned'},
    {outcome: 'callback'},
    {outcome: 'overflow'},
  );

  expect(kpis).toMatchObject({answerRate: 0.4, abandonmentRate: 0.2});
});

it.each(['menuHangup', 'afterHours', 'unqueued'] as const)('does not offer a %s call', outcome => {
  expect(computeKpisOf({outcome: 'answered'}, {outcome}).answerRate).toBe(1);
});

it('counts a wait equal to serviceLevelSeconds as within the service level', () => {
  expect(computeKpisOf({waitSeconds: 20}, {waitSeconds: 21}).serviceLevel).toBe(0.5);
});

it('counts a quickly abandoned call against the service level', () => {
  expect(computeKpisOf({}, {outcome: 'abandoned', waitSeconds: 1}).serviceLevel).toBe(0.5);
});

it('averages the waits of answered calls only', () => {
  const kpis = computeKpisOf(
    {waitSeconds: 10},
    {waitSeconds: 30},
    {outcome: 'abandoned', waitSeconds: 500},
  );

  expect(kpis.averageAnswerSeconds).toBe(20);
});

it('adds at most 120 s of wrap-up to the talk time', () => {
  expect(computeKpisOf({talkSeconds: 100, wrapUpSeconds: 500}).averageHandleSeconds).toBe(220);
});

it('leaves a conversation in progress out of the handle time', () => {
  expect(computeKpisOf({talkSeconds: 100}, {talkSeconds: null}).averageHandleSeconds).toBe(100);
});

it('counts handle time per direction', () => {
  expect(computeKpisOf({talkSeconds: 100}, {direction: 'outbound', talkSeconds: 40})).toMatchObject(
    {
      averageInboundHandleSeconds: 100,
      averageOutboundHandleSeconds: 40,
      averageHandleSeconds: 70,
    },
  );
});

it('counts an outbound conversion without offering the call', () => {
  expect(computeKpisOf({direction: 'outbound', isConversion: true})).toMatchObject({
    conversionCount: 1,
    answerRate: null,
  });
});
