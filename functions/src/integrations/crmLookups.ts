import {truncate} from 'es-toolkit/compat';
import type {Query} from 'firebase-admin/firestore';

import {
  CRM_LOOKUP_TIMEOUT_MS,
  DAY_MS,
  MINUTE_MS,
  type CountryCode,
  type CrmLookup,
  type CrmRecord,
  type Integration,
} from '@domain';

import {
  getCollection,
  getCollectionGroup,
  ignoreWriteConflict,
  loadSettings,
  waitForAll,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {getConnector} from './connectors';
import {ACTIVITY_LIMIT, CrmError, findContact, getCrmContactName} from './engine';
import {loadUsableIntegrations} from './integrationStore';
import {catchCrmError, runCrmOperation} from './runCrmOperation';

const MAX_NOTE_LENGTH = 500;
const LOOKUP_RETENTION_MS = DAY_MS;

/** How long a lookup in each state is reused. The timer and the card request the same number. */
const REUSE_DURATIONS_MS: Record<CrmLookup['state'], number> = {
  pending: CRM_LOOKUP_TIMEOUT_MS,
  found: MINUTE_MS,
  notFound: MINUTE_MS,
  unavailable: 0,
};

async function loadRecord(
  context: WorkspaceContext,
  integration: Integration,
  phone: string,
  defaultCountry: CountryCode,
): Promise<CrmRecord | null> {
  const contact = await runCrmOperation(context, integration, 'lookup', session =>
    findContact(session, phone, defaultCountry),
  );
  if (!contact) {
    return null;
  }
  const {loadActivity} = getConnector(integration.system);
  const activity = loadActivity
    ? await runCrmOperation(context, integration, 'activity', ({api}) =>
        loadActivity(api, contact.id),
      ).catch(catchCrmError)
    : {};
  const isActivityMissing = activity instanceof CrmError;
  const {deals = [], tickets = [], notes = []} = isActivityMissing ? {} : activity;
  return {
    externalId: contact.id,
    name: getCrmContactName(contact),
    company: contact.company || null,
    email: contact.email || null,
    url: contact.url ? context.crmTransport.resolvePageUrl(contact.url) : null,
    isActivityMissing,
    deals: deals.slice(0, ACTIVITY_LIMIT),
    tickets: tickets.slice(0, ACTIVITY_LIMIT),
    notes: notes
      .map(note => ({...note, text: truncate(note.text.trim(), {length: MAX_NOTE_LENGTH})}))
      .filter(({text}) => text !== '')
      .slice(0, ACTIVITY_LIMIT),
  };
}

async function refreshLookup(
  context: WorkspaceContext,
  integration: Integration,
  phone: string,
): Promise<void> {
  const {system, connectionId} = integration;
  const reference = getCollection(context, 'crmLookups').doc(`${system}:${phone}`);
  const [snapshot, {defaultCountry}] = await Promise.all([reference.get(), loadSettings(context)]);
  const stored = snapshot.data();
  const previous = stored?.connectionId === connectionId ? stored : null;
  const startedAt = context.clock.now();
  if (previous && startedAt < previous.startedAt + REUSE_DURATIONS_MS[previous.state]) {
    return;
  }
  const [result, {writeTime}] = await Promise.all([
    loadRecord(context, integration, phone, defaultCountry).catch(catchCrmError),
    reference.set({
      id: reference.id,
      system,
      connectionId,
      phone,
      startedAt,
      state: 'pending',
      record: previous?.record ?? null,
    }),
  ]);
  const outcome: Pick<CrmLookup, 'state' | 'record'> =
    result instanceof CrmError
      ? {state: 'unavailable', record: null}
      : {state: result ? 'found' : 'notFound', record: result};
  // A conflict means that a disconnect deleted the document or that a newer lookup owns it.
  await reference.update(outcome, {lastUpdateTime: writeTime}).catch(ignoreWriteConflict);
}

/** Writes one CrmLookup per integration, each as soon as its CRM responds. */
export async function lookUpCrmRecords(context: WorkspaceContext, phone: string): Promise<void> {
  const integrations = await loadUsableIntegrations(context);
  await waitForAll(integrations.map(integration => refreshLookup(context, integration, phone)));
}

export async function deleteLookups(query: Query<CrmLookup>): Promise<void> {
  const {docs} = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ref}) => writer.delete(ref)), writer.close()]);
}

export function deleteExpiredLookups({firestore, clock}: ServerContext): Promise<void> {
  const lookups = getCollectionGroup(firestore, 'crmLookups');
  return deleteLookups(lookups.where('startedAt', '<', clock.now() - LOOKUP_RETENTION_MS));
}
