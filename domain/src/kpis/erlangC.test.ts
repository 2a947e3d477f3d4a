import {computeErlangC, computeRequiredAgentCount} from './erlangC';

/** A load of 1 erlang. */
const DEMAND = {callCount: 60, intervalSeconds: 3600, averageHandleSeconds: 60, targetSeconds: 60};

describe('computeErlangC', () => {
  it('matches the closed form for 2 agents and 1 erlang', () => {
    expect(computeErlangC({...DEMAND, agentCount: 2})).toEqual({
      waitProbability: expect.closeTo(1 / 3, 10),
      serviceLevel: expect.closeTo(1 - 1 / (3 * Math.E), 10),
      occupancy: 0.5,
    });
  });

  it('returns a service level of 0 unless the agents exceed the load', () => {
    expect(computeErlangC({...DEMAND, agentCount: 1}).serviceLevel).toBe(0);
  });

  it('returns a service level of 1 without calls', () => {
    expect(computeErlangC({...DEMAND, callCount: 0, agentCount: 0}).serviceLevel).toBe(1);
  });

  it('does not overflow with 1,000 agents', () => {
    const result = computeErlangC({...DEMAND, callCount: 57_000, agentCount: 1000});

    expect(result.serviceLevel).toBeCloseTo(1, 10);
  });

  it('refuses an interval of 0 seconds', () => {
    expect(() => computeErlangC({...DEMAND, intervalSeconds: 0, agentCount: 2})).toThrow(
      'intervalSeconds=0',
    );
  });
});

describe('computeRequiredAgentCount', () => {
  it.each([
    [0.87, 2],
    [0.88, 3],
    [1, 4],
  ])('returns the fewest agents that reach %d', (targetServiceLevel, expectedCount) => {
    expect(computeRequiredAgentCount(DEMAND, targetServiceLevel)).toBe(expectedCount);
  });
});
