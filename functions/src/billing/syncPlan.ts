import {isEqual} from 'es-toolkit';

import type {Plan} from '@domain';

import {getPlanRef, retryOnConflict, type WorkspaceContext} from '../server';

/**
 * Copies the workspace's plan from Billing to the document that handlers enforce. The precondition
 * keeps an older answer from overwriting a newer one.
 */
export function syncPlan(context: WorkspaceContext): Promise<Plan> {
  return retryOnConflict(async () => {
    const snapshot = await getPlanRef(context).get();
    const plan = await context.billing.getPlan(context.workspaceId);
    if (snapshot.exists && !isEqual(plan, snapshot.data())) {
      await snapshot.ref.update(plan, {lastUpdateTime: snapshot.updateTime});
    }
    return plan;
  });
}
