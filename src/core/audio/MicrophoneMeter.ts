import {clamp} from 'es-toolkit';

import type {Listener, Unsubscribe} from '@core/observable';

const SILENCE_DBFS = -60;

export interface MicrophoneMeter {
  /**
   * Opens the microphone and reports its level, from 0 to 1, about ten times per second until the
   * returned function is called. Requires the microphone permission and no active call.
   */
  startMetering(onLevel: Listener<number>): Promise<Unsubscribe>;
}

/** Maps the RMS power of samples from SILENCE_DBFS..0 dBFS to 0..1. */
export function computeAudioLevel(samples: Float32Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const dbfs = 10 * Math.log10(sumOfSquares / Math.max(samples.length, 1));
  return clamp(1 - dbfs / SILENCE_DBFS, 0, 1);
}
