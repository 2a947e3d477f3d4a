import type {Call, TimeSpan} from './call';
import type {AppLeg} from './callLeg';
import type {CallHandling} from './callVisit';

export function isSpanOpen({endedAt}: TimeSpan): boolean {
  return endedAt === null;
}

export function getHandlings(call: Call): CallHandling[] {
  return call.visits.flatMap(({handling}) => handling ?? []);
}

/** Returns the agent's latest handling, which holds their talk timer and wrap-up deadline. */
export function getAgentHandling(call: Call, agentId: string): CallHandling | undefined {
  return getHandlings(call)
    .filter(handling => handling.agentId === agentId)
    .at(-1);
}

export function getLiveAppLegs(call: Call): AppLeg[] {
  return call.appLegs.filter(({state}) => state !== 'ended');
}

export function getAgentLeg(call: Call): AppLeg | undefined {
  return getLiveAppLegs(call).find(({monitorMode}) => monitorMode === null);
}

/** Returns the live leg of an agent or a monitoring supervisor. */
export function getUserLeg(call: Call, userId: string): AppLeg | undefined {
  return getLiveAppLegs(call).find(leg => leg.userId === userId);
}
