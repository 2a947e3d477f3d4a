import {chunk} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';

import {CommandError, type DialerSession} from '@domain';

import {
  BULK_CHUNK_SIZE,
  getCollection,
  loadDocument,
  retryOnConflict,
  type CommandHandler,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../server';
import {
  findSession,
  getSessionRef,
  queryActiveLeads,
  queryAgents,
  queryLeads,
} from './dialerDocuments';
import {runDialer} from './run/runDialer';

export async function loadUnfinishedSession(
  scope: WorkspaceScope,
  sessionId: string,
): Promise<DialerSession> {
  const session = await loadDocument(getSessionRef(scope, sessionId));
  if (session.state === 'finished') {
    throw new CommandError('dialerSessionFinished', `Session ${sessionId} has finished`);
  }
  return session;
}

/** The new revision makes a run that read the session before this change conflict. */
async function changeSession(
  context: WorkspaceContext,
  sessionId: string,
  changes: Partial<DialerSession>,
): Promise<void> {
  const statusRef = getCollection(context, 'dialerStatuses').doc(sessionId);
  await context.firestore
    .batch()
    .set(getSessionRef(context, sessionId), {id: sessionId, ...changes}, {merge: true})
    .update(statusRef, {revision: FieldValue.increment(1)})
    .commit();
  await runDialer(context, sessionId);
}

export const updateDialerSession: CommandHandler<'updateDialerSession'> = async (
  context,
  {sessionId, changes},
) => {
  await loadUnfinishedSession(context, sessionId);
  await changeSession(context, sessionId, changes);
};

export const pauseDialerSession: CommandHandler<'pauseDialerSession'> = async (
  context,
  {sessionId},
) => {
  await retryOnConflict(async () => {
    const {docs} = await queryAgents(context, sessionId).get();
    const batch = context.firestore.batch();
    for (const {ref, updateTime} of docs.filter(snapshot => snapshot.data().state === 'active')) {
      batch.update(ref, {state: 'draining'}, {lastUpdateTime: updateTime});
    }
    await batch.commit();
  });
  await runDialer(context, sessionId);
};

export const finishDialerSession: CommandHandler<'finishDialerSession'> = async (
  context,
  {sessionId},
) => {
  const {state} = await loadDocument(getSessionRef(context, sessionId));
  if (state !== 'finished') {
    await changeSession(context, sessionId, {state: 'finished', finishedAt: context.clock.now()});
  }
};

/** The session goes last, so that a repeated request completes an interrupted one. */
export async function deleteSessionDocuments(
  scope: WorkspaceScope,
  sessionId: string,
): Promise<void> {
  const {docs} = await queryLeads(scope, sessionId).select().get();
  for (const page of chunk(docs, BULK_CHUNK_SIZE)) {
    const batch = scope.firestore.batch();
    page.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
  }
  await scope.firestore
    .batch()
    .delete(getCollection(scope, 'dialerStatuses').doc(sessionId))
    .delete(getSessionRef(scope, sessionId))
    .commit();
}

export const deleteDialerSession: CommandHandler<'deleteDialerSession'> = async (
  context,
  {sessionId},
) => {
  // A finished session is not refreshed, so an expired reservation may remain.
  await runDialer(context, sessionId);
  const [session, agents, activeLeads] = await Promise.all([
    findSession(context, sessionId),
    queryAgents(context, sessionId).get(),
    queryActiveLeads(context, sessionId).get(),
  ]);
  if (session && (session.state !== 'finished' || !agents.empty || !activeLeads.empty)) {
    const message = `Session ${sessionId} is ${session.state} with ${agents.size} agents`;
    throw new CommandError('dialerSessionActive', message);
  }
  await deleteSessionDocuments(context, sessionId);
};
