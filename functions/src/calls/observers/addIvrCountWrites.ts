import {difference, randomInt, uniq} from 'es-toolkit';
import {FieldValue, type WriteBatch} from 'firebase-admin/firestore';

import {getIvrOptionKey, getLocalDate, type Call} from '@domain';

import {getCollection, type WorkspaceContext} from '../../server';
import type {CallChange} from '../CallObserver';

/** Every caller of a menu increments the same day, so the count is spread over several documents. */
const SHARD_COUNT = 8;

function listMenuIds(call: Call | null): string[] {
  const entries = call?.callEvents ?? [];
  return uniq(entries.flatMap(entry => (entry.type === 'menuEntered' ? [entry.menuId] : [])));
}

function listOptionKeys(call: Call | null, menuId: string): string[] {
  const selections = (call?.menuPath ?? []).filter(selection => selection.menuId === menuId);
  return selections.map(({nodeId, digit}) => getIvrOptionKey(nodeId, digit));
}

export function addIvrCountWrites(
  context: WorkspaceContext,
  {previous, next}: CallChange,
  batch: WriteBatch,
): void {
  for (const menuId of listMenuIds(next)) {
    const isFirstEntry = !listMenuIds(previous).includes(menuId);
    const optionKeys = difference(listOptionKeys(next, menuId), listOptionKeys(previous, menuId));
    if (!isFirstEntry && optionKeys.length === 0) {
      continue;
    }
    const date = getLocalDate(next.startedAt, next.policy.timezone);
    const optionCounts = Object.fromEntries(optionKeys.map(key => [key, FieldValue.increment(1)]));
    batch.set(
      getCollection(context, 'ivrDailyCounts').doc(`${menuId}:${date}:${randomInt(SHARD_COUNT)}`),
      {
        menuId,
        date,
        ...(isFirstEntry && {callCount: FieldValue.increment(1)}),
        // Merging an empty map would erase the stored counts.
        ...(optionKeys.length > 0 && {optionCounts}),
      },
      {merge: true},
    );
  }
}
