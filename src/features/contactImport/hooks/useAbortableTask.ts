import {useEffect, useRef, useState} from 'react';

import type {TaskOptions} from '../services/runStepsInSlices';

/** Runs one long task at a time and aborts it on unmount. An aborted task reports no error. */
export function useAbortableTask() {
  const activeController = useRef<AbortController | null>(null);
  const [status, setStatus] = useState<'idle' | 'running' | 'aborting'>('idle');
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  async function runTask(task: (options: TaskOptions) => Promise<void>) {
    if (activeController.current) {
      return;
    }
    activeController.current = new AbortController();
    const {signal} = activeController.current;
    setStatus('running');
    setError(null);
    try {
      // Whole percents limit a task to 100 renders.
      await task({signal, onProgress: value => setProgress(Math.floor(value * 100) / 100)});
    } catch (cause) {
      setError(signal.aborted ? null : cause);
    }
    activeController.current = null;
    setStatus('idle');
  }

  function abortTask() {
    if (activeController.current) {
      activeController.current.abort();
      setStatus('aborting');
    }
  }

  return {status, progress, error, runTask, abortTask};
}
