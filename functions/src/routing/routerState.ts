import type {EpochMs} from '@domain';

import type {WorkspaceContext} from '../server';

export interface RoutingRun {
  unmatchedCount: number;
  /** The timers and observers of the run's offers. The next run does not wait for them. */
  publications: Promise<void>[];
}

/** One workspace's routing within one server instance. */
export interface RouterState {
  latestRun: Promise<unknown>;
  /** A run that has not started reading, and will therefore see every commit made so far. */
  pendingRun: Promise<RoutingRun> | null;
  overdueCheckedAt: EpochMs;
}

const statesByInstance = new WeakMap<object, Map<string, RouterState>>();

export function getRouterState({instanceKey, workspaceId}: WorkspaceContext): RouterState {
  const states = statesByInstance.get(instanceKey) ?? new Map<string, RouterState>();
  const state = states.get(workspaceId) ?? {
    latestRun: Promise.resolve(),
    pendingRun: null,
    overdueCheckedAt: 0,
  };
  statesByInstance.set(instanceKey, states.set(workspaceId, state));
  return state;
}
