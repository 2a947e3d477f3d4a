import {SECOND_MS, type Disposition} from '@domain';

import type {AgentRoster} from './AgentRoster';
import type {CallPlan} from './CallPlan';
import type {CallSimulation} from './CallSimulation';
import type {Random} from '../Random';

/** What the functions that simulate one phase of a call receive. */
export interface PhaseContext {
  simulation: CallSimulation;
  plan: CallPlan;
  roster: AgentRoster;
  dispositions: Disposition[];
  random: Random;
}

export function advanceRandomSeconds(context: PhaseContext, min: number, max: number): void {
  context.simulation.advanceTime(context.random.sampleInteger(min * SECOND_MS, max * SECOND_MS));
}
