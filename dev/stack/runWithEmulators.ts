// Usage: tsx dev/stack/runWithEmulators.ts <command> [arguments]
// Runs the command against the Auth and Firestore emulators that the environment names, or else
// against new ones on free ports.
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {startEmulators} from './emulators';
import {buildStackEnvironment} from './environment';
import {exitOnSignal} from './exitOnSignal';
import {reservePortBlock} from './ports';
import {assertEmulatorPrerequisites} from './prerequisites';
import {exitWithError, StartupError} from './StartupError';

async function runToExit(command: string, args: string[], env = {}): Promise<number> {
  const child = spawn(command, args, {stdio: 'inherit', env: {...process.env, ...env}});
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

async function main([command, ...args]: string[]): Promise<number> {
  if (!command) {
    throw new StartupError('Usage: runWithEmulators.ts <command> [arguments]');
  }
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    return runToExit(command, args);
  }

  assertEmulatorPrerequisites();
  const config = await reservePortBlock();
  const emulators = await startEmulators({config});
  try {
    return await runToExit(command, args, buildStackEnvironment(config));
  } finally {
    await emulators.stop();
  }
}

exitOnSignal();
main(process.argv.slice(2)).then(process.exit, exitWithError);
