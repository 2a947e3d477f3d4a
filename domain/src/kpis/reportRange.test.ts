import {getPresetRange, getPreviousRange, reportRangeSchema} from './reportRange';

it.each([
  ['today', '2028-03-02', '2028-03-02'],
  ['yesterday', '2028-03-01', '2028-03-01'],
  ['last7Days', '2028-02-25', '2028-03-02'],
  ['last30Days', '2028-02-02', '2028-03-02'],
  ['last90Days', '2027-12-04', '2028-03-02'],
  ['thisMonth', '2028-03-01', '2028-03-02'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
] as const)('resolves the preset %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2028-03-02')).toEqual({startDate, endDate});
});

it('returns the adjacent range of the same length as the previous one', () => {
  expect(getPreviousRange({startDate: '2027-01-04', endDate: '2027-01-10'})).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

it.each([
  ['2028-01-01', true],
  ['2028-01-02', false],
  ['2026-12-31', false],
])('validates a range from 2027-01-01 to %s as %s', (endDate, isValid) => {
  expect(reportRangeSchema.safeParse({startDate: '2027-01-01', endDate}).success).toBe(isValid);
});
