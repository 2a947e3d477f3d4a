import {chunk, countBy} from 'es-toolkit';

import {
  CommandError,
  createLeads,
  isLeadOpen,
  screenLeads,
  type CommandInput,
  type DialerLead,
  type DialerSession,
} from '@domain';

import {
  BULK_CHUNK_SIZE,
  getCollection,
  loadDocument,
  loadSettings,
  loadWorkspace,
  requireData,
  retryOnConflict,
  type WorkspaceContext,
  type WorkspaceScope,
} from '../server';
import {findSession, getLeadRef, getSessionRef, loadLeadContacts} from './dialerDocuments';
import {assertNoUnfinishedSession} from './leadListCommands';
import {runDialer} from './run/runDialer';
import {deleteSessionDocuments} from './sessionCommands';

async function storeLeads(scope: WorkspaceScope, leads: DialerLead[]): Promise<void> {
  for (const page of chunk(leads, BULK_CHUNK_SIZE)) {
    const batch = scope.firestore.batch();
    page.forEach(lead => batch.set(getLeadRef(scope, lead.id), lead));
    await batch.commit();
  }
}

/** The precondition on the list lets only one of two concurrent sessions commit. */
async function storeSession(scope: WorkspaceScope, session: DialerSession): Promise<void> {
  const {id, leadListId} = session;
  const listSnapshot = await getCollection(scope, 'leadLists').doc(leadListId).get();
  const leadList = requireData(listSnapshot);
  if (leadList.latestSessionId === id) {
    return;
  }
  assertNoUnfinishedSession(await findSession(scope, leadList.latestSessionId));
  const status = {wait: null, inFlightCount: 0, outsideHoursCount: 0, refreshAt: session.createdAt};
  await scope.firestore
    .batch()
    .update(listSnapshot.ref, {latestSessionId: id}, {lastUpdateTime: listSnapshot.updateTime})
    .create(getSessionRef(scope, id), session)
    .create(getCollection(scope, 'dialerStatuses').doc(id), {id, revision: 0, ...status})
    .commit();
}

/** The leads are stored first, so a session never exists without all of them. */
export async function createDialerSession(
  context: WorkspaceContext,
  {sessionId, leadListId, settings}: CommandInput<'createDialerSession'>,
): Promise<void> {
  const [existingSession, leadList, {timezone}, {blockedCountries}] = await Promise.all([
    findSession(context, sessionId),
    loadDocument(getCollection(context, 'leadLists').doc(leadListId)),
    loadWorkspace(context),
    loadSettings(context),
  ]);
  if (existingSession) {
    return;
  }
  assertNoUnfinishedSession(await findSession(context, leadList.latestSessionId));
  const contacts = await loadLeadContacts(context, leadList.contactIds, timezone);
  if (contacts.length === 0) {
    throw new CommandError('leadListEmpty', `No contact of lead list ${leadListId} exists`);
  }

  const now = context.clock.now();
  const rules = {...settings, blockedCountries, now};
  const leads = screenLeads(createLeads(sessionId, contacts, now), contacts, rules);
  const session: DialerSession = {
    ...settings,
    id: sessionId,
    leadListId,
    name: leadList.name,
    state: 'draft',
    counters: {dialed: 0, connected: 0, abandoned: 0, converted: 0},
    leadCount: leads.length,
    openLeadCounts: countBy(leads.filter(isLeadOpen), ({timezoneKey}) => timezoneKey),
    createdAt: now,
    finishedAt: null,
  };
  await storeLeads(context, leads);
  try {
    await retryOnConflict(() => storeSession(context, session));
  } catch (error) {
    if (error instanceof CommandError) {
      await deleteSessionDocuments(context, sessionId);
    }
    throw error;
  }
  await runDialer(context, sessionId);
}
