import type {CallEvent} from '@domain';

import {scheduleCallTimer} from './callTimers';
import {sendOutbox} from './sendOutbox';
import type {WorkspaceContext} from '../../server';
import type {CallChange} from '../CallObserver';
import {commitCallEvent, type CallCommit} from '../commit/commitCallEvent';

/** Schedules the call's next deadline and notifies the observers. Never rejects. */
export async function publishCallChange(
  context: WorkspaceContext,
  change: CallChange,
): Promise<void> {
  const {id, nextDeadline} = change.next;
  const needsTimer = nextDeadline !== null && nextDeadline !== change.previous?.nextDeadline;
  await Promise.all([
    needsTimer && scheduleCallTimer(context, 'expireCallDeadlines', id, nextDeadline),
    ...context.callObservers.map(async observer => {
      try {
        await observer.afterCommit?.(context, change);
      } catch (error) {
        context.logger.error(`afterCommit failed for call ${id}`, error);
      }
    }),
  ]);
}

/**
 * Runs everything that follows a commit except routing. Returns true if a failed command caused a
 * further change that needs routing.
 */
export async function runCallEffects(
  context: WorkspaceContext,
  {call, change, outbox}: CallCommit,
): Promise<boolean> {
  const publication = change && publishCallChange(context, change);
  try {
    const impliedEvents = outbox ? await sendOutbox(context, call, outbox) : [];
    return await processCallEvents(context, call.id, impliedEvents);
  } finally {
    await publication;
  }
}

/** Commits each event and runs its effects. Returns true if the caller must then run routing. */
export async function processCallEvents(
  context: WorkspaceContext,
  callId: string,
  events: CallEvent[],
): Promise<boolean> {
  let needsRouting = false;
  for (const event of events) {
    const commit = await commitCallEvent(context, callId, event);
    const effectsNeedRouting = await runCallEffects(context, commit);
    needsRouting ||= commit.routingTriggers.length > 0 || effectsNeedRouting;
  }
  return needsRouting;
}
