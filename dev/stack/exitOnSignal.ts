import {constants} from 'node:os';

/**
 * Node skips "exit" listeners when a signal ends it. This turns each signal into a normal exit, so
 * that startProcess interrupts the servers that are still running.
 */
export function exitOnSignal(beforeExit?: () => Promise<void> | undefined): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, async () => {
      await beforeExit?.();
      process.exit(128 + constants.signals[signal]);
    });
  }
}
