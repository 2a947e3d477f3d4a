import type {EpochMs} from '@domain';

import type {WorkspaceContext} from './context';
import type {Timer} from './TimerScheduler';

type DocumentTimer = Pick<Timer, 'name' | 'workload' | 'documentId'> & {
  /** Defaults to now. */
  runAt?: EpochMs;
};

/** Schedules a timer for a document of the context's workspace. */
export function scheduleTimer(
  {timerScheduler, clock, workspaceId}: WorkspaceContext,
  {runAt = clock.now(), ...timer}: DocumentTimer,
): Promise<void> {
  return timerScheduler.scheduleTimer({...timer, workspaceId, runAt});
}
