import {once} from 'es-toolkit';
import type {Database} from 'sql.js';

import type {Cache, SqlStatement, SqlValue} from '@core/cache';

/** Runs real SQL on sql.js. The database opens on first use. */
export class SqlJsCache implements Cache {
  private readonly getDatabase: () => Promise<Database>;

  constructor(
    openDatabase: () => Promise<Database>,
    private readonly onCommit?: (database: Database) => Promise<void>,
  ) {
    this.getDatabase = once(openDatabase);
  }

  async queryRows<Row>(sql: string, params: SqlValue[] = []) {
    const statement = (await this.getDatabase()).prepare(sql, params);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    statement.free();
    return rows;
  }

  async executeTransaction(statements: SqlStatement[]) {
    const database = await this.getDatabase();
    database.run('BEGIN');
    try {
      statements.forEach(({sql, params = []}) => database.run(sql, params));
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
    await this.onCommit?.(database);
  }
}
