import type {QueryFilter} from '@core/backend';
import type {Cache, SqlStatement, SqlValue} from '@core/cache';
import type {Session} from '@core/session';
import type {Call, EpochMs} from '@domain';

import {buildCallFilters, type CallCriteria} from './callCriteria';

/** The newest calls are kept, for each user and workspace. */
export const MAX_MIRRORED_CALL_COUNT = 1000;

/** Run with every access, because signing out drops the tables. */
const SCHEMA_STATEMENTS: SqlStatement[] = [
  `CREATE TABLE IF NOT EXISTS mirroredCalls (
    workspaceId TEXT NOT NULL, userId TEXT NOT NULL, id TEXT NOT NULL, startedAt INTEGER NOT NULL,
    document TEXT NOT NULL, PRIMARY KEY (workspaceId, userId, id))`,
  'CREATE INDEX IF NOT EXISTS mirroredCallsByTime ON mirroredCalls (workspaceId, userId, startedAt)',
  `CREATE TABLE IF NOT EXISTS callMirrors (
    workspaceId TEXT NOT NULL, userId TEXT NOT NULL, syncedAt INTEGER NOT NULL,
    PRIMARY KEY (workspaceId, userId))`,
].map(sql => ({sql}));

export interface MirroredCalls {
  calls: Call[];
  /** When the newest calls were last known to be current. Null if they never were. */
  syncedAt: EpochMs | null;
}

const SCOPE_CONDITION = 'workspaceId = ? AND userId = ?';

function getScope({workspaceId, userId}: Session): SqlValue[] {
  return [workspaceId, userId];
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
      sql: 'INSERT OR REPLACE INTO mirroredCalls VALUES (?, ?, ?, ?, ?)',
      params: [...scope, call.id, call.startedAt, JSON.stringify(call)],
    })),
    {
      sql: `DELETE FROM mirroredCalls WHERE rowid IN (
        SELECT rowid FROM mirroredCalls WHERE ${SCOPE_CONDITION}
        ORDER BY startedAt DESC LIMIT -1 OFFSET ?)`,
      params: [...scope, MAX_MIRRORED_CALL_COUNT],
    },
  ]);
}

export function storeSyncTime(cache: Cache, session: Session, syncedAt: EpochMs): Promise<void> {
  return cache.executeTransaction([
    ...SCHEMA_STATEMENTS,
    {
      sql: 'INSERT OR REPLACE INTO callMirrors VALUES (?, ?, ?)',
      params: [...getScope(session), syncedAt],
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
    {sql: SCOPE_CONDITION, params: scope},
    ...buildCallFilters(session, criteria).map(convertFilter),
  ];
  await cache.executeTransaction(SCHEMA_STATEMENTS);
  const rows = await cache.queryRows<{document: string}>(
    `SELECT document FROM mirroredCalls WHERE ${conditions.map(({sql}) => sql).join(' AND ')}
      ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...conditions.flatMap(({params}) => params), limit],
  );
  const [mirror] = await cache.queryRows<{syncedAt: EpochMs}>(
    `SELECT syncedAt FROM callMirrors WHERE ${SCOPE_CONDITION}`,
    scope,
  );
  return {
    calls: rows.map(({document}) => JSON.parse(document) as Call),
    syncedAt: mirror?.syncedAt ?? null,
  };
}
