import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';

import {SerialQueue} from '@core/serialQueue';

import type {Cache, SqlStatement, SqlValue} from './Cache';

const DATABASE_NAME = 'cache.db';

export class SqliteCache implements Cache {
  /** withTransactionAsync would otherwise include statements from concurrent callers. */
  private readonly queue = new SerialQueue();
  private database: SQLiteDatabase | null = null;

  queryRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.runOperation(database => database.getAllAsync<Row>(sql, params));
  }

  executeTransaction(statements: SqlStatement[]): Promise<void> {
    return this.runOperation(database =>
      database.withTransactionAsync(async () => {
        for (const {sql, params = []} of statements) {
          await database.runAsync(sql, params);
        }
      }),
    );
  }

  private runOperation<Result>(operation: (database: SQLiteDatabase) => Promise<Result>) {
    return this.queue.runTask(async () => {
      this.database ??= await openDatabase();
      return operation(this.database);
    });
  }
}

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Overwrites deleted rows, so that erased customer data does not remain in the file.
  await database.execAsync('PRAGMA secure_delete = ON');
  return database;
}
