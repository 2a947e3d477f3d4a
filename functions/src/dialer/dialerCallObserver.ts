import {compact, mapValues, uniq} from 'es-toolkit';
import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';

import {
  applyLeadCallEvent,
  getActivityChanges,
  getDialerCounterDeltas,
  getLeadCallEvent,
} from '@domain';

import type {CallChange, CallObserver} from '../calls';
import {waitForAll, type WorkspaceContext} from '../server';
import {connectAnsweredLead} from './connectAnsweredLead';
import {
  addLeadWrites,
  findSession,
  getAgentRef,
  getLeadRef,
  getSessionRef,
} from './dialerDocuments';
import {runDialer} from './run/runDialer';
import {addSaleSampleWrites} from './saleModel/saleSamples';

async function addLeadCallWrites(
  context: WorkspaceContext,
  {previous, next: call}: CallChange,
  batch: WriteBatch,
): Promise<void> {
  if (!call.dialer) {
    return;
  }
  const event = getLeadCallEvent(previous, call);
  const counterDeltas = getDialerCounterDeltas(previous, call);
  const changesCounters = Object.values(counterDeltas).some(delta => delta !== 0);
  if (!event && !changesCounters) {
    return;
  }
  const [session, leadSnapshot] = await Promise.all([
    findSession(context, call.dialer.sessionId),
    getLeadRef(context, call.dialer.leadId).get(),
  ]);
  const lead = leadSnapshot.data();
  // A late wrap-up can follow the deletion of the session.
  if (!session || !lead) {
    return;
  }
  if (event) {
    const now = context.clock.now();
    const nextLead = applyLeadCallEvent(lead, event, {call, settings: session, now});
    addLeadWrites(context, batch, leadSnapshot, nextLead);
  }
  if (changesCounters) {
    const counters = mapValues(counterDeltas, delta => FieldValue.increment(delta));
    batch.set(getSessionRef(context, session.id), {counters}, {merge: true});
  }
}

/** Returns the sessions in which the change has ended an attempt, or freed an agent or their leg. */
async function findAffectedSessionIds(
  context: WorkspaceContext,
  {previous, next}: CallChange,
): Promise<string[]> {
  if (!previous) {
    return [];
  }
  const activityChanges = getActivityChanges(previous, next);
  const releasedAgents = await Promise.all(
    activityChanges
      .filter(({activity}) => activity === null)
      .map(({userId}) => getAgentRef(context, userId).get()),
  );
  const eventType = getLeadCallEvent(previous, next)?.type;
  const affectsOwnSession =
    eventType === 'attemptFinished' ||
    eventType === 'callCancelled' ||
    activityChanges.some(({activity}) => activity === 'wrapUp');
  return uniq(
    compact([
      affectsOwnSession && next.dialer?.sessionId,
      ...releasedAgents.map(snapshot => snapshot.data()?.sessionId),
    ]),
  );
}

export const dialerCallObserver: CallObserver = {
  addWrites: (context, change, batch) =>
    waitForAll([
      addLeadCallWrites(context, change, batch),
      addSaleSampleWrites(context, change, batch),
    ]),

  async afterCommit(context, change) {
    const {dialer, phase} = change.next;
    if (dialer && phase.name === 'awaitingAgent' && change.previous?.phase.name !== phase.name) {
      return connectAnsweredLead(context, change.next, dialer, phase.deadline);
    }
    const sessionIds = await findAffectedSessionIds(context, change);
    await waitForAll(sessionIds.map(sessionId => runDialer(context, sessionId)));
  },
};
