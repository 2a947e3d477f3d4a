import {remove} from 'es-toolkit';

import {isTriggerMatched, SECOND_MS, type RoutingTrigger} from '@domain';

import {offerWaitingCalls} from './offerWaitingCalls';
import {getRouterState, type RoutingRun} from './routerState';
import {publishCallChange} from '../calls/effects/runCallEffects';
import {expireCallDeadlines} from '../calls/recovery/expireCallDeadlines';
import {getCollection, loadDocuments, retryOnConflict, type WorkspaceContext} from '../server';

/** A deadline this far in the past is presumed to have lost its timer. */
const OVERDUE_THRESHOLD_MS = 2 * SECOND_MS;
const MAX_OVERDUE_CALL_COUNT = 20;

async function executeRun(
  context: WorkspaceContext,
  triggers: RoutingTrigger[],
): Promise<RoutingRun> {
  const run: RoutingRun = {unmatchedCount: 0, publications: []};
  const state = getRouterState(context);
  state.activeOperationCount += 1;
  try {
    run.unmatchedCount = await retryOnConflict(() =>
      offerWaitingCalls(context, triggers, (match, change) => {
        remove(triggers, trigger => isTriggerMatched(trigger, match));
        run.publications.push(publishCallChange(context, change));
      }),
    );
  } catch (error) {
    context.logger.error(`Routing failed in workspace ${context.workspaceId}`, error);
  }
  state.activeOperationCount -= 1;
  return run;
}

/** At most one run is active and one is pending. All requests during a run share the pending one. */
function requestRun(context: WorkspaceContext, triggers: RoutingTrigger[]): Promise<RoutingRun> {
  const state = getRouterState(context);
  state.pendingTriggers.push(...triggers);
  state.pendingRun ??= state.latestRun.then(() => {
    state.pendingRun = null;
    return executeRun(context, state.pendingTriggers.splice(0));
  });
  state.latestRun = state.pendingRun;
  return state.pendingRun;
}

/** A late timer may be all that holds an agent in a ring or a wrap-up. Returns true to route again. */
async function expireOverdueCalls(context: WorkspaceContext): Promise<boolean> {
  const state = getRouterState(context);
  const now = context.clock.now();
  if (now - state.overdueCheckedAt < OVERDUE_THRESHOLD_MS) {
    return false;
  }
  state.overdueCheckedAt = now;
  try {
    const calls = await loadDocuments(
      getCollection(context, 'calls')
        .where('nextDeadline', '<=', now - OVERDUE_THRESHOLD_MS)
        .limit(MAX_OVERDUE_CALL_COUNT),
    );
    const results = await Promise.all(calls.map(call => expireCallDeadlines(context, call)));
    return results.includes(true);
  } catch (error) {
    context.logger.error(`Expiring deadlines failed in workspace ${context.workspaceId}`, error);
    return false;
  }
}

/**
 * Call it after committing anything that may let a waiting caller meet an idle agent. It never
 * rejects, because that commit has succeeded and reconcileState routes again.
 */
export async function routeWaitingCalls(
  context: WorkspaceContext,
  triggers: RoutingTrigger[] = [{type: 'unspecified'}],
): Promise<void> {
  const {unmatchedCount, publications} = await requestRun(context, triggers);
  if (unmatchedCount > 0 && (await expireOverdueCalls(context))) {
    await routeWaitingCalls(context);
  }
  await Promise.all(publications);
}
