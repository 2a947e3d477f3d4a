import {differenceBy, differenceWith, isEqual} from 'es-toolkit';
import type {WriteBatch} from 'firebase-admin/firestore';

import {listKpiRecords} from '@domain';

import type {CallChange} from '../calls/CallObserver';
import {getCollection, type WorkspaceScope} from '../server';

export function addRecordWrites(
  scope: WorkspaceScope,
  {previous, next}: CallChange,
  batch: WriteBatch,
): void {
  const previousRecords = previous ? listKpiRecords(previous) : [];
  const nextRecords = listKpiRecords(next);
  for (const record of differenceWith(nextRecords, previousRecords, isEqual)) {
    batch.set(getCollection(scope, 'kpiRecords').doc(record.id), record);
  }
  for (const record of differenceBy(previousRecords, nextRecords, ({id}) => id)) {
    batch.delete(getCollection(scope, 'kpiRecords').doc(record.id));
  }
}
