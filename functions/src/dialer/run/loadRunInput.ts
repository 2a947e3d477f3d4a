import type {DocumentSnapshot, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {DateTime} from 'luxon';

import {
  canPlaceCalls,
  getBulkDailyLimit,
  getLocalDate,
  type CountryCode,
  type DialerLead,
  type DialerLimits,
  type DialerRunState,
  type DialerStatus,
} from '@domain';

import {
  getCollection,
  loadDocuments,
  loadPlan,
  loadSettings,
  loadWorkspace,
  type WorkspaceContext,
} from '../../server';
import {findSession, loadParticipants, queryActiveLeads} from '../dialerDocuments';

/** Bounds the reads under a backlog. Routing still rings an agent for the entries beyond it. */
const MAX_QUEUE_ENTRY_COUNT = 50;

export interface RunInput extends DialerRunState {
  statusSnapshot: DocumentSnapshot<DialerStatus>;
  activeLeadSnapshots: QueryDocumentSnapshot<DialerLead>[];
  workspaceTimezone: string;
  blockedCountries: CountryCode[];
}

async function loadLimits(
  context: WorkspaceContext,
  timezone: string,
  defaultNumberId: string | null,
): Promise<DialerLimits> {
  const now = context.clock.now();
  const [plan, hasVoiceNumber, usage] = await Promise.all([
    loadPlan(context),
    // A default number is always an active voice number.
    defaultNumberId !== null ||
      loadDocuments(getCollection(context, 'numbers')).then(numbers => numbers.some(canPlaceCalls)),
    getCollection(context, 'dailyUsage').doc(getLocalDate(now, timezone)).get(),
  ]);
  const tomorrow = DateTime.fromMillis(now, {zone: timezone}).plus({days: 1}).startOf('day');
  return {
    isInPlan: plan.features.includes('dialer'),
    hasVoiceNumber,
    remainingCallCount:
      getBulkDailyLimit(plan.limits.dailyCallCount) - (usage.data()?.callCount ?? 0),
    usageResetsAt: tomorrow.toMillis(),
  };
}

/**
 * Returns null for a deleted session. The status is read first, so that its precondition covers the
 * later reads. Leads are read before agents, so that a call that connects in between cannot look
 * like an idle agent without a call in flight.
 */
export async function loadRunInput(
  context: WorkspaceContext,
  sessionId: string,
): Promise<RunInput | null> {
  const [statusSnapshot, {timezone}, {blockedCountries, defaultNumberId}] = await Promise.all([
    getCollection(context, 'dialerStatuses').doc(sessionId).get(),
    loadWorkspace(context),
    loadSettings(context),
  ]);
  const [session, activeLeads, queueEntries, limits] = await Promise.all([
    findSession(context, sessionId),
    queryActiveLeads(context, sessionId).get(),
    loadDocuments(getCollection(context, 'queueEntries').limit(MAX_QUEUE_ENTRY_COUNT)),
    loadLimits(context, timezone, defaultNumberId),
  ]);
  if (!session) {
    return null;
  }
  return {
    session,
    participants: await loadParticipants(context, sessionId),
    activeLeads: activeLeads.docs.map(snapshot => snapshot.data()),
    queueEntries,
    limits,
    now: context.clock.now(),
    statusSnapshot,
    activeLeadSnapshots: activeLeads.docs,
    workspaceTimezone: timezone,
    blockedCountries,
  };
}
