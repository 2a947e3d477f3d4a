import type {StackContext} from './DevService';
import {buildStackEnvironment} from './environment';
import {createCarrierControlClient} from '../carrier/CarrierControlClient';
import {LOOPBACK_HOST, type DevConfig} from '../devConfig';
import {createDevDependencies} from '../functions/createDevDependencies';

export interface StackContextOptions {
  /** This machine's address on the local network. Without it, the stack binds to loopback only. */
  publicHost?: string;
  /** Defaults to "tones", which costs less CPU and leaves test frequencies clear. */
  carrierSpeech?: StackContext['carrierSpeech'];
}

/** Also points process.env at the stack, for the Admin SDK and for child processes. */
export function createStackContext(
  config: DevConfig,
  {publicHost, carrierSpeech = 'tones'}: StackContextOptions = {},
): StackContext {
  Object.assign(process.env, buildStackEnvironment(config));
  return {
    config,
    bindHost: publicHost ? '0.0.0.0' : LOOPBACK_HOST,
    publicHost: publicHost ?? LOOPBACK_HOST,
    dependencies: createDevDependencies(),
    carrier: createCarrierControlClient(config.urls.carrier),
    carrierSpeech,
  };
}
