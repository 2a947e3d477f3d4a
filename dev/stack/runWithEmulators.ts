// Usage: tsx dev/stack/runWithEmulators.ts <command> [arguments]
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {ensureEmulators} from './emulators';
import {exitProcess, exitWithError, installShutdownHandlers, trackProcess} from './shutdown';
import {StartupError} from './StartupError';

async function main([command, ...args]: string[]): Promise<number> {
  if (!command) {
    throw new StartupError('Usage: runWithEmulators.ts <command> [arguments]');
  }
  await ensureEmulators();
  const [exitCode] = await once(trackProcess(spawn(command, args, {stdio: 'inherit'})), 'exit');
  return exitCode ?? 1;
}

installShutdownHandlers();
main(process.argv.slice(2)).then(exitProcess, exitWithError);
