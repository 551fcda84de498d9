import type {SqlConnection} from '../services/sqlite/Sqlite';
import {runInTransaction} from './database';
import {DatabaseTooNewError, MigrationError} from './errors';
import {CREATE_LIBRARY} from './migrations/001-createLibrary';

/** Append only: the database's `user_version` is the number of migrations applied. */
export const MIGRATIONS: readonly string[] = [CREATE_LIBRARY];

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  sql: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [{user_version: currentVersion}] = await sql.getAll<{
    user_version: number;
  }>('PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new DatabaseTooNewError(currentVersion, migrations.length);
  }

  for (let index = currentVersion; index < migrations.length; index++) {
    const version = index + 1;
    try {
      await runInTransaction(sql, async () => {
        await sql.execute(migrations[index]);
        await sql.execute(`PRAGMA user_version = ${version}`);
      });
    } catch (error) {
      throw new MigrationError(version, {cause: error});
    }
  }
}
