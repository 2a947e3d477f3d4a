import {retry} from 'es-toolkit';
import {GrpcStatus} from 'firebase-admin/firestore';

const MAX_RETRY_COUNT = 12;
const BASE_DELAY_MS = 8;
const MAX_DELAY_MS = 500;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/** True if a commit lost to a concurrent write: a failed lastUpdateTime precondition or create. */
export function isWriteConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes((error as {code?: unknown} | null)?.code);
}

/** A rejection handler for a write that the concurrent one supersedes. Rethrows any other error. */
export function ignoreWriteConflict(error: unknown): void {
  if (!isWriteConflict(error)) {
    throw error;
  }
}

/** Repeats a load-decide-commit operation, with jittered backoff, while its commit conflicts. */
export function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return retry(operation, {
    retries: MAX_RETRY_COUNT,
    shouldRetry: isWriteConflict,
    delay: attemptIndex =>
      Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex),
  });
}
