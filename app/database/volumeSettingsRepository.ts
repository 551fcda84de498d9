import type {VolumeSettings} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {volumeSettingsTable} from './tables';

export function createVolumeSettingsRepository({database}: RepositoryContext) {
  return {
    /** The learner's settings, else everyone's, else null. */
    get: (learnerId: string | null) =>
      database.runExclusive(async (sql): Promise<VolumeSettings | null> => {
        const [settings] = await volumeSettingsTable.select(
          sql,
          'WHERE learner_id = ? OR learner_id IS NULL ORDER BY learner_id NULLS LAST',
          [learnerId],
        );
        return settings ?? null;
      }),

    save: (settings: VolumeSettings) =>
      database.runExclusive(sql => volumeSettingsTable.upsert(sql, [settings])),
  };
}
