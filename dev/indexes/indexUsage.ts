import {appendFile, mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';

import {compact, uniq} from 'es-toolkit';

import type {Index} from './indexCoverage';
import {PROJECT_ROOT} from '../stack/paths';

const USAGE_PATH = path.join(PROJECT_ROOT, '.build/index-usage.jsonl');

interface IndexUsageResponse {
  reports?: {index: Omit<Index, 'collectionGroup'> & {name: string}}[];
}

/** The emulator enforces no indexes, but reports those that a project's queries would have used. */
export async function recordIndexUsage(projectId: string): Promise<void> {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const {reports = []} = (await response.json()) as IndexUsageResponse;

  const indexes = reports.map(({index: {name, queryScope, fields}}) => ({
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(({fieldPath}) => fieldPath !== '__name__'),
  }));
  await mkdir(path.dirname(USAGE_PATH), {recursive: true});
  await appendFile(USAGE_PATH, indexes.map(index => `${JSON.stringify(index)}\n`).join(''));
}

export async function loadRecordedIndexes(): Promise<Index[]> {
  const lines = (await readFile(USAGE_PATH, 'utf8')).split('\n');
  return uniq(compact(lines)).map(line => JSON.parse(line));
}
