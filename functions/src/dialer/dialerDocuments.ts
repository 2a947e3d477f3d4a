import {FieldValue, type DocumentSnapshot, type WriteBatch} from 'firebase-admin/firestore';

import {
  isLeadOpen,
  LEAD_CONTACT_FIELDS,
  type DialerLead,
  type DialerParticipant,
  type DialerSession,
  type LeadContact,
} from '@domain';

import {resolveRecipientTimezones} from '../compliance';
import {loadContactFields} from '../contacts';
import {getCollection, loadDocuments, loadSnapshotsById, type WorkspaceScope} from '../server';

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
  const userIds = agents.map(({id}) => id);
  const users = await loadSnapshotsById(scope, 'users', userIds);
  return agents.map((agent, index) => ({agent, user: users[index]?.data() ?? null}));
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
