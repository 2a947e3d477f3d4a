import {compact} from 'es-toolkit';

import {
  DAY_MS,
  MINUTE_MS,
  normalizePhone,
  type CountryCode,
  type CrmSystem,
  type EpochMs,
  type Integration,
} from '@domain';

import {upsertContacts} from '../contacts';
import {
  getCollection,
  getCollectionGroup,
  isWriteConflict,
  loadPlan,
  loadSettings,
  runForEachDocument,
  scheduleTimer,
  type DocumentHandler,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {CrmError, type CrmContact} from './engine';
import {changeIntegration} from './integrationStore';
import {catchCrmError, runCrmOperation} from './runCrmOperation';

const SYNC_INTERVAL_MS = DAY_MS;
/** Also the lease on a page: a worker that dies is replaced after this delay. */
const PAGE_RETRY_DELAY_MS = 10 * MINUTE_MS;
const INITIAL_PROGRESS = {cursor: null, contactCount: 0, skippedCount: 0};

/** Returns the fields that start a sync from the first page, or that turn syncing off. */
export function buildSyncSchedule(
  isEnabled: boolean,
  now: EpochMs,
): Pick<Integration, 'syncProgress' | 'nextSyncAt'> {
  return isEnabled
    ? {syncProgress: INITIAL_PROGRESS, nextSyncAt: now}
    : {syncProgress: null, nextSyncAt: null};
}

export function scheduleContactSync(context: WorkspaceContext, system: string): Promise<void> {
  return scheduleTimer(context, {name: 'syncCrmContacts', workload: 'bulk', documentId: system});
}

/** Returns null for a contact without a valid phone number. */
function buildContactRow(contact: CrmContact, system: CrmSystem, defaultCountry: CountryCode) {
  const [phone] = compact(contact.phones.map(text => text && normalizePhone(text, defaultCountry)));
  if (!phone) {
    return null;
  }
  const [firstWord = '', ...otherWords] = contact.name?.trim().split(/\s+/) ?? [];
  return {
    firstName: contact.firstName ?? firstWord,
    lastName: contact.lastName ?? otherWords.join(' '),
    phone,
    email: contact.email || null,
    company: contact.company || null,
    crmRef: {system, externalId: contact.id},
  };
}

/** Imports the next page and returns the resulting change to the integration. */
async function importPage(
  context: WorkspaceContext,
  integration: Integration,
): Promise<Partial<Integration>> {
  const [{defaultCountry}, plan] = await Promise.all([loadSettings(context), loadPlan(context)]);
  if (!plan.features.includes('integrations')) {
    return {syncProgress: null, nextSyncAt: context.clock.now() + SYNC_INTERVAL_MS};
  }
  const progress = integration.syncProgress ?? INITIAL_PROGRESS;
  const page = await runCrmOperation(context, integration, 'contactSync', ({connector, api}) => {
    if (!connector.listContacts) {
      throw new Error(`Connector ${integration.system} does not implement listContacts`);
    }
    return connector.listContacts(api, progress.cursor);
  }).catch(catchCrmError);
  if (page instanceof CrmError) {
    const failedAt = context.clock.now();
    // A refused page, such as one with an expired cursor, cannot be resumed.
    return page.code === 'crmUnexpectedResponse'
      ? {syncProgress: null, nextSyncAt: failedAt + SYNC_INTERVAL_MS}
      : {nextSyncAt: failedAt + (page.retryDelayMs || PAGE_RETRY_DELAY_MS)};
  }

  const rows = compact(
    page.contacts.map(contact => buildContactRow(contact, integration.system, defaultCountry)),
  );
  await upsertContacts(context, rows);
  const counts = {
    contactCount: progress.contactCount + rows.length,
    skippedCount: progress.skippedCount + page.contacts.length - rows.length,
  };
  const now = context.clock.now();
  return page.nextCursor
    ? {syncProgress: {...counts, cursor: page.nextCursor}, nextSyncAt: now}
    : {
        syncProgress: null,
        nextSyncAt: now + SYNC_INTERVAL_MS,
        lastSyncAt: now,
        lastSyncCounts: counts,
      };
}

/** Imports one page per run and schedules the next, so a sync resumes where it stopped. */
export const syncCrmContacts: DocumentHandler = async (context, system) => {
  const snapshot = await getCollection(context, 'integrations').doc(system).get();
  const integration = snapshot.data();
  if (!integration?.nextSyncAt || integration.nextSyncAt > context.clock.now()) {
    return;
  }
  const leaseUntil = context.clock.now() + PAGE_RETRY_DELAY_MS;
  try {
    await snapshot.ref.update({nextSyncAt: leaseUntil}, {lastUpdateTime: snapshot.updateTime});
  } catch (error) {
    if (isWriteConflict(error)) {
      return syncCrmContacts(context, system);
    }
    throw error;
  }
  const change = await importPage(context, integration);
  await changeIntegration(context, integration, ({nextSyncAt}) =>
    nextSyncAt === leaseUntil ? change : null,
  );
  if (change.nextSyncAt && change.nextSyncAt <= context.clock.now()) {
    await scheduleContactSync(context, system);
  }
};

export function scheduleDueContactSyncs(context: ServerContext): Promise<void> {
  const integrations = getCollectionGroup(context.firestore, 'integrations');
  const dueIntegrations = integrations.where('nextSyncAt', '<=', context.clock.now());
  return runForEachDocument(context, dueIntegrations, scheduleContactSync);
}
