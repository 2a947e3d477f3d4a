import type {Timer} from '@functions/server';

import type {ScheduledTimer, TimerFilter} from './TimerQueue';
import {getFunctionUrl, type DevConfig} from '../../devConfig';
import {postJson} from '../postJson';

/** The HTTP client of the timer service. */
export class TimerClient {
  constructor(private readonly config: DevConfig) {}

  async scheduleTimer(scheduledTimer: ScheduledTimer): Promise<void> {
    await postJson(`${this.config.urls.timers}/schedule`, scheduledTimer);
  }

  listTimers(filter: TimerFilter): Promise<Timer[]> {
    return this.requestTimers('list', filter);
  }

  /**
   * Runs the matching timers now and returns them. The server's clock reads runAt inside each
   * handler, and stays ahead by as much in the timers that the handler schedules. All other
   * requests, and heartbeats, keep the real time.
   */
  fastForwardTimers(filter: TimerFilter): Promise<Timer[]> {
    return this.requestTimers('fast-forward', filter);
  }

  async reconcileState(): Promise<void> {
    await postJson(getFunctionUrl(this.config, 'reconcileState'), {});
  }

  private async requestTimers(path: string, filter: TimerFilter): Promise<Timer[]> {
    const response = await postJson(`${this.config.urls.timers}/${path}`, filter);
    const scheduledTimers: ScheduledTimer[] = await response.json();
    return scheduledTimers.map(({timer}) => timer);
  }
}
