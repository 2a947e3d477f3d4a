import {countConnectionsUntilFullRatio, getCallCapacity} from './dialerPacing';

function buildCounters(connected: number, abandoned: number) {
  return {dialed: 200, connected, abandoned, converted: 0};
}

describe('pacing', () => {
  it('rounds a fractional capacity down', () => {
    expect(getCallCapacity({dialRatio: 1.5, counters: buildCounters(0, 0)}, 3)).toBe(4);
  });

  it('keeps the ratio at exactly 2.5% abandons', () => {
    expect(getCallCapacity({dialRatio: 3, counters: buildCounters(117, 3)}, 2)).toBe(6);
  });

  it('uses ratio 1 above 2.5% abandons', () => {
    expect(getCallCapacity({dialRatio: 3, counters: buildCounters(116, 3)}, 2)).toBe(2);
  });

  it('counts the connections that restore the ratio', () => {
    expect(countConnectionsUntilFullRatio(buildCounters(31, 1))).toBe(8);
  });
});
