import {delay} from 'es-toolkit';

import type {Steps} from '@domain';

/** Short enough that a touch or an incoming call is handled without a visible delay. */
const SLICE_DURATION_MS = 25;

export interface TaskOptions {
  signal: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Runs steps, returning to the event loop after each slice. Rejects once signal is aborted. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  {signal, onProgress}: TaskOptions,
): Promise<Result> {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  let step = steps.next();
  while (!step.done) {
    if (Date.now() >= sliceEndTime) {
      onProgress(step.value);
      await delay(0, {signal});
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
    step = steps.next();
  }
  return step.value;
}
