import type {QueryFilter} from '@core/backend';
import type {Cache, SqlStatement, SqlValue} from '@core/cache';
import type {Session} from '@core/session';
import type {Call, EpochMs} from '@domain';

import {buildCallFilters, type CallCriteria} from './callCriteria';

/** The newest calls are kept, for each user and workspace. */
export const MAX_MIRRORED_CALL_COUNT = 1000;

/** Run with every access, because signing out drops the tables. */
const SCHEMA_STATEMENTS: SqlStatement[] = [
  `CREATE TABLE IF NOT EXISTS mirrored_calls (
    scope TEXT NOT NULL, id TEXT NOT NULL, started_at INTEGER NOT NULL, document TEXT NOT NULL,
    PRIMARY KEY (scope, id))`,
  'CREATE INDEX IF NOT EXISTS mirrored_calls_by_time ON mirrored_calls (scope, started_at)',
  'CREATE TABLE IF NOT EXISTS call_mirrors (scope TEXT PRIMARY KEY, synced_at INTEGER NOT NULL)',
].map(sql => ({sql}));

export interface MirroredCalls {
  calls: Call[];
  /** When the newest calls were last known to be current. Null if they never were. */
  syncedAt: EpochMs | null;
}

function getScope({userId, workspaceId}: Session): string {
  return `${workspaceId}/${userId}`;
}

/** Supports the operators of buildCallFilters. SQLite reads a JSON boolean as 0 or 1. */
function convertFilter([field, operator, value]: QueryFilter<'calls'>): Required<SqlStatement> {
  return {
    sql:
      operator === 'array-contains'
        ? 'EXISTS (SELECT 1 FROM json_each(document, ?) WHERE value = ?)'
        : `json_extract(document, ?) ${operator} ?`,
    params: [`$.${field}`, typeof value === 'boolean' ? Number(value) : (value as SqlValue)],
  };
}

export function storeCalls(cache: Cache, session: Session, calls: Call[]): Promise<void> {
  const scope = getScope(session);
  return cache.executeTransaction([
    ...SCHEMA_STATEMENTS,
    ...calls.map(call => ({
      sql: 'INSERT OR REPLACE INTO mirrored_calls VALUES (?, ?, ?, ?)',
      params: [scope, call.id, call.startedAt, JSON.stringify(call)],
    })),
    {
      sql: `DELETE FROM mirrored_calls WHERE rowid IN (
        SELECT rowid FROM mirrored_calls WHERE scope = ? ORDER BY started_at DESC LIMIT -1 OFFSET ?)`,
      params: [scope, MAX_MIRRORED_CALL_COUNT],
    },
  ]);
}

export function storeSyncTime(cache: Cache, session: Session, syncedAt: EpochMs): Promise<void> {
  return cache.executeTransaction([
    ...SCHEMA_STATEMENTS,
    {
      sql: 'INSERT OR REPLACE INTO call_mirrors VALUES (?, ?)',
      params: [getScope(session), syncedAt],
    },
  ]);
}

export async function loadMirroredCalls(
  cache: Cache,
  session: Session,
  criteria: CallCriteria,
  limit: number,
): Promise<MirroredCalls> {
  const scope = getScope(session);
  const conditions = [
    {sql: 'scope = ?', params: [scope]},
    ...buildCallFilters(session, criteria).map(convertFilter),
  ];
  await cache.executeTransaction(SCHEMA_STATEMENTS);
  const rows = await cache.queryRows<{document: string}>(
    `SELECT document FROM mirrored_calls WHERE ${conditions.map(({sql}) => sql).join(' AND ')}
      ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...conditions.flatMap(({params}) => params), limit],
  );
  const [mirror] = await cache.queryRows<{syncedAt: EpochMs}>(
    'SELECT synced_at AS syncedAt FROM call_mirrors WHERE scope = ?',
    [scope],
  );
  return {
    calls: rows.map(({document}) => JSON.parse(document) as Call),
    syncedAt: mirror?.syncedAt ?? null,
  };
}
