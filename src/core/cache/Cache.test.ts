import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';
import initSqlJs from 'sql.js';

import {createFakeServices} from '@dev/testing/app/fakes';
import {SqlJsCache} from '@dev/testing/app/fakes/SqlJsCache';

import type {Cache, SqlValue} from './Cache';
import {eraseCache} from './eraseCache';
import {SqliteCache} from './SqliteCache';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

/** Reproduces expo-sqlite's asynchronous, non-exclusive transactions on sql.js. */
async function openExpoDatabase(): Promise<SQLiteDatabase> {
  const database = new (await initSqlJs()).Database();
  const reader = new SqlJsCache(async () => database);
  return {
    execAsync: async (sql: string) => database.run(sql),
    runAsync: async (sql: string, params: SqlValue[]) => database.run(sql, params),
    getAllAsync: (sql: string, params: SqlValue[]) => reader.queryRows(sql, params),
    async withTransactionAsync(runTask: () => Promise<void>) {
      database.run('BEGIN');
      try {
        await runTask();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  } as unknown as SQLiteDatabase;
}

function buildInsert(id: string) {
  return {sql: 'INSERT INTO calls VALUES (?)', params: [id]};
}

describe.each([
  ['SqliteCache', () => new SqliteCache()],
  ['SqlJsCache', () => createFakeServices().cache],
])('%s', (_name, createCache) => {
  let cache: Cache;

  beforeEach(async () => {
    jest.mocked(openDatabaseAsync).mockImplementation(openExpoDatabase);
    cache = createCache();
    await cache.executeTransaction([{sql: 'CREATE TABLE calls (id TEXT PRIMARY KEY)'}]);
  });

  it('runs concurrent operations in call order', async () => {
    const [, , rows] = await Promise.all([
      cache.executeTransaction([buildInsert('a'), buildInsert('b')]),
      cache.executeTransaction([buildInsert('c')]),
      cache.queryRows('SELECT id FROM calls ORDER BY rowid'),
    ]);

    expect(rows).toEqual([{id: 'a'}, {id: 'b'}, {id: 'c'}]);
  });

  it('rolls back a transaction when one statement fails', async () => {
    const transaction = cache.executeTransaction([buildInsert('a'), buildInsert('a')]);

    await expect(transaction).rejects.toThrow('UNIQUE');
    expect(await cache.queryRows('SELECT id FROM calls')).toEqual([]);
  });

  it('has no tables after eraseCache', async () => {
    await eraseCache(cache);

    expect(await cache.queryRows('SELECT name FROM sqlite_master')).toEqual([]);
  });
});
