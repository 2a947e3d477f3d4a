import type {CallEvent} from '@domain';

import {routeWaitingCalls} from '../routing';
import {waitForAll, type WorkspaceContext} from '../server';
import {commitCallEvent, type CallCommit, type CommitOptions} from './commit/commitCallEvent';
import {runCallEffects} from './effects/runCallEffects';

/** Commits the event, then routes and runs the effects side by side, so neither delays the other. */
export async function dispatchCallEvent(
  context: WorkspaceContext,
  callId: string,
  event: CallEvent,
  options?: CommitOptions,
): Promise<CallCommit> {
  const routeIfNeeded = (needsRouting: boolean) =>
    needsRouting ? routeWaitingCalls(context) : undefined;

  const commit = await commitCallEvent(context, callId, event, options);
  await waitForAll([
    routeIfNeeded(commit.needsRouting),
    runCallEffects(context, commit).then(routeIfNeeded),
  ]);
  return commit;
}
