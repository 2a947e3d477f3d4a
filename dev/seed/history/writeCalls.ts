import {chunk, compact, groupBy, unzip} from 'es-toolkit';

import type {Call} from '@domain';
import {getCollection, type WorkspaceContext} from '@functions/server';

const CALLS_PER_BATCH = 100;

/**
 * An observer updates the contact under a precondition, which a second update in the same batch
 * would fail. Each batch therefore has at most one call per contact, and the newest calls go first.
 */
function splitIntoBatches(calls: Call[]): Call[][] {
  const callsByContact = groupBy(calls.toReversed(), ({id, contactId}) => contactId ?? id);
  return unzip(Object.values(callsByContact)).flatMap(row => chunk(compact(row), CALLS_PER_BATCH));
}

/** Commits each finished call with the writes of every registered CallObserver. */
export async function writeCalls(context: WorkspaceContext, calls: Call[]): Promise<void> {
  for (const batchCalls of splitIntoBatches(calls)) {
    const batch = context.firestore.batch();
    await Promise.all(
      batchCalls.flatMap(call => {
        batch.set(getCollection(context, 'calls').doc(call.id), call);
        return context.callObservers.map(observer =>
          observer.addWrites?.(context, {previous: null, next: call}, batch),
        );
      }),
    );
    await batch.commit();
  }
}
