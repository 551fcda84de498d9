import type {TimerPreset} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {timerPresetTable} from './tables';

export function createTimerPresetRepository({database}: RepositoryContext) {
  return {
    /** Newest first. */
    list: () =>
      database.runExclusive(sql =>
        timerPresetTable.select(sql, 'ORDER BY rowid DESC'),
      ),

    save: (preset: TimerPreset) =>
      database.runExclusive(sql => timerPresetTable.upsert(sql, [preset])),

    delete: (id: string) =>
      database.runExclusive(sql => timerPresetTable.deleteById(sql, id)),
  };
}
