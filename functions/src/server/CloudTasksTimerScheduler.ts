import type {TaskQueue} from 'firebase-admin/functions';

import {DAY_MS} from '@domain';

import type {Clock} from './Clock';
import {TIMER_FUNCTION_NAMES, type Timer, type TimerScheduler} from './TimerScheduler';

/** Cloud Tasks reaches 30 days ahead. A later timer runs early, and runTimer schedules it again. */
const MAX_TASK_DELAY_MS = 29 * DAY_MS;

export class CloudTasksTimerScheduler implements TimerScheduler {
  constructor(
    private readonly getTaskQueue: (functionName: string) => Pick<TaskQueue<Timer>, 'enqueue'>,
    private readonly clock: Clock,
  ) {}

  async scheduleTimer(timer: Timer): Promise<void> {
    const scheduleTime = new Date(Math.min(timer.runAt, this.clock.now() + MAX_TASK_DELAY_MS));
    await this.getTaskQueue(TIMER_FUNCTION_NAMES[timer.workload]).enqueue(timer, {scheduleTime});
  }
}
