import {uniqBy} from 'es-toolkit';

import {formatClientReference} from '@domain';

import {applyMediaChange} from './handleStandingLegEvents';
import {getAgentReference, getStandingLegUserId} from './standingLegs';
import {endOrphanLeg, loadActiveLegs} from '../calls';
import {
  getCollectionGroup,
  getParentWorkspaceId,
  runReconcileSteps,
  waitForAll,
  type ServerContext,
} from '../server';
import {runDialer} from './run/runDialer';
import {scheduleDueTrainings} from './saleModel/storedModel';

async function loadAllAgents({firestore}: ServerContext) {
  const {docs} = await getCollectionGroup(firestore, 'dialerAgents').get();
  return docs.map(snapshot => ({
    ...snapshot.data(),
    workspaceId: getParentWorkspaceId(snapshot.ref),
  }));
}

/**
 * Applies lost leg.answered and leg.ended events, and ends standing legs that no agent holds. An
 * agent is stored before their leg is created, so the legs are listed first.
 */
async function reconcileStandingLegs(context: ServerContext): Promise<void> {
  const listedAt = context.clock.now();
  const activeLegs = await loadActiveLegs(context);
  const agents = await loadAllAgents(context);
  const orphanLegs = [...activeLegs.values()].filter(
    ({legId}) => getStandingLegUserId(legId) !== null && !agents.some(({leg}) => leg?.id === legId),
  );
  const missedChanges = agents.flatMap(({id, leg, workspaceId}) => {
    if (!leg) {
      return [];
    }
    const clientReference = getAgentReference({...context, workspaceId}, id);
    const answeredAt = activeLegs.get(leg.id)?.answeredAt ?? null;
    const isConnected = answeredAt !== null;
    const occurredAt = answeredAt ?? listedAt;
    const isMissed = isConnected !== leg.isConnected && occurredAt > leg.mediaChangedAt;
    return isMissed ? {legId: leg.id, clientReference, isConnected, occurredAt} : [];
  });
  await waitForAll([
    ...orphanLegs.map(leg => endOrphanLeg(context, leg.legId, leg.clientReference ?? leg.legId)),
    ...missedChanges.map(change => applyMediaChange(context, change)),
  ]);
}

/** Runs each session that has an agent or whose refreshAt has passed. */
async function runDueSessions(context: ServerContext): Promise<void> {
  const statuses = getCollectionGroup(context.firestore, 'dialerStatuses');
  const [agents, dueStatuses] = await Promise.all([
    loadAllAgents(context),
    statuses.where('refreshAt', '<=', context.clock.now()).select().get(),
  ]);
  const sessions = [
    ...agents.map(({workspaceId, sessionId}) => ({workspaceId, documentId: sessionId})),
    ...dueStatuses.docs.map(({id, ref}) => ({
      workspaceId: getParentWorkspaceId(ref),
      documentId: id,
    })),
  ];
  await waitForAll(
    uniqBy(sessions, formatClientReference).map(({workspaceId, documentId}) =>
      runDialer({...context, workspaceId}, documentId),
    ),
  );
}

export function reconcileDialer(context: ServerContext): Promise<void> {
  return runReconcileSteps(context, [reconcileStandingLegs, runDueSessions, scheduleDueTrainings]);
}
