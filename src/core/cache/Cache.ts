export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/**
 * The device's SQLite database. Operations run in call order. Each `sql` is one statement with `?`
 * placeholders.
 */
export interface Cache {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Commits all statements or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
