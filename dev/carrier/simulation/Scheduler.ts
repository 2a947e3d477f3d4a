import {sortedLastIndexBy} from 'es-toolkit/compat';

import type {EpochMs} from '@domain';
import type {Clock} from '@functions/server';

export interface ScheduledTask {
  runAt: EpochMs;
  callback: () => void;
}

/** Holds the carrier's deadlines. It starts no timer: its owner calls runDueTasks. */
export class Scheduler {
  /** Sorted by runAt, then by insertion order. */
  private readonly tasks: ScheduledTask[] = [];
  private runningTask: ScheduledTask | null = null;

  constructor(
    private readonly clock: Pick<Clock, 'now'>,
    private readonly onTaskScheduled: () => void,
  ) {}

  /** Inside a task this is the task's runAt, so a clock jump keeps chained deadlines exact. */
  getTime(): EpochMs {
    return this.runningTask?.runAt ?? this.clock.now();
  }

  getNextDeadline(): EpochMs | null {
    return this.tasks[0]?.runAt ?? null;
  }

  scheduleTask(delayMs: number, callback: () => void): ScheduledTask {
    const task = {runAt: this.getTime() + Math.round(delayMs), callback};
    this.tasks.splice(
      sortedLastIndexBy(this.tasks, task, ({runAt}) => runAt),
      0,
      task,
    );
    this.onTaskScheduled();
    return task;
  }

  cancelTask(task: ScheduledTask | undefined): void {
    const index = task ? this.tasks.indexOf(task) : -1;
    if (index >= 0) {
      this.tasks.splice(index, 1);
    }
  }

  runDueTasks(): void {
    const now = this.clock.now();
    for (let task = this.tasks[0]; task && task.runAt <= now; task = this.tasks[0]) {
      this.tasks.shift();
      this.runningTask = task;
      try {
        task.callback();
      } finally {
        this.runningTask = null;
      }
    }
  }
}
