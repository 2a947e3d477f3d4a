import {
  inferLegEnded,
  MINUTE_MS,
  removeSupersededCommands,
  SECOND_MS,
  type Call,
  type LegCommand,
  type LegEvent,
} from '@domain';

import {scheduleCallTimer} from './callTimers';
import {getCollection, isWriteConflict, type WorkspaceContext} from '../../server';
import {isTelephonyError, retryCarrierRequest} from '../../telephony';
import {deleteBatchedDocument} from '../batchedRequests';
import type {StoredOutbox} from '../commit/commitCallEvent';

const RETRY_TIMER_DELAY_MS = 2 * SECOND_MS;
/** An older outbox is retried only by reconcileState. */
const MAX_RETRY_TIMER_AGE_MS = MINUTE_MS;

/** Returns the event that a permanent failure implies, if any. Rejects on a transient failure. */
async function sendLegCommand(
  context: WorkspaceContext,
  call: Call,
  {name, params}: LegCommand,
): Promise<LegEvent | null> {
  try {
    await retryCarrierRequest(context, () => context.telephony[name](params as never));
    return null;
  } catch (error) {
    if (!isTelephonyError(error, 'notFound', 'refused')) {
      throw error;
    }
    if (error.code === 'refused') {
      context.logger.warn(`Carrier refused ${name} ${params.commandId}`, error);
    }
    if (name === 'dialLeg') {
      return inferLegEnded(params.legId, 'failed', context.clock.now());
    }
    // A dial can fail before the next command. Only its leg.ended event tells busy from failed.
    const isDialing = call.phase.name === 'dialing' && params.legId === call.customerLeg.id;
    const isLegMissing = error.code === 'notFound' && name !== 'endLeg' && !isDialing;
    return isLegMissing ? inferLegEnded(params.legId, 'hangup', context.clock.now()) : null;
  }
}

/** A conflict means that a later commit has taken over the outbox and sends all of it. */
async function storeUnsentCommands(
  context: WorkspaceContext,
  callId: string,
  {updateTime: lastUpdateTime}: StoredOutbox,
  commands: LegCommand[],
): Promise<void> {
  const outboxRef = getCollection(context, 'commandOutboxes').doc(callId);
  try {
    await (commands.length > 0
      ? outboxRef.update({commands}, {lastUpdateTime})
      : deleteBatchedDocument(context, {reference: outboxRef, precondition: {lastUpdateTime}}));
  } catch (error) {
    if (!isWriteConflict(error)) {
      context.logger.warn(`Updating ${outboxRef.path} failed`, error);
    }
  }
}

/**
 * Sends the commands in order and stops at the first transient failure, which a timer retries.
 * Returns a leg.ended event for each leg that the carrier turned out not to have.
 */
export async function sendOutbox(
  context: WorkspaceContext,
  call: Call,
  outbox: StoredOutbox,
): Promise<LegEvent[]> {
  const commands = removeSupersededCommands(outbox.commands, call);
  const impliedEvents: LegEvent[] = [];
  let sentCount = 0;
  try {
    for (const command of commands) {
      const isLegMissing = impliedEvents.some(({legId}) => legId === command.params.legId);
      const event = isLegMissing ? null : await sendLegCommand(context, call, command);
      if (event) {
        impliedEvents.push(event);
      }
      sentCount += 1;
    }
  } catch (error) {
    const now = context.clock.now();
    context.logger.warn(
      `Call ${call.id} has ${commands.length - sentCount} unsent commands`,
      error,
    );
    if (now - outbox.committedAt < MAX_RETRY_TIMER_AGE_MS) {
      await scheduleCallTimer(context, 'retryCallCommands', call.id, now + RETRY_TIMER_DELAY_MS);
    }
  }
  await storeUnsentCommands(context, call.id, outbox, commands.slice(sentCount));
  return impliedEvents;
}
