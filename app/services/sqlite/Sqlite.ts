export type SqlValue = string | number | null;

/**
 * One connection with SQLite's own defaults: foreign keys are off, and no
 * statement is wrapped in a transaction. A write to a full disk rejects with
 * `DiskFullError`.
 */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with positional `?` parameters. */
  run(sql: string, params?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Sqlite {
  open(): Promise<SqlConnection>;
}
