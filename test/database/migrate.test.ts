import {DatabaseTooNewError, MigrationError} from '../../app/database/errors';
import {migrateDatabase, MIGRATIONS} from '../../app/database/migrate';
import {
  addSampleRecords,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
  await addSampleRecords(library);
});

it('applies a pending migration once', async () => {
  const sql = await library.services.sqlite.open();
  const migrations = [...MIGRATIONS, 'CREATE TABLE notes (text TEXT)'];

  await migrateDatabase(sql, migrations);
  await migrateDatabase(sql, migrations);

  expect(await sql.getAll('SELECT * FROM notes')).toEqual([]);
});

it('rolls back a migration that fails halfway', async () => {
  const snapshot = await library.snapshots.read();
  const sql = await library.services.sqlite.open();

  await expect(
    migrateDatabase(sql, [...MIGRATIONS, 'DELETE FROM items; SELECT invalid']),
  ).rejects.toThrow(MigrationError);

  expect(await library.snapshots.read()).toEqual(snapshot);
});

it('refuses a database that a newer app wrote', async () => {
  const sql = await library.services.sqlite.open();
  await migrateDatabase(sql, [...MIGRATIONS, 'CREATE TABLE notes (text TEXT)']);

  await expect(openTestLibrary(library.services)).rejects.toThrow(
    DatabaseTooNewError,
  );
});
