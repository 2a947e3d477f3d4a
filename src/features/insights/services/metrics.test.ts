import {getMetricChange} from './metrics';

it.each([
  ['answerRate', 0.92, 0.89, {direction: 'up', amount: '3 pts', tone: 'success'}],
  ['abandonmentRate', 0.06, 0.07, {direction: 'down', amount: '1 pt', tone: 'success'}],
  ['averageHandleSeconds', 281, 269, {direction: 'up', amount: '12\u00A0s', tone: 'danger'}],
  ['conversionCount', 29, 38, {direction: 'down', amount: '9', tone: 'danger'}],
  ['serviceLevel', 0.801, 0.799, {direction: 'none', tone: 'neutral'}],
] as const)('describes %s of %d after %d', (metric, value, previousValue, expectedChange) => {
  expect(getMetricChange(metric, value, previousValue)).toMatchObject(expectedChange);
});

it('returns null if the previous period has no data', () => {
  expect(getMetricChange('answerRate', 0.9, null)).toBeNull();
});
