import type {EpochMs, RoutingTrigger} from '@domain';

import {defineInstanceState, type WorkspaceContext} from '../server';

export interface RoutingRun {
  unmatchedCount: number;
  /** The timers and observers of the run's offers. The next run does not wait for them. */
  publications: Promise<void>[];
}

/** One workspace's routing within one server instance. */
interface RouterState {
  latestRun: Promise<unknown>;
  /** A run that has not started reading, and will therefore see every commit made so far. */
  pendingRun: Promise<RoutingRun> | null;
  pendingTriggers: RoutingTrigger[];
  /** The runs and findUncontestedAgent lookups in progress. */
  activeOperationCount: number;
  overdueCheckedAt: EpochMs;
}

export const getRouterState = defineInstanceState<WorkspaceContext, RouterState>(
  () => ({
    latestRun: Promise.resolve(),
    pendingRun: null,
    pendingTriggers: [],
    activeOperationCount: 0,
    overdueCheckedAt: 0,
  }),
  ({workspaceId}) => workspaceId,
);
