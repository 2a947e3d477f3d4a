import type {EpochMs} from '@domain';

import {scheduleTimer, type WorkspaceContext} from '../../server';

export type CallTimerName = 'expireCallDeadlines' | 'retryCallCommands';

/** A failure is only logged, because reconcileState recovers what a lost timer would have done. */
export async function scheduleCallTimer(
  context: WorkspaceContext,
  name: CallTimerName,
  callId: string,
  runAt: EpochMs,
): Promise<void> {
  try {
    await scheduleTimer(context, {name, workload: 'live', documentId: callId, runAt});
  } catch (error) {
    context.logger.error(`Scheduling ${name} failed for call ${callId}`, error);
  }
}
