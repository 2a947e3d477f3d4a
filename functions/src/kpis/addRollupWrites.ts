import {mapValues} from 'es-toolkit';
import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';

import {getKpiIncrements} from '@domain';

import type {CallChange} from '../calls/CallObserver';
import {getCollection, type WorkspaceScope} from '../server';

function convertToIncrements(counts: Partial<Record<string, number>>) {
  return mapValues(counts, (count = 0) => FieldValue.increment(count));
}

export function addRollupWrites(
  scope: WorkspaceScope,
  {previous, next}: CallChange,
  batch: WriteBatch,
): void {
  for (const {hours, dispositionCounts, queues, ...keyFields} of getKpiIncrements(previous, next)) {
    batch.set(
      getCollection(scope, 'kpiRollups').doc(keyFields.id),
      {
        ...keyFields,
        // Merging an empty map would erase the stored counters.
        ...(Object.keys(hours).length > 0 && {hours: mapValues(hours, convertToIncrements)}),
        ...(dispositionCounts && {dispositionCounts: convertToIncrements(dispositionCounts)}),
        ...(queues && {queues: mapValues(queues, convertToIncrements)}),
      },
      {merge: true},
    );
  }
}
