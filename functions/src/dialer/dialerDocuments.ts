import {chunk} from 'es-toolkit';
import {FieldValue, type DocumentSnapshot, type WriteBatch} from 'firebase-admin/firestore';

import {
  isLeadOpen,
  LEAD_CONTACT_FIELDS,
  type Contact,
  type DialerLead,
  type DialerParticipant,
  type DialerSession,
  type LeadContact,
  type User,
} from '@domain';

import {resolveRecipientTimezones} from '../compliance';
import {getCollection, loadDocuments, type WorkspaceScope} from '../server';

/** The number of documents per read or write request in bulk operations. */
export const BULK_CHUNK_SIZE = 500;

export function getSessionRef(scope: WorkspaceScope, sessionId: string) {
  return getCollection(scope, 'dialerSessions').doc(sessionId);
}

export function getLeadRef(scope: WorkspaceScope, leadId: string) {
  return getCollection(scope, 'dialerLeads').doc(leadId);
}

export function getAgentRef(scope: WorkspaceScope, userId: string) {
  return getCollection(scope, 'dialerAgents').doc(userId);
}

export function queryLeads(scope: WorkspaceScope, sessionId: string) {
  return getCollection(scope, 'dialerLeads').where('sessionId', '==', sessionId);
}

export function queryActiveLeads(scope: WorkspaceScope, sessionId: string) {
  return queryLeads(scope, sessionId).where('state', 'in', ['reserved', 'dialing']);
}

export function queryAgents(scope: WorkspaceScope, sessionId: string) {
  return getCollection(scope, 'dialerAgents').where('sessionId', '==', sessionId);
}

export async function findSession(
  scope: WorkspaceScope,
  sessionId: string | null,
): Promise<DialerSession | undefined> {
  return sessionId === null ? undefined : (await getSessionRef(scope, sessionId).get()).data();
}

export async function loadParticipants(
  scope: WorkspaceScope,
  sessionId: string,
): Promise<DialerParticipant[]> {
  const agents = await loadDocuments(queryAgents(scope, sessionId));
  const userRefs = agents.map(({id}) => getCollection(scope, 'users').doc(id));
  const users = agents.length > 0 ? await scope.firestore.getAll(...userRefs) : [];
  return agents.map((agent, index) => ({agent, user: (users[index]?.data() as User) ?? null}));
}

/** Returns the given fields of the contacts that still exist, in the order of contactIds. */
export async function loadContactFields<Field extends keyof Contact>(
  scope: WorkspaceScope,
  contactIds: string[],
  fields: readonly Field[],
): Promise<Pick<Contact, Field>[]> {
  const refs = contactIds.map(id => getCollection(scope, 'contacts').doc(id));
  const pages = await Promise.all(
    chunk(refs, BULK_CHUNK_SIZE).map(pageRefs =>
      scope.firestore.getAll(...pageRefs, {fieldMask: [...fields]}),
    ),
  );
  return pages.flat().flatMap(snapshot => (snapshot.data() as Pick<Contact, Field>) ?? []);
}

export async function loadLeadContacts(
  scope: WorkspaceScope,
  contactIds: string[],
  workspaceTimezone: string,
): Promise<LeadContact[]> {
  const contacts = await loadContactFields(scope, contactIds, LEAD_CONTACT_FIELDS);
  return Promise.all(
    contacts.map(async contact => ({
      ...contact,
      timezones: await resolveRecipientTimezones(contact, workspaceTimezone),
    })),
  );
}

function getOpenCountKey(lead: DialerLead | undefined): string | null {
  return lead && isLeadOpen(lead) ? lead.timezoneKey : null;
}

/** Replaces the lead under a precondition and keeps its session's openLeadCounts in step. */
export function addLeadWrites(
  scope: WorkspaceScope,
  batch: WriteBatch,
  snapshot: DocumentSnapshot<DialerLead>,
  nextLead: DialerLead,
): void {
  batch.update(snapshot.ref, {...nextLead}, {lastUpdateTime: snapshot.updateTime});

  const previousKey = getOpenCountKey(snapshot.data());
  const nextKey = getOpenCountKey(nextLead);
  if (previousKey !== nextKey) {
    const openLeadCounts = {
      ...(previousKey && {[previousKey]: FieldValue.increment(-1)}),
      ...(nextKey && {[nextKey]: FieldValue.increment(1)}),
    };
    batch.set(getSessionRef(scope, nextLead.sessionId), {openLeadCounts}, {merge: true});
  }
}
