import type {EpochMs} from '@domain';
import type {Clock} from '@functions/server';

export class ManualClock implements Clock {
  constructor(private currentTime: EpochMs) {}

  now(): EpochMs {
    return this.currentTime;
  }

  /** Advances the clock instead of waiting. */
  async sleep(durationMs: number): Promise<void> {
    this.advanceTo(this.currentTime + durationMs);
  }

  advanceTo(time: EpochMs): void {
    this.currentTime = Math.max(this.currentTime, time);
  }
}
