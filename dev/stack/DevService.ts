import type {ServerDependencies} from '@functions/server';

import type {CarrierControlClient} from '../carrier/CarrierControlClient';
import type {DevConfig} from '../devConfig';

export interface StackContext {
  /** Addresses on the loopback interface. */
  config: DevConfig;
  /** The interface on which services that a phone uses must listen. */
  bindHost: string;
  /** The host to put in addresses that are sent to a phone. */
  publicHost: string;
  /** Equal to what the dev functions entry passes to createFunctions. */
  dependencies: ServerDependencies;
  carrier: CarrierControlClient;
  carrierSpeech: 'espeak' | 'tones';
}

export interface RunningService {
  stop(): Promise<void>;
}

export type DevService = (context: StackContext) => Promise<RunningService>;

/** Returns one service that stops the given ones, last first. */
export function combineServices(services: RunningService[]): RunningService {
  return {
    async stop() {
      for (const service of services.toReversed()) {
        await service.stop();
      }
    },
  };
}
