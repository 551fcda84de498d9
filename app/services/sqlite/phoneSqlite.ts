import {openDatabaseAsync} from 'expo-sqlite';

import {translateDiskFullError} from '../files/DiskFullError';
import type {Sqlite, SqlValue} from './Sqlite';

const DATABASE_NAME = 'steplight.db';

export const phoneSqlite: Sqlite = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      execute: sql => translateDiskFullError(() => database.execAsync(sql)),

      async run(sql, params = []) {
        await translateDiskFullError(() => database.runAsync(sql, params));
      },

      getAll: <Row>(sql: string, params: SqlValue[] = []) =>
        translateDiskFullError(() => database.getAllAsync<Row>(sql, params)),
    };
  },
};
