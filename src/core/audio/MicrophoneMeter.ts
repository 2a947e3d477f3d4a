import {clamp} from 'es-toolkit';

import type {Listener, Unsubscribe} from '@core/observable';

export const METER_INTERVAL_MS = 100;
const SILENCE_DBFS = -60;

export interface MicrophoneMeter {
  /**
   * Opens the microphone and reports its level, from 0 to 1, every METER_INTERVAL_MS until the
   * returned function is called. Requires the microphone permission and no active call.
   */
  startMetering(onLevel: Listener<number>): Promise<Unsubscribe>;
}

/** Maps SILENCE_DBFS..0 dBFS linearly to 0..1. */
export function convertDbfsToLevel(dbfs: number): number {
  return clamp(1 - dbfs / SILENCE_DBFS, 0, 1);
}
