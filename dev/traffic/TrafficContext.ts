import type {ServerDependencies} from '@functions/server';

import type {CarrierControlClient} from '../carrier/CarrierControlClient';
import type {DevConfig} from '../devConfig';
import type {Random} from '../seed/Random';

export interface TrafficOptions {
  config: DevConfig;
  dependencies: ServerDependencies;
  carrier: CarrierControlClient;
}

/** Shared by the simulated agents and customers of one run. */
export interface TrafficContext extends TrafficOptions {
  random: Random;
  /** The numbers whose calls the simulation places, answers and speaks for. */
  customerPhones: string[];
  /** Aborts when the run stops. */
  signal: AbortSignal;
  /** Resolves immediately once signal has aborted, so that open calls finish without delay. */
  sleep(durationMs: number): Promise<void>;
  reportError(error: unknown): void;
}
