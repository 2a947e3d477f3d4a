import {groupBy, sortBy} from 'es-toolkit';

import {parseClientReference, type EpochMs, type TelephonyEvent} from '@domain';

import {retryOnConflict, waitForAll, type ServerContext} from '../server';
import {getAgentRef} from './dialerDocuments';
import {runDialer} from './run/runDialer';
import {getStandingLegUserId} from './standingLegs';

interface MediaChange {
  legId: string;
  clientReference: string | null;
  isConnected: boolean;
  occurredAt: EpochMs;
}

function getMediaChange(event: TelephonyEvent): MediaChange | null {
  switch (event.type) {
    case 'leg.answered':
    case 'leg.mediaRestored':
      return {...event, isConnected: true};
    case 'leg.mediaLost':
    case 'leg.ended':
      return {...event, isConnected: false};
    default:
      return null;
  }
}

/** Ignores other legs, replaced standing legs and changes older than the latest applied one. */
export async function applyMediaChange(
  serverContext: ServerContext,
  {legId, clientReference, isConnected, occurredAt}: MediaChange,
): Promise<void> {
  const userId = getStandingLegUserId(legId);
  const workspaceId = parseClientReference(clientReference)?.workspaceId;
  if (!userId || !workspaceId) {
    return;
  }
  const context = {...serverContext, workspaceId};
  const sessionId = await retryOnConflict(async () => {
    const snapshot = await getAgentRef(context, userId).get();
    const agent = snapshot.data();
    if (agent?.leg?.id !== legId || occurredAt < agent.leg.mediaChangedAt) {
      return null;
    }
    const leg = {id: legId, isConnected, mediaChangedAt: occurredAt};
    await snapshot.ref.update({leg}, {lastUpdateTime: snapshot.updateTime});
    return agent.sessionId;
  });
  if (sessionId !== null) {
    await runDialer(context, sessionId);
  }
}

/** Applies the latest media change of each leg in the batch. */
export function handleStandingLegEvents(
  context: ServerContext,
  events: TelephonyEvent[],
): Promise<void> {
  const changes = sortBy(events, ['occurredAt']).flatMap(event => getMediaChange(event) ?? []);
  const changesByLegId = groupBy(changes, ({legId}) => legId);
  const latestChanges = Object.values(changesByLegId).flatMap(group => group.slice(-1));
  return waitForAll(latestChanges.map(change => applyMediaChange(context, change)));
}
