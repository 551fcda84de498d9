import {DiskFullError} from '../../../app/services/files/DiskFullError';
import {phoneSqlite} from '../../../app/services/sqlite/phoneSqlite';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: async () => mockDatabase}));

const mockDatabase = {runAsync: jest.fn(), getAllAsync: jest.fn()};

test('passes positional parameters to a query', async () => {
  const connection = await phoneSqlite.open();

  await connection.getAll('SELECT ?, ?', ['a', null]);

  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', [
    'a',
    null,
  ]);
});

test('translates the full-disk error of SQLite', async () => {
  mockDatabase.runAsync.mockRejectedValue(
    new Error('Error code 13: database or disk is full'),
  );
  const connection = await phoneSqlite.open();

  await expect(connection.run('DELETE FROM tags')).rejects.toThrow(
    DiskFullError,
  );
});
