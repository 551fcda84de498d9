import {combineModuleProgress} from '../domain/merge/moduleProgress';
import type {ModuleProgress} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {moduleProgressTable} from './tables';

export function createAcademyProgressRepository({database}: RepositoryContext) {
  return {
    list: () => database.runExclusive(moduleProgressTable.select),

    /** Resolves with the stored progress, which keeps the best score. */
    save: (result: ModuleProgress) =>
      database.runTransaction(async sql => {
        const [stored] = await moduleProgressTable.select(
          sql,
          'WHERE module_id = ?',
          [result.moduleId],
        );
        const progress = combineModuleProgress(stored, result);
        await moduleProgressTable.upsert(sql, [progress]);
        return progress;
      }),
  };
}
