import type {TempoSettings} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {tempoSettingsTable} from './tables';

export function createTempoSettingsRepository({database}: RepositoryContext) {
  return {
    get: () =>
      database.runExclusive(async (sql): Promise<TempoSettings | null> => {
        const [settings] = await tempoSettingsTable.select(sql);
        return settings ?? null;
      }),

    save: (settings: TempoSettings) =>
      database.runExclusive(sql => tempoSettingsTable.upsert(sql, [settings])),
  };
}
