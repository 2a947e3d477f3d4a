import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {constants} from 'node:os';

import {StartupError} from './StartupError';

const STOP_TIMEOUT_MS = 15_000;

const runningProcesses = new Set<ChildProcess>();

/** Registers child to be stopped before this process exits. */
export function trackProcess<Child extends ChildProcess>(child: Child): Child {
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  child.once('error', () => runningProcesses.delete(child));
  return child;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!runningProcesses.has(child)) {
    return;
  }
  // A second SIGTERM would make the Firebase CLI exit without stopping the Firestore emulator.
  if (!child.killed) {
    child.kill('SIGTERM');
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(killTimer);
}

export async function exitProcess(exitCode: number): Promise<never> {
  await Promise.all([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

export function exitWithError(error: unknown): Promise<never> {
  console.error(error instanceof StartupError ? error.message : error);
  return exitProcess(1);
}

/** Makes a signal or an uncaught exception stop the tracked processes before exiting. */
export function installShutdownHandlers(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitProcess(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', exitWithError);
}
