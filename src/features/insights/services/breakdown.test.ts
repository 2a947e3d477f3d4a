import {sumKpiCounters, type KpiCounters} from '@domain';

import {sortBreakdown, type BreakdownRow} from './breakdown';

function buildRow(id: string, counters: Partial<KpiCounters>): BreakdownRow {
  return {id, name: id, isRemoved: false, days: [], counters: sumKpiCounters([counters])};
}

it.each([
  ['desc', ['high', 'low', 'empty']],
  ['asc', ['low', 'high', 'empty']],
] as const)('sorts %s with the rows that have no value last', (direction, expectedIds) => {
  const rows = [
    buildRow('empty', {}),
    buildRow('low', {offeredCount: 2, answeredCount: 0}),
    buildRow('high', {offeredCount: 2, answeredCount: 2}),
  ];

  expect(sortBreakdown(rows, 'answerRate', direction).map(({id}) => id)).toEqual(expectedIds);
});
