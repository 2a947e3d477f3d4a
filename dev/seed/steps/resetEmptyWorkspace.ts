import {randomUUID} from 'node:crypto';

import {formatClientReference, TRIAL_PLAN} from '@domain';
import {
  getCollection,
  getNumberRouteRef,
  getWorkspaceRef,
  loadDocuments,
  type ServerContext,
  type WorkspaceContext,
} from '@functions/server';

import {createWorkspaceFixture} from '../../builders/WorkspaceFixture';
import {EMPTY_WORKSPACE_ID, TEST_LOGINS} from '../testLogins';

async function releaseNumbers(context: WorkspaceContext): Promise<void> {
  const {firestore, telephony, workspaceId} = context;
  const numbers = await loadDocuments(getCollection(context, 'numbers'));
  for (const {id, e164} of numbers.filter(({state}) => state !== 'failed')) {
    const clientReference = formatClientReference({workspaceId, documentId: id});
    await telephony.releaseNumber({commandId: randomUUID(), clientReference, e164});
    await getNumberRouteRef(firestore, e164).delete();
  }
}

/** Replaces the empty workspace, if it exists, with a new trial that has only its test logins. */
export async function resetEmptyWorkspace(serverContext: ServerContext): Promise<void> {
  const context = {...serverContext, workspaceId: EMPTY_WORKSPACE_ID};
  await releaseNumbers(context);
  await context.firestore.recursiveDelete(getWorkspaceRef(context));

  const createdAt = context.clock.now();
  const fixture = await createWorkspaceFixture(context.firestore, {
    workspace: {id: EMPTY_WORKSPACE_ID, name: 'Harbor Books', createdAt},
    plan: TRIAL_PLAN,
  });
  await Promise.all(
    TEST_LOGINS.filter(({workspaceIds}) => workspaceIds.includes(EMPTY_WORKSPACE_ID)).map(
      ({id, name, email, role}) =>
        fixture.addUser({id, name, email, role, createdAt, statusSince: createdAt}),
    ),
  );
}
