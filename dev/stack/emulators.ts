import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import productionConfig from '../../firebase.json';
import {DEV_PROJECT_ID, LOOPBACK_HOST, type DevConfig} from '../devConfig';
import type {RunningService} from './DevService';
import {buildStackEnvironment} from './environment';
import {getStackDirectory, PROJECT_ROOT} from './paths';
import {reservePortBlock} from './ports';
import {assertEmulatorPrerequisites} from './prerequisites';
import {startProcess} from './startProcess';

/** Bounds the emulator's worker processes, since each request in flight needs its own. */
const MAX_CONCURRENT_FUNCTION_REQUESTS = 4;

export interface EmulatorOptions {
  config: DevConfig;
  bindHost?: string;
  /** A bundled functions entry. Without it, only Auth and Firestore start. */
  functionsDirectory?: string;
  onOutputLine?: (line: string) => void;
}

function buildFirebaseConfig({config, bindHost, functionsDirectory}: EmulatorOptions) {
  const {ports} = config;
  const host = bindHost ?? LOOPBACK_HOST;
  return {
    firestore: {rules: path.join(PROJECT_ROOT, productionConfig.firestore.rules)},
    functions: functionsDirectory && {
      source: path.relative(getStackDirectory(config), functionsDirectory),
      runtime: productionConfig.functions.runtime,
    },
    emulators: {
      auth: {host, port: ports.auth},
      firestore: {host, port: ports.firestore, websocketPort: ports.firestoreWebSocket},
      functions: {host, port: ports.functions},
      hub: {host: LOOPBACK_HOST, port: ports.emulatorHub},
      logging: {host: LOOPBACK_HOST, port: ports.emulatorLogging},
      eventarc: {host: LOOPBACK_HOST, port: ports.eventarc},
      tasks: {host: LOOPBACK_HOST, port: ports.tasks},
      ui: {enabled: false},
      // Each server test uses its own project id.
      singleProjectMode: false,
    },
  };
}

/** Generates the dev counterpart of firebase.json for config's ports and starts the emulators. */
export async function startEmulators(options: EmulatorOptions): Promise<RunningService> {
  const {config, functionsDirectory, onOutputLine} = options;
  const stackDirectory = getStackDirectory(config);
  await mkdir(stackDirectory, {recursive: true});
  await writeFile(
    path.join(stackDirectory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(options), null, 2),
  );

  const emulatorNames = functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore';
  return startProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: ['emulators:start', '--only', emulatorNames, '--project', DEV_PROJECT_ID],
    cwd: stackDirectory,
    env: {
      ...buildStackEnvironment(config),
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_FUNCTION_REQUESTS),
      // In seconds. The default of 10 is too short while Metro is bundling on the same cores.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
    },
    readyPattern: /All emulators ready/,
    onOutputLine,
  });
}

/**
 * Starts Auth and Firestore on free ports and names them in process.env, unless it already names
 * both. They run until exitProcess.
 */
export async function ensureEmulators(): Promise<void> {
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    process.env.METADATA_SERVER_DETECTION = 'none';
    return;
  }
  assertEmulatorPrerequisites();
  const config = await reservePortBlock();
  await startEmulators({config});
  Object.assign(process.env, buildStackEnvironment(config));
}
