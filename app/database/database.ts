import pLimit from 'p-limit';

import type {SqlConnection} from '../services/sqlite/Sqlite';

export type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * The app's one connection, behind a queue. A task must use the `sql` that it
 * receives: calling the `Database` from inside a task waits forever.
 */
export interface Database {
  /** Runs `task` while no other task runs. A single statement is atomic as it is. */
  runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Like `runExclusive`, and rolls every change back if `task` rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export async function runInTransaction<Result>(
  sql: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await sql.execute('BEGIN');
  try {
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and ROLLBACK then fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(sql: SqlConnection): Database {
  const enqueue = pLimit(1);
  return {
    runExclusive: task => enqueue(() => task(sql)),
    runTransaction: task => enqueue(() => runInTransaction(sql, task)),
  };
}
