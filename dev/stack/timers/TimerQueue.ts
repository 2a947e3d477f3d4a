import {clamp, sortBy} from 'es-toolkit';

import {DAY_MS} from '@domain';
import type {Timer} from '@functions/server';

export interface ScheduledTimer {
  timer: Timer;
  /** How far the handler's clock is ahead of the real time. Nonzero after a fast-forward. */
  clockOffsetMs: number;
}

export type TimerFilter = Pick<Timer, 'workspaceId'> & Partial<Pick<Timer, 'name' | 'documentId'>>;

/** setTimeout overflows after 24.8 days. A later timer runs early, and runTimer reschedules it. */
const MAX_DELAY_MS = 24 * DAY_MS;

function matchesFilter(timer: Timer, filter: TimerFilter): boolean {
  const {workspaceId, name = timer.name, documentId = timer.documentId} = filter;
  return (
    timer.workspaceId === workspaceId && timer.name === name && timer.documentId === documentId
  );
}

/** Holds timers in memory and dispatches each when it is due. */
export class TimerQueue {
  private readonly timeouts = new Map<ScheduledTimer, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly dispatchTimer: (scheduledTimer: ScheduledTimer) => Promise<void>,
    private readonly onDispatchError: (error: unknown) => void,
  ) {}

  scheduleTimer(scheduledTimer: ScheduledTimer): void {
    const delayMs = scheduledTimer.timer.runAt - scheduledTimer.clockOffsetMs - Date.now();
    const timeout = setTimeout(
      () => {
        this.timeouts.delete(scheduledTimer);
        this.dispatchTimer(scheduledTimer).catch(this.onDispatchError);
      },
      clamp(delayMs, 0, MAX_DELAY_MS),
    );
    this.timeouts.set(scheduledTimer, timeout);
  }

  listTimers(filter: TimerFilter): ScheduledTimer[] {
    const matches = [...this.timeouts.keys()].filter(({timer}) => matchesFilter(timer, filter));
    return sortBy(matches, [({timer}) => timer.runAt]);
  }

  /** Dispatches the matching timers now, in runAt order, each with the clock at its runAt. */
  async fastForwardTimers(filter: TimerFilter): Promise<ScheduledTimer[]> {
    const scheduledTimers = this.listTimers(filter);
    this.cancelTimers(scheduledTimers);
    for (const {timer, clockOffsetMs} of scheduledTimers) {
      await this.dispatchTimer({
        timer,
        clockOffsetMs: Math.max(clockOffsetMs, timer.runAt - Date.now()),
      });
    }
    return scheduledTimers;
  }

  cancelTimers(scheduledTimers = [...this.timeouts.keys()]): void {
    for (const scheduledTimer of scheduledTimers) {
      clearTimeout(this.timeouts.get(scheduledTimer));
      this.timeouts.delete(scheduledTimer);
    }
  }
}
