import {noop, withTimeout} from 'es-toolkit';

import type {Backend, Database} from '@core/backend';
import type {Unsubscribe} from '@core/observable';
import {SECOND_MS} from '@domain';

/** Bounds the wait in airplane mode. */
const FLUSH_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Returns backend with a function that ends its query listeners. The Firestore emulator keeps the
 * listeners of a closed connection and evaluates them on every write, so each one slows it down.
 */
export function trackQueryListeners({database, ...backend}: Backend) {
  const subscriptions = new Set<Unsubscribe>();

  const subscribeToQuery: Database['subscribeToQuery'] = (...parameters) => {
    const unsubscribe = database.subscribeToQuery(...parameters);
    subscriptions.add(unsubscribe);
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  };

  async function endQueryListeners(): Promise<void> {
    subscriptions.forEach(unsubscribe => unsubscribe());
    // Reads share the listeners' stream, so any response shows that the removals have arrived.
    await withTimeout(() => database.getDocument('workspaces/none'), FLUSH_TIMEOUT_MS).catch(noop);
  }

  return {backend: {...backend, database: {...database, subscribeToQuery}}, endQueryListeners};
}
