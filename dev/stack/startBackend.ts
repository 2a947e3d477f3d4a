import path from 'node:path';

import {range} from 'es-toolkit';

import {createFunctionsBundler} from '../../scripts/createFunctionsBundler';
import {getFunctionUrl} from '../devConfig';
import type {RunningService, StackContext} from './DevService';
import {startEmulators} from './emulators';
import {getStackDirectory} from './paths';
import {StartupError} from './StartupError';

/** A worker serves one request at a time and takes seconds to start. */
const WARM_WORKER_COUNTS = {executeCommand: 3, handleTelephonyWebhook: 2, runTimer: 1};

const EXTERNAL_REQUEST_PATTERN = /^\s+- URL: "(.*)"/;
/** The emulator prefixes a function's output with ">", a warning with "⚠" and an error with "⬢". */
const PRINTED_LINE_PATTERN = /^(>|[⚠⬢] +(functions|External|Google|Error|Your))/;
const ROUTINE_LINE_PATTERN = /verification passed|"node" version|outdated version|are not running/;

export interface RunningBackend extends RunningService {
  /** Addresses outside this machine that a function has requested. */
  externalRequestUrls: string[];
}

async function warmHttpWorker({config}: StackContext, functionName: string): Promise<void> {
  const response = await fetch(`${getFunctionUrl(config, functionName)}/__/health`);
  if (!response.ok) {
    throw new StartupError(`The Functions emulator did not load ${functionName}`);
  }
}

/** Fires the applyRequestedStatus trigger with a change that it ignores. */
async function warmTriggerWorker({dependencies: {firestore}}: StackContext): Promise<void> {
  const user = firestore.doc('workspaces/warm-up/users/warm-up');
  await user.set({});
  await user.update({isWarm: true});
  await user.delete();
}

/** Starts the Auth, Firestore and Functions emulators, and rebuilds the functions on each edit. */
export async function startBackend(context: StackContext): Promise<RunningBackend> {
  const {config, bindHost} = context;
  const externalRequestUrls: string[] = [];

  function handleOutputLine(line: string): void {
    const externalUrl = EXTERNAL_REQUEST_PATTERN.exec(line)?.[1];
    if (externalUrl) {
      externalRequestUrls.push(externalUrl);
    }
    if (externalUrl || (PRINTED_LINE_PATTERN.test(line) && !ROUTINE_LINE_PATTERN.test(line))) {
      console.log(`[emulators] ${line}`);
    }
  }

  const functionsDirectory = path.join(getStackDirectory(config), 'functions');
  const bundler = await createFunctionsBundler('dev/functions/index.ts', functionsDirectory);
  await bundler.rebuild();
  await bundler.watch();
  const emulators = await startEmulators({
    config,
    bindHost,
    functionsDirectory,
    onOutputLine: handleOutputLine,
  });

  await warmTriggerWorker(context);
  await Promise.all(
    Object.entries(WARM_WORKER_COUNTS).flatMap(([functionName, workerCount]) =>
      range(workerCount).map(() => warmHttpWorker(context, functionName)),
    ),
  );

  return {
    externalRequestUrls,
    async stop() {
      await Promise.all([bundler.dispose(), emulators.stop()]);
    },
  };
}
