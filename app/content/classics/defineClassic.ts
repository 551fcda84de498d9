import type {Story} from '../../domain/records';
import {
  BUNDLED_UPDATED_AT,
  buildEntries,
  type EntrySource,
} from '../bundledEntries';

export function defineClassic(
  id: string,
  title: string,
  pages: EntrySource[],
): Story {
  return {
    id,
    kind: 'story',
    title,
    learnerId: null,
    sourceClassicId: null,
    entries: buildEntries(id, pages),
    updatedAt: BUNDLED_UPDATED_AT,
  };
}
