import {isEqual} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';

import {normalizePhone, SECOND_MS, type Call, type EpochMs} from '@domain';

import type {CallObserver} from '../calls/CallObserver';
import {defineInstanceState, getCollection, scheduleTimer, type WorkspaceContext} from '../server';
import {getWrapUps} from './callSummary';
import {loadUsableIntegrations} from './integrationStore';

/** A stale "false" only skips the prefetch: the card requests the lookup as well. */
const CACHE_DURATION_MS = 10 * SECOND_MS;

interface CacheEntry {
  hasIntegrations: Promise<boolean>;
  expiresAt: EpochMs;
}

const getCache = defineInstanceState(() => new Map<string, CacheEntry>());

/** A burst of calls shares one read, and a workspace without integrations schedules no timers. */
function hasUsableIntegrations(context: WorkspaceContext): Promise<boolean> {
  const cache = getCache(context);
  const now = context.clock.now();
  const entry = cache.get(context.workspaceId);
  if (entry && entry.expiresAt > now) {
    return entry.hasIntegrations;
  }
  const hasIntegrations = loadUsableIntegrations(context).then(({length}) => length > 0);
  cache.set(context.workspaceId, {hasIntegrations, expiresAt: now + CACHE_DURATION_MS});
  return hasIntegrations;
}

/** Returns null for a withheld number and for a caller ID that is not a valid number. */
function getSearchablePhone({customerPhone}: Call): string | null {
  return customerPhone && normalizePhone(customerPhone);
}

function isFinished({state}: Call): boolean {
  return state === 'ended' || state === 'missed' || state === 'failed';
}

/** Sends no CRM request itself. Bulk timers do, in another process than the live call. */
export const crmCallObserver: CallObserver = {
  addWrites(context, {previous, next}, batch) {
    if (!previous || !isFinished(next) || !getSearchablePhone(next)) {
      return;
    }
    if (isFinished(previous) && isEqual(getWrapUps(previous), getWrapUps(next))) {
      return;
    }
    batch.set(
      getCollection(context, 'crmCallLogs').doc(next.id),
      {revision: FieldValue.increment(1), dueAt: context.clock.now()},
      {merge: true},
    );
  },

  async afterCommit(context, {previous, next}) {
    // Most auto-dialed calls reach no one, so their lookup waits for the card's request.
    const phone = previous === null && next.dialer?.mode !== 'auto' && getSearchablePhone(next);
    if (phone && (await hasUsableIntegrations(context))) {
      await scheduleTimer(context, {name: 'lookUpCrmRecords', workload: 'bulk', documentId: phone});
    }
  },
};
