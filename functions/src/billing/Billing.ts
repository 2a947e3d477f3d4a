import type {Plan, PlanCatalog} from '@domain';

/** The source of each workspace's plan. Handlers enforce the copy in the plan collection. */
export interface Billing {
  readonly catalog: PlanCatalog;
  /** Returns the plan that the workspace is entitled to now. */
  getPlan(workspaceId: string): Promise<Plan>;
  /** Idempotent for the current planId. Rejects with a CommandError if the purchase is refused. */
  purchase(workspaceId: string, planId: string): Promise<Plan>;
  /** Recovers an earlier purchase, and returns the resulting plan. */
  restore(workspaceId: string): Promise<Plan>;
}
