import {debounce} from 'es-toolkit';
import {useEffect, useState} from 'react';

import {Icon} from './Icon';

const DISPLAY_DURATION_MS = 6000;

/** Shows the latest uncaught error, so event handlers need no error handling of their own. */
export function ErrorToast() {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const scheduleDismissal = debounce(() => setMessage(null), DISPLAY_DURATION_MS, {signal});
    function showError(error: unknown): void {
      setMessage(error instanceof Error ? error.message : String(error));
      scheduleDismissal();
    }
    window.addEventListener('error', ({error}) => showError(error), {signal});
    window.addEventListener('unhandledrejection', ({reason}) => showError(reason), {signal});
    return () => controller.abort();
  }, []);

  return (
    message && (
      <p className="toast row compact" role="alert">
        <Icon name="alert-circle-outline" />
        {message}
      </p>
    )
  );
}
