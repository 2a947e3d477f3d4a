import {createCall, normalizePhone, type CallEvent, type TelephonyEventOf} from '@domain';

import {getCollection, getNumberRouteRef, type ServerContext} from '../server';
import {loadCallSetup} from './callSetup';
import {routeWaitingCalls} from '../routing';
import {getCallRefs} from './commit/commitCallEvent';
import {SnapshotCache} from './commit/SnapshotCache';
import {dispatchCallEvent} from './dispatchCallEvent';
import {endOrphanLeg} from './recovery/activeLegs';
import {callTimerHandlers} from './recovery/timerHandlers';

type IncomingLeg = Pick<TelephonyEventOf<'leg.incoming'>, 'legId' | 'from' | 'to' | 'occurredAt'>;

const UNROUTED_REFERENCE = 'unrouted';
const UNASSIGNED_NUMBER = {assignedTo: null, businessHours: null};

/**
 * Creates and starts the call of an incoming leg, unless it exists. With endedEvent, which may
 * overtake leg.incoming, it ends the call instead.
 */
export async function receiveIncomingLeg(
  serverContext: ServerContext,
  leg: IncomingLeg,
  endedEvent?: TelephonyEventOf<'leg.ended'>,
): Promise<void> {
  const {legId: callId, to} = leg;
  const route = (await getNumberRouteRef(serverContext.firestore, to).get()).data();
  if (!route) {
    serverContext.logger.warn(`Leg ${callId} calls ${to}, which belongs to no workspace`);
    return endedEvent ? undefined : endOrphanLeg(serverContext, callId, UNROUTED_REFERENCE);
  }

  const {workspaceId, numberId} = route;
  const context = {...serverContext, workspaceId};
  // A caller ID that cannot be called back, such as "anonymous", is treated as withheld.
  const from = leg.from === null ? null : normalizePhone(leg.from);
  const numberRef = getCollection(context, 'numbers').doc(numberId);
  const snapshots = new SnapshotCache(context.firestore);
  const [{policy, contact}] = await Promise.all([
    loadCallSetup(context, from),
    snapshots.preloadSnapshots([numberRef, ...getCallRefs(context, callId)]),
  ]);
  const number = (await snapshots.loadData(numberRef)) ?? UNASSIGNED_NUMBER;
  const newCall = createCall({
    id: callId,
    workspaceId,
    direction: 'inbound',
    from,
    to,
    callerIdNumberId: numberId,
    startedAt: leg.occurredAt,
    policy,
    contact,
  });

  const event: CallEvent = endedEvent ?? {type: 'inboundStarted', number};
  const {change} = await dispatchCallEvent(context, callId, event, {newCall, snapshots});
  if (!change) {
    // The carrier redelivers an event whose handler died, possibly right after its commit.
    await callTimerHandlers.retryCallCommands(context, callId);
    await routeWaitingCalls(context);
  }
}
