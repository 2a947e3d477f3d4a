import {useCallback, useLayoutEffect, useRef, useState} from 'react';

import {convertToAppError, type AppError} from '@core/errors';
import {useToast} from '@shared/components';

export interface AsyncActionOptions {
  /** `toast`, the default, reports a failure itself. With `inline`, the caller renders error. */
  errorDisplay?: 'toast' | 'inline';
}

/** The error is null if the call was ignored because an earlier one was still pending. */
export type ActionResult<Output> =
  {isSuccess: true; output: Output} | {isSuccess: false; error: AppError | null};

export interface AsyncAction<Args extends unknown[], Output> {
  /** Has a stable identity and never rejects. */
  execute: (...args: Args) => Promise<ActionResult<Output>>;
  isPending: boolean;
  error: AppError | null;
  clearError: () => void;
}

/** Tracks the pending and error state of a user action, and guards it against a double submit. */
export function useAsyncAction<Args extends unknown[], Output>(
  action: (...args: Args) => Promise<Output>,
  {errorDisplay = 'toast'}: AsyncActionOptions = {},
): AsyncAction<Args, Output> {
  const {showError} = useToast();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // State would be stale for a second press in the same frame.
  const isRunning = useRef(false);
  const latestAction = useRef(action);

  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const runGuardedAction = useCallback(
    async (...args: Args): Promise<ActionResult<Output>> => {
      if (isRunning.current) {
        return {isSuccess: false, error: null};
      }
      isRunning.current = true;
      setIsPending(true);
      setError(null);
      try {
        return {isSuccess: true, output: await latestAction.current(...args)};
      } catch (cause) {
        const actionError = convertToAppError(cause);
        setError(actionError);
        if (errorDisplay === 'toast') {
          showError(actionError);
        }
        return {isSuccess: false, error: actionError};
      } finally {
        isRunning.current = false;
        setIsPending(false);
      }
    },
    [errorDisplay, showError],
  );
  const clearError = useCallback(() => setError(null), []);

  return {execute: runGuardedAction, isPending, error, clearError};
}
