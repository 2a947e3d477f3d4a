import type {IvrTree} from './ivrMenu';
import {startIvr, stepIvr, type IvrAction, type IvrStep} from './stepIvr';

export interface IvrSimulation {
  /** What the caller hears or reaches after the last input. */
  action: IvrAction;
  steps: (IvrStep & {digit: string | null})[];
}

/** Replays inputs with the step function of live calls. Inputs after an exit are ignored. */
export function simulateIvr(tree: IvrTree, inputs: (string | null)[]): IvrSimulation {
  const simulation: IvrSimulation = {action: startIvr(tree), steps: []};
  for (const digit of inputs) {
    if (simulation.action.type === 'prompt') {
      const step = stepIvr(tree, simulation.action.position, digit);
      simulation.steps.push({...step, digit});
      simulation.action = step.action;
    }
  }
  return simulation;
}
