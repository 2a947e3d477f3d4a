import {
  DAY_MS,
  DEFAULT_DIALER_SETTINGS,
  getDialResult,
  getHandlings,
  isLeadOpen,
  recordLeadAttempt,
  type Call,
  type DialerLead,
  type DialerSettings,
} from '@domain';
import {createDialerSession} from '@functions/dialer/createDialerSession';
import {addLeadWrites, getSessionRef, queryLeads} from '@functions/dialer/dialerDocuments';
import {runDialer} from '@functions/dialer/run/runDialer';

import {buildLeadList} from '../../builders/dialer';
import type {SeedContext} from '../SeedContext';

const SESSION_AGE_MS = 7 * DAY_MS;

async function addLeadList(context: SeedContext, tag: string, name: string): Promise<void> {
  const contactIds = context.contacts.filter(({tags}) => tags.includes(tag)).map(({id}) => id);
  const leadList = buildLeadList({
    id: tag,
    name,
    contactIds,
    createdAt: context.now - SESSION_AGE_MS,
  });
  await context.fixture.setDocument('leadLists', leadList.id, leadList);
}

function replayCalls(initialLead: DialerLead, calls: Call[], settings: DialerSettings): DialerLead {
  return calls.reduce((lead, call) => {
    const {id: callId, startedAt: at, agentName, disposition} = call;
    const attempt = {at, result: getDialResult(call), callId, agentName, disposition};
    return isLeadOpen(lead) ? recordLeadAttempt(lead, attempt, settings) : lead;
  }, initialLead);
}

/** Records the last week's sales calls from the call history as the session's attempts. */
async function addSessionProgress(context: SeedContext, sessionId: string): Promise<void> {
  const createdAt = context.now - SESSION_AGE_MS;
  const salesCalls = context.calls.filter(
    call => call.direction === 'outbound' && call.callbackId === null && call.startedAt > createdAt,
  );
  const batch = context.firestore.batch();
  const attemptCalls: Call[] = [];
  for (const snapshot of (await queryLeads(context, sessionId).get()).docs) {
    const calls = salesCalls.filter(({contactId}) => contactId === snapshot.data().contactId);
    const lead = replayCalls(
      {...snapshot.data(), nextAttemptAt: createdAt},
      calls,
      DEFAULT_DIALER_SETTINGS,
    );
    addLeadWrites(context, batch, snapshot, lead);
    attemptCalls.push(...calls.slice(0, lead.attempts.length));
  }
  const counters = {
    dialed: attemptCalls.length,
    connected: attemptCalls.filter(({answeredAt}) => answeredAt !== null).length,
    abandoned: 0,
    converted: attemptCalls.flatMap(getHandlings).filter(({isConversion}) => isConversion).length,
  };
  await batch
    .update(getSessionRef(context, sessionId), {state: 'paused', counters, createdAt})
    .commit();
  await runDialer(context, sessionId);
}

export async function seedDialer(context: SeedContext): Promise<void> {
  await Promise.all([
    addLeadList(context, 'lead', 'New leads'),
    addLeadList(context, 'renewal', 'Renewals due'),
    addLeadList(context, 'vip', 'Key accounts'),
  ]);
  await Promise.all([
    createDialerSession(context, {
      sessionId: 'lead',
      leadListId: 'lead',
      settings: DEFAULT_DIALER_SETTINGS,
    }),
    createDialerSession(context, {
      sessionId: 'renewal',
      leadListId: 'renewal',
      settings: {...DEFAULT_DIALER_SETTINGS, mode: 'auto', dialRatio: 2},
    }),
  ]);
  await addSessionProgress(context, 'lead');
}
