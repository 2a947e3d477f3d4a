import {mkdir} from 'node:fs/promises';

import type {DevConfig} from '../devConfig';
import {createStackContext, type StackContextOptions} from './createStackContext';
import {combineServices, type DevService, type StackContext} from './DevService';
import {DEV_SERVICES} from './devServices';
import {getStackDirectory} from './paths';
import {assertPortsFree} from './ports';
import {assertEmulatorPrerequisites} from './prerequisites';
import {startBackend, type RunningBackend} from './startBackend';

export interface StackOptions extends StackContextOptions {
  config: DevConfig;
  /** The servers of the app's bundles. They start in parallel with the emulators. */
  appServers?: DevService[];
}

export type Stack = StackContext & RunningBackend;

/**
 * Starts the emulators and every dev service, and points this process's environment at them.
 * If it rejects, call exitWithError to stop the processes that did start.
 */
export async function startStack({
  config,
  appServers = [],
  ...contextOptions
}: StackOptions): Promise<Stack> {
  assertEmulatorPrerequisites();
  await assertPortsFree(config.ports);
  await mkdir(getStackDirectory(config), {recursive: true});

  const context = createStackContext(config, contextOptions);
  const startServices = (services: DevService[]) =>
    Promise.all(services.map(startService => startService(context)));

  const [backend, runningAppServers] = await Promise.all([
    startBackend(context),
    startServices(appServers),
  ]);
  const runningDevServices = await startServices(DEV_SERVICES);

  return {
    ...context,
    ...combineServices([backend, ...runningAppServers, ...runningDevServices]),
    externalRequestUrls: backend.externalRequestUrls,
  };
}
