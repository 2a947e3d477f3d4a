import {appendFileSync, mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {compact, uniq} from 'es-toolkit';

import type {Index} from './indexCoverage';
import {PROJECT_ROOT} from '../stack/paths';

const USAGE_PATH = path.join(PROJECT_ROOT, '.build/index-usage.jsonl');

interface IndexUsageResponse {
  reports?: {index: Omit<Index, 'collectionGroup'> & {name: string}}[];
}

export function recordIndexes(indexes: Index[]): void {
  mkdirSync(path.dirname(USAGE_PATH), {recursive: true});
  appendFileSync(USAGE_PATH, indexes.map(index => `${JSON.stringify(index)}\n`).join(''));
}

/** The emulator enforces no indexes, but reports those that a project's queries would have used. */
export async function recordIndexUsage(projectId: string): Promise<void> {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const {reports = []} = (await response.json()) as IndexUsageResponse;

  const indexes = reports.map(({index: {name, queryScope, fields}}) => ({
    collectionGroup: name.split('/').at(-3)!,
    queryScope,
    fields: fields.filter(({fieldPath}) => fieldPath !== '__name__'),
  }));
  recordIndexes(indexes);
}

export function loadRecordedIndexes(): Index[] {
  const lines = readFileSync(USAGE_PATH, 'utf8').split('\n');
  return uniq(compact(lines)).map(line => JSON.parse(line));
}
