import type {VoiceMatchPair} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {VISIBLE_TO_LEARNER} from './table';
import {voicePairTable} from './tables';

export function createVoicePairRepository({
  database,
  getTimestamp,
}: RepositoryContext) {
  return {
    /** The learner's and everyone's pairs, newest first. A null learner lists all. */
    list: (learnerId: string | null) =>
      database.runExclusive(sql =>
        voicePairTable.select(
          sql,
          `WHERE ${VISIBLE_TO_LEARNER} ORDER BY created_at DESC, rowid DESC`,
          [learnerId],
        ),
      ),

    /** Inserts or replaces the pair. A replaced pair keeps its `createdAt`. */
    save: (draft: Omit<VoiceMatchPair, 'createdAt'>) =>
      database.runTransaction(async (sql): Promise<VoiceMatchPair> => {
        const stored = await voicePairTable.findById(sql, draft.id);
        const pair = {...draft, createdAt: stored?.createdAt ?? getTimestamp()};
        await voicePairTable.upsert(sql, [pair]);
        return pair;
      }),

    delete: (id: string) =>
      database.runExclusive(sql => voicePairTable.deleteById(sql, id)),
  };
}
