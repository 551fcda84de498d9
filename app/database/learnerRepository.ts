import type {Learner} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {learnerTable} from './tables';

export function createLearnerRepository({database}: RepositoryContext) {
  return {
    /** In the order in which they were added. */
    list: () => database.runExclusive(learnerTable.select),

    save: (learner: Learner) =>
      database.runExclusive(sql => learnerTable.upsert(sql, [learner])),

    /** The learner's items and voice pairs move to everyone; their volume settings go. */
    delete: (id: string) =>
      database.runExclusive(sql => learnerTable.deleteById(sql, id)),
  };
}
