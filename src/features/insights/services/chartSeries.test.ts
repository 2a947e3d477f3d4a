import fc from 'fast-check';

import {getAxisTicks} from './chartSeries';

it.each([
  [[1], 'count', [0, 1, 2]],
  [[13, 44], 'count', [0, 20, 40, 60]],
  [[250, 290], 'seconds', [0, 120, 240, 360]],
  [[1], 'rate', [0.9, 0.95, 1]],
  [[], 'rate', [0, 0.05, 0.1]],
] as const)('returns round ticks for %j as %s', (values, unit, expectedTicks) => {
  expect(getAxisTicks([...values], unit)).toEqual(expectedTicks.map(tick => expect.closeTo(tick)));
});

it('encloses any rates without exceeding 100%', () => {
  const percentsArbitrary = fc.array(fc.integer({min: 0, max: 100}), {minLength: 1});
  const property = fc.property(percentsArbitrary, percents => {
    const rates = percents.map(percent => percent / 100);

    const ticks = getAxisTicks(rates, 'rate').map(tick => Math.round(tick * 100));

    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...percents));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...percents));
    expect(ticks.at(-1)).toBeLessThanOrEqual(100);
  });
  fc.assert(property, {seed: 20270112});
});
