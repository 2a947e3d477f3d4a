import type {EpochMs} from '@domain';

import type {WorkspaceContext} from '../../server';

export type CallTimerName = 'expireCallDeadlines' | 'retryCallCommands';

/** A failure is only logged, because reconcileState recovers what a lost timer would have done. */
export async function scheduleCallTimer(
  {timerScheduler, logger, workspaceId}: WorkspaceContext,
  name: CallTimerName,
  callId: string,
  runAt: EpochMs,
): Promise<void> {
  try {
    await timerScheduler.scheduleTimer({
      name,
      workspaceId,
      documentId: callId,
      runAt,
      workload: 'live',
    });
  } catch (error) {
    logger.error(`Scheduling ${name} failed for call ${callId}`, error);
  }
}
