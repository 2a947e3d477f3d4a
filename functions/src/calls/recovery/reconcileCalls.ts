import {
  getCallReference,
  getLiveAppLegs,
  inferLegEnded,
  inferMissedEvents,
  isOrphanLeg,
  MINUTE_MS,
  parseClientReference,
  type ActiveLeg,
} from '@domain';

import {endOrphanLeg, loadActiveLegs} from './activeLegs';
import {recoverRecordings} from './recoverRecordings';
import {callTimerHandlers} from './timerHandlers';
import {routeWaitingCalls} from '../../routing';
import {
  getCollection,
  getCollectionGroup,
  loadDocuments,
  runForEachDocument,
  runForEachWorkspace,
  runReconcileSteps,
  waitForAll,
  type ServerContext,
} from '../../server';
import {retryCarrierRequest} from '../../telephony';
import {processCallEvents} from '../effects/runCallEffects';
import {receiveIncomingLeg} from '../receiveIncomingLeg';

/** Spans several runs, so that a failed run loses nothing. */
const MISSED_LEG_WINDOW_MS = 10 * MINUTE_MS;

function sendUnconfirmedCommands(context: ServerContext): Promise<void> {
  const outboxes = getCollectionGroup(context.firestore, 'commandOutboxes');
  return runForEachDocument(context, outboxes, callTimerHandlers.retryCallCommands);
}

/** Adopts an incoming leg whose first event was lost, and ends a leg that outlived its call. */
async function reconcileUnknownLeg(context: ServerContext, leg: ActiveLeg): Promise<void> {
  const {legId, kind, from, to, startedAt} = leg;
  const reference = parseClientReference(leg.clientReference);
  if (reference) {
    const calls = getCollection({...context, workspaceId: reference.workspaceId}, 'calls');
    const call = (await calls.doc(reference.documentId).get()).data();
    if (call && isOrphanLeg(call, legId)) {
      await endOrphanLeg(context, legId, getCallReference(call));
    }
  } else if (kind === 'incoming' && to !== null) {
    await receiveIncomingLeg(context, {legId, from, to, occurredAt: startedAt});
  }
}

async function reconcileLegs(context: ServerContext): Promise<void> {
  const liveCalls = await loadDocuments(
    getCollectionGroup(context.firestore, 'calls').where('endedAt', '==', null),
  );
  const activeLegs = await loadActiveLegs(context);
  const knownLegIds = new Set(
    liveCalls.flatMap(call => [call.customerLeg, ...getLiveAppLegs(call)]).map(({id}) => id),
  );
  const unknownLegs = [...activeLegs.values()].filter(({legId}) => !knownLegIds.has(legId));
  await waitForAll([
    ...unknownLegs.map(leg => reconcileUnknownLeg(context, leg)),
    ...liveCalls.map(async call => {
      const events = inferMissedEvents(call, activeLegs, context.clock.now());
      return processCallEvents({...context, workspaceId: call.workspaceId}, call.id, events);
    }),
  ]);
}

/** Logs a missed call for each leg whose leg.incoming and leg.ended were both lost. */
async function recordMissedLegs(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const legs = await retryCarrierRequest(context, () =>
    context.telephony.listMissedLegs({endedSince: now - MISSED_LEG_WINDOW_MS}),
  );
  await waitForAll(
    legs.map(async ({legId, from, to, startedAt: occurredAt}) => {
      if (to !== null) {
        const endedEvent = inferLegEnded(legId, 'hangup', now);
        await receiveIncomingLeg(context, {legId, from, to, occurredAt}, endedEvent);
      }
    }),
  );
}

function expireOverdueDeadlines(context: ServerContext): Promise<void> {
  const calls = getCollectionGroup(context.firestore, 'calls');
  const overdueCalls = calls.where('nextDeadline', '<=', context.clock.now());
  return runForEachDocument(context, overdueCalls, callTimerHandlers.expireCallDeadlines);
}

function routeAllWorkspaces(context: ServerContext): Promise<void> {
  const entries = getCollectionGroup(context.firestore, 'queueEntries');
  return runForEachWorkspace(context, entries, routeWaitingCalls);
}

/** Recovers from lost webhooks, lost timers and handlers that died after their commit. */
export function reconcileCalls(context: ServerContext): Promise<void> {
  return runReconcileSteps(context, [
    sendUnconfirmedCommands,
    reconcileLegs,
    expireOverdueDeadlines,
    routeAllWorkspaces,
    recordMissedLegs,
    recoverRecordings,
  ]);
}
