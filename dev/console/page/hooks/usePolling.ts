import {delay, isEqual} from 'es-toolkit';
import {useEffect, useState} from 'react';

/**
 * Returns the latest result of loadValue, which must keep its identity between renders. A failure
 * is reported to the window and keeps the previous result.
 */
export function usePolling<Value>(
  loadValue: () => Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    const controller = new AbortController();
    function storeValue(result: Value): void {
      if (!controller.signal.aborted) {
        setValue(previous => (isEqual(previous, result) ? previous : result));
      }
    }
    async function pollValue(): Promise<void> {
      while (!controller.signal.aborted) {
        await loadValue().then(storeValue, window.reportError);
        await delay(intervalMs);
      }
    }
    void pollValue();
    return () => controller.abort();
  }, [loadValue, intervalMs]);

  return value;
}
