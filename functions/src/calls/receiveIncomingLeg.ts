import {createCall, type CallEvent, type TelephonyEventOf} from '@domain';

import {routeWaitingCalls} from '../routing';
import type {ServerContext} from '../server';
import {dispatchCallEvent} from './dispatchCallEvent';
import {loadInboundSetup, type IncomingLeg} from './loadInboundSetup';
import {endOrphanLeg} from './recovery/activeLegs';
import {callTimerHandlers} from './recovery/timerHandlers';

const UNROUTED_REFERENCE = 'unrouted';

/**
 * Creates and starts the call of an incoming leg, unless it exists. With endedEvent, which may
 * overtake leg.incoming, it ends the call instead.
 */
export async function receiveIncomingLeg(
  serverContext: ServerContext,
  leg: IncomingLeg,
  endedEvent?: TelephonyEventOf<'leg.ended'>,
): Promise<void> {
  const {legId: callId, from, to} = leg;
  const setup = await loadInboundSetup(serverContext, leg);
  if (!setup) {
    serverContext.logger.warn(`Leg ${callId} calls ${to}, which belongs to no workspace`);
    return endedEvent ? undefined : endOrphanLeg(serverContext, callId, UNROUTED_REFERENCE);
  }

  const {context, number, policy, contact, snapshots} = setup;
  const newCall = createCall({
    id: callId,
    workspaceId: context.workspaceId,
    direction: 'inbound',
    from,
    to,
    callerIdNumberId: number.id,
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
