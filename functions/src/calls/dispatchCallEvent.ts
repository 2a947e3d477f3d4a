import type {CallEvent} from '@domain';

import {findUncontestedAgent, routeWaitingCalls} from '../routing';
import {waitForAll, type WorkspaceContext} from '../server';
import {commitCallEvent, type CallCommit, type CommitOptions} from './commit/commitCallEvent';
import {runCallEffects} from './effects/runCallEffects';

/** Routes and runs the commit's effects side by side, so that neither delays the other. */
export function completeCallCommit(context: WorkspaceContext, commit: CallCommit): Promise<void> {
  const {routingTriggers} = commit;
  return waitForAll([
    routingTriggers.length > 0 ? routeWaitingCalls(context, routingTriggers) : undefined,
    runCallEffects(context, commit).then(needsRouting =>
      needsRouting ? routeWaitingCalls(context) : undefined,
    ),
  ]);
}

export async function dispatchCallEvent(
  context: WorkspaceContext,
  callId: string,
  event: CallEvent,
  options?: CommitOptions,
): Promise<CallCommit> {
  const commit = await commitCallEvent(context, callId, event, {
    ...options,
    findAgent: findUncontestedAgent,
  });
  await completeCallCommit(context, commit);
  return commit;
}
