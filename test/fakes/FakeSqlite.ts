import {DatabaseSync} from 'node:sqlite';

import type {
  SqlConnection,
  Sqlite,
  SqlValue,
} from '../../app/services/sqlite/Sqlite';
import {FakeDisk} from './FakeDisk';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE)/i;

/** Real SQLite. The data outlives each connection, as a database file does. */
export class FakeSqlite implements Sqlite {
  readonly database: DatabaseSync;

  constructor(
    private readonly disk = new FakeDisk(),
    databasePath = ':memory:',
  ) {
    this.database = new DatabaseSync(databasePath);
  }

  async open(): Promise<SqlConnection> {
    const {database} = this;
    // A new connection inherits no transaction and has foreign keys off.
    if (database.isTransaction) {
      database.exec('ROLLBACK');
    }
    database.exec('PRAGMA foreign_keys = OFF');

    return {
      execute: async sql => {
        this.assertSpaceFor(sql);
        database.exec(sql);
      },
      run: async (sql, params = []) => {
        this.assertSpaceFor(sql);
        database.prepare(sql).run(...params);
      },
      getAll: async <Row>(sql: string, params: SqlValue[] = []) => {
        const rows = database.prepare(sql).all(...params);
        // node:sqlite returns rows without a prototype; expo-sqlite does not.
        return Array.from(rows, row => ({...row}) as Row);
      },
    };
  }

  private assertSpaceFor(sql: string): void {
    if (WRITE_STATEMENT_PATTERN.test(sql)) {
      this.disk.assertWritable();
    }
  }
}
