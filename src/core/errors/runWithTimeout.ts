import {TimeoutError, withTimeout} from 'es-toolkit';

import {ClientError} from './AppError';

/** Rejects with the `timeout` code after timeoutMs. The operation itself is not cancelled. */
export function runWithTimeout<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return withTimeout(operation, timeoutMs).catch((error: unknown) => {
    throw error instanceof TimeoutError
      ? new ClientError('timeout', `No result within timeoutMs=${timeoutMs}`)
      : error;
  });
}
