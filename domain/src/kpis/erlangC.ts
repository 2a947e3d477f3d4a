export interface ErlangDemand {
  callCount: number;
  intervalSeconds: number;
  averageHandleSeconds: number;
  targetSeconds: number;
}

export interface ErlangResult {
  /** The share of calls answered within targetSeconds. */
  serviceLevel: number;
  waitProbability: number;
  occupancy: number;
}

/** Returns the offered load in erlangs, which is the mean number of busy agents. */
function computeLoad({callCount, intervalSeconds, averageHandleSeconds}: ErlangDemand): number {
  const load = (callCount * averageHandleSeconds) / intervalSeconds;
  if (!Number.isFinite(load) || load < 0) {
    throw new RangeError(
      `callCount=${callCount} * averageHandleSeconds=${averageHandleSeconds} / ` +
        `intervalSeconds=${intervalSeconds} must be finite and >= 0`,
    );
  }
  return load;
}

/** Erlang B by its recurrence, which avoids the factorials that overflow from 171 agents. */
function computeBlockingProbability(load: number, agentCount: number): number {
  let probability = 1;
  for (let count = 1; count <= agentCount; count++) {
    probability = (load * probability) / (count + load * probability);
  }
  return probability;
}

export function computeErlangC(input: ErlangDemand & {agentCount: number}): ErlangResult {
  const {agentCount, targetSeconds, averageHandleSeconds} = input;
  const load = computeLoad(input);
  if (load === 0) {
    return {serviceLevel: 1, waitProbability: 0, occupancy: 0};
  }
  if (agentCount <= load) {
    return {serviceLevel: 0, waitProbability: 1, occupancy: 1};
  }
  const occupancy = load / agentCount;
  const blockingProbability = computeBlockingProbability(load, agentCount);
  const waitProbability = blockingProbability / (1 - occupancy * (1 - blockingProbability));
  const lateShare = Math.exp((-(agentCount - load) * targetSeconds) / averageHandleSeconds);
  return {serviceLevel: 1 - waitProbability * lateShare, waitProbability, occupancy};
}

/** The model only approaches 100%, so a higher target is treated as this one. */
const MAX_REACHABLE_SERVICE_LEVEL = 0.995;

/** Returns the fewest agents, at least 1, whose service level reaches targetServiceLevel. */
export function computeRequiredAgentCount(
  demand: ErlangDemand,
  targetServiceLevel: number,
): number {
  const target = Math.min(targetServiceLevel, MAX_REACHABLE_SERVICE_LEVEL);
  let agentCount = Math.floor(computeLoad(demand)) + 1;
  while (computeErlangC({...demand, agentCount}).serviceLevel < target) {
    agentCount += 1;
  }
  return agentCount;
}
