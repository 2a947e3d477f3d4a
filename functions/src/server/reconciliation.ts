import {uniq} from 'es-toolkit';
import type {Query} from 'firebase-admin/firestore';

import type {ServerContext, WorkspaceContext} from './context';
import {getParentWorkspaceId} from './references';
import {waitForAll} from './waitForAll';

/** Runs handler for each result of a collection group query, in that document's workspace. */
export async function runForEachDocument(
  context: ServerContext,
  query: Query<unknown>,
  handler: (context: WorkspaceContext, documentId: string) => Promise<unknown>,
): Promise<void> {
  const {docs} = await query.select().get();
  await waitForAll(
    docs.map(({id, ref}) => handler({...context, workspaceId: getParentWorkspaceId(ref)}, id)),
  );
}

/** Runs handler once for each workspace that has a result of a collection group query. */
export async function runForEachWorkspace(
  context: ServerContext,
  query: Query<unknown>,
  handler: (context: WorkspaceContext) => Promise<unknown>,
): Promise<void> {
  const {docs} = await query.select().get();
  const workspaceIds = uniq(docs.map(({ref}) => getParentWorkspaceId(ref)));
  await waitForAll(workspaceIds.map(workspaceId => handler({...context, workspaceId})));
}

/** Runs steps in order. A failure, as in a carrier outage, is logged and skips no later step. */
export async function runReconcileSteps(
  context: ServerContext,
  steps: ((context: ServerContext) => Promise<void>)[],
): Promise<void> {
  for (const runStep of steps) {
    await runStep(context).catch(error => context.logger.error(`${runStep.name} failed`, error));
  }
}
