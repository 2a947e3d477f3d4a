import {AsyncLocalStorage} from 'node:async_hooks';

import {systemClock, type Clock} from '@functions/server';

const clockOffsetStorage = new AsyncLocalStorage<number>();

export function getClockOffsetMs(): number {
  return clockOffsetStorage.getStore() ?? 0;
}

/** Moves devClock forward for this operation only. Concurrent requests keep the real time. */
export function runWithClockOffset<Result>(offsetMs: number, operation: () => Result): Result {
  return clockOffsetStorage.run(offsetMs, operation);
}

export const devClock: Clock = {...systemClock, now: () => systemClock.now() + getClockOffsetMs()};
