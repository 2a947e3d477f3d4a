import {clamp} from 'es-toolkit';
import type {DocumentReference} from 'firebase-admin/firestore';

import {DAY_MS, HOUR_MS, MINUTE_MS, type CrmCallLog, type EpochMs, type Integration} from '@domain';

import {
  getCollection,
  getCollectionGroup,
  loadSettings,
  retryOnConflict,
  runForEachWorkspace,
  scheduleTimer,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {buildCallSummary} from './callSummary';
import {deliverCallLog} from './deliverCallLog';
import {loadUsableIntegrations} from './integrationStore';
import {catchCrmError, runCrmOperation} from './runCrmOperation';

const LEASE_MS = 10 * MINUTE_MS;
/** A run ends well inside the function's timeout. The next reconcileState continues. */
const MAX_RUN_DURATION_MS = MINUTE_MS;
const MAX_CALLS_PER_RUN = 500;
/** CRM search indexes lag behind writes, and findEntry must see an entry that already exists. */
const MIN_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const MAX_RETRY_AGE_MS = 7 * DAY_MS;

function isDelivered({deliveries, revision}: CrmCallLog, {system}: Integration): boolean {
  const delivery = deliveries?.[system];
  return delivery?.revision === revision && delivery.entryId !== null;
}

/** Returns when to try again, or null if nothing remains to deliver. */
async function deliverToIntegrations(
  context: WorkspaceContext,
  reference: DocumentReference<CrmCallLog>,
  callLog: CrmCallLog,
): Promise<EpochMs | null> {
  const [integrations, callSnapshot, {dispositions, defaultCountry}] = await Promise.all([
    loadUsableIntegrations(context),
    getCollection(context, 'calls').doc(reference.id).get(),
    loadSettings(context),
  ]);
  const call = callSnapshot.data();
  if (!call?.customerPhone) {
    return null;
  }
  const summary = buildCallSummary(call, dispositions);
  const job = {reference, callLog, summary, phone: call.customerPhone, defaultCountry};
  const errors = await Promise.all(
    integrations
      .filter(integration => integration.logsCalls && !isDelivered(callLog, integration))
      .map(integration =>
        runCrmOperation(context, integration, 'callLog', session =>
          deliverCallLog(session, integration, job),
        ).catch(catchCrmError),
      ),
  );
  const now = context.clock.now();
  const ageMs = now - (call.endedAt ?? call.startedAt);
  const shouldRetry = errors.some(Boolean) && ageMs < MAX_RETRY_AGE_MS;
  return shouldRetry ? now + clamp(ageMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS) : null;
}

/** Returns null if the entry is not due or another worker holds its lease. */
function claimCallLog(
  reference: DocumentReference<CrmCallLog>,
  now: EpochMs,
): Promise<CrmCallLog | null> {
  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    const callLog = snapshot.data();
    if (!callLog?.dueAt || Math.max(callLog.dueAt, callLog.leaseUntil ?? 0) > now) {
      return null;
    }
    await reference.update({leaseUntil: now + LEASE_MS}, {lastUpdateTime: snapshot.updateTime});
    return callLog;
  });
}

async function processCallLog(
  context: WorkspaceContext,
  reference: DocumentReference<CrmCallLog>,
): Promise<void> {
  const callLog = await claimCallLog(reference, context.clock.now());
  if (!callLog) {
    return;
  }
  const retryAt = await deliverToIntegrations(context, reference, callLog);
  await retryOnConflict(async () => {
    const snapshot = await reference.get();
    const hasLateWrapUp = snapshot.data()?.revision !== callLog.revision;
    // The lease lasts until retryAt, so that a late wrap-up cannot bring the retry forward.
    await reference.update(
      {leaseUntil: retryAt, ...(!hasLateWrapUp && {dueAt: retryAt})},
      {lastUpdateTime: snapshot.updateTime},
    );
  });
}

/** Delivers the workspace's due entries one at a time, which stays under vendors' rate limits. */
export async function logCrmCalls(context: WorkspaceContext): Promise<void> {
  const startedAt = context.clock.now();
  const [{docs}, integrations] = await Promise.all([
    getCollection(context, 'crmCallLogs')
      .where('dueAt', '<=', startedAt)
      .limit(MAX_CALLS_PER_RUN)
      .get(),
    loadUsableIntegrations(context),
  ]);
  if (!integrations.some(({logsCalls}) => logsCalls)) {
    const batch = context.firestore.batch();
    docs.forEach(snapshot =>
      snapshot.data().deliveries
        ? batch.update(snapshot.ref, {dueAt: null})
        : batch.delete(snapshot.ref),
    );
    await batch.commit();
    return;
  }
  for (const {ref} of docs) {
    if (context.clock.now() - startedAt < MAX_RUN_DURATION_MS) {
      await processCallLog(context, ref);
    }
  }
}

function scheduleCallLogging(context: WorkspaceContext): Promise<void> {
  return scheduleTimer(context, {
    name: 'logCrmCalls',
    workload: 'bulk',
    documentId: context.workspaceId,
  });
}

export function scheduleDueCallLogs(context: ServerContext): Promise<void> {
  const callLogs = getCollectionGroup(context.firestore, 'crmCallLogs');
  const dueCallLogs = callLogs.where('dueAt', '<=', context.clock.now());
  return runForEachWorkspace(context, dueCallLogs, scheduleCallLogging);
}
