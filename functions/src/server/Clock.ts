import {setTimeout} from 'node:timers/promises';

import type {EpochMs} from '@domain';

export interface Clock {
  now(): EpochMs;
  sleep(durationMs: number): Promise<void>;
}

export const systemClock: Clock = {now: Date.now, sleep: setTimeout};
