import {hasSkills, type EpochMs, type User} from '@domain';

import type {Random} from '../Random';

/** Assigns agents to calls that are simulated in order of their start time. */
export class AgentRoster {
  private readonly busyUntilByAgentId = new Map<string, EpochMs>();

  constructor(
    private readonly users: User[],
    private readonly random: Random,
  ) {}

  /** Returns the eligible agent who is free soonest after now, chosen at random among ties. */
  selectAgent(queueId: string, skills: string[], now: EpochMs): User {
    const agents = this.users.filter(
      user => user.queueIds.includes(queueId) && hasSkills(user, skills),
    );
    const minDelayMs = Math.min(...agents.map(({id}) => this.getBusyDurationMs(id, now)));
    return this.random.sampleItem(
      agents.filter(({id}) => this.getBusyDurationMs(id, now) === minDelayMs),
    );
  }

  getBusyDurationMs(agentId: string, now: EpochMs): number {
    return Math.max(0, (this.busyUntilByAgentId.get(agentId) ?? 0) - now);
  }

  reserveAgent(agentId: string, busyUntil: EpochMs): void {
    this.busyUntilByAgentId.set(agentId, busyUntil);
  }
}
