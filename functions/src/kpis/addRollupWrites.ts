import {createHash} from 'node:crypto';

import {mapValues} from 'es-toolkit';
import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';

import {getKpiDayKey, getKpiIncrements, getKpiLevel, KPI_SHARD_COUNT} from '@domain';

import type {CallChange} from '../calls/CallObserver';
import {getCollection, type WorkspaceScope} from '../server';

/** A call always uses the same shard, so that a correction never leaves a shard negative. */
function getShardIndex(callId: string): number {
  return createHash('sha256').update(callId).digest().readUInt8() % KPI_SHARD_COUNT;
}

function convertToIncrements(counts: Partial<Record<string, number>>) {
  return mapValues(counts, (count = 0) => FieldValue.increment(count));
}

export function addRollupWrites(
  scope: WorkspaceScope,
  {previous, next}: CallChange,
  batch: WriteBatch,
): void {
  for (const increment of getKpiIncrements(previous, next)) {
    const {date, queueId, agentId, hours, dispositionCounts} = increment;
    // An agent takes one call at a time, so their days need no shards.
    const id = `${getKpiDayKey(increment)}|${agentId === null ? getShardIndex(next.id) : 0}`;
    batch.set(
      getCollection(scope, 'kpiRollups').doc(id),
      {
        id,
        date,
        level: getKpiLevel(increment),
        queueId,
        agentId,
        // Merging an empty map would erase the stored counters.
        ...(Object.keys(hours).length > 0 && {hours: mapValues(hours, convertToIncrements)}),
        ...(dispositionCounts && {dispositionCounts: convertToIncrements(dispositionCounts)}),
      },
      {merge: true},
    );
  }
}
