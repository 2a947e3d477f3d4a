import {groupBy, sortBy} from 'es-toolkit';

import {
  CommandError,
  getCallReference,
  isOrphanLeg,
  LEG_EVENT_TYPES,
  parseClientReference,
  type ClientReference,
  type LegEvent,
  type TelephonyEvent,
  type TelephonyEventOf,
} from '@domain';

import {waitForAll, type ServerContext} from '../server';
import {dispatchCallEvent} from './dispatchCallEvent';
import {receiveIncomingLeg} from './receiveIncomingLeg';
import {endOrphanLeg} from './recovery/activeLegs';

type CallWebhookEvent = LegEvent | TelephonyEventOf<'leg.incoming'>;

const CALL_WEBHOOK_EVENT_TYPES: string[] = ['leg.incoming', ...LEG_EVENT_TYPES];

function isCallWebhookEvent(event: TelephonyEvent): event is CallWebhookEvent {
  return CALL_WEBHOOK_EVENT_TYPES.includes(event.type);
}

function getCallId({clientReference, legId}: CallWebhookEvent): string {
  return parseClientReference(clientReference)?.documentId ?? legId;
}

/** True for the event that only confirms answerLeg. The call already counts the leg as answered. */
function isAnswerConfirmation(event: CallWebhookEvent): boolean {
  return event.type === 'leg.answered' && event.legId === getCallId(event);
}

async function dispatchLegEvent(
  context: ServerContext,
  {workspaceId, documentId}: ClientReference,
  event: LegEvent,
): Promise<void> {
  try {
    const {call} = await dispatchCallEvent({...context, workspaceId}, documentId, event);
    // The leg was created while its call was ending, so the call's own endLeg found nothing.
    const isLegStarting = event.type === 'leg.ringing' || event.type === 'leg.answered';
    if (isLegStarting && isOrphanLeg(call, event.legId)) {
      await endOrphanLeg(context, event.legId, getCallReference(call));
    }
  } catch (error) {
    // Other features own legs too, and their clientReference names no call.
    if (!(error instanceof CommandError && error.code === 'notFound')) {
      throw error;
    }
  }
}

async function handleEventsOfCall(
  context: ServerContext,
  events: CallWebhookEvent[],
): Promise<void> {
  for (const event of sortBy(events, ['occurredAt'])) {
    const reference = parseClientReference(event.clientReference);
    if (event.type === 'leg.incoming') {
      await receiveIncomingLeg(context, event);
    } else if (reference) {
      await dispatchLegEvent(context, reference, event);
    } else if (event.type === 'leg.ended' && event.to !== null) {
      await receiveIncomingLeg(context, {...event, to: event.to}, event);
    }
  }
}

/** Handles a webhook batch: each call's events in sequence, and different calls in parallel. */
export function handleLegEvents(context: ServerContext, events: TelephonyEvent[]): Promise<void> {
  const callEvents = events
    .filter(isCallWebhookEvent)
    .filter(event => !isAnswerConfirmation(event));
  return waitForAll(
    Object.values(groupBy(callEvents, getCallId)).map(group => handleEventsOfCall(context, group)),
  );
}
