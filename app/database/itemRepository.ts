import {itemKinds} from '../constants/itemKinds';
import {PREVIEW_IMAGE_COUNT} from '../constants/limits';
import type {
  ChoiceBoard,
  Item,
  ItemKind,
  ItemSummary,
  Schedule,
  Story,
} from '../domain/records';
import {getItemContent} from '../domain/snapshot/collections';
import type {SqlConnection, SqlValue} from '../services/sqlite/Sqlite';
import {RecordNotFoundError} from './errors';
import {clearLinksTo, readItem, readProgress, writeItems} from './itemQueries';
import {itemTable} from './itemRows';
import type {RepositoryContext} from './repositoryContext';
import {VISIBLE_TO_LEARNER} from './table';

export type ItemDraft =
  | Omit<Schedule, 'updatedAt'>
  | Omit<ChoiceBoard, 'updatedAt'>
  | Omit<Story, 'updatedAt'>;

type SummaryRow = Omit<ItemSummary, 'previewImageIds'> & {previewJson: string};

async function readSummaries(
  sql: SqlConnection,
  condition: string,
  params: SqlValue[],
): Promise<ItemSummary[]> {
  const rows = await sql.getAll<SummaryRow>(
    `SELECT id, kind, title, learner_id AS learnerId, updated_at AS updatedAt,
       (SELECT count(*) FROM entries WHERE item_id = items.id) AS entryCount,
       (SELECT json_group_array(image_id ORDER BY position) FROM entries
        WHERE item_id = items.id AND position < ${PREVIEW_IMAGE_COUNT}) AS previewJson
     FROM items WHERE ${condition}
     ORDER BY updated_at DESC, rowid DESC`,
    params,
  );
  return rows.map(({previewJson, ...summary}) => ({
    ...summary,
    previewImageIds: JSON.parse(previewJson),
  }));
}

/** Step progress is stored by entry id, so new ids count as a change. */
function hasSameContent(first: Item, second: Item): boolean {
  const serializeItem = (item: Item) =>
    JSON.stringify([getItemContent(item), item.entries.map(({id}) => id)]);
  return serializeItem(first) === serializeItem(second);
}

export function createItemRepository({
  database,
  createId,
  getTimestamp,
}: RepositoryContext) {
  async function saveItem(sql: SqlConnection, draft: ItemDraft): Promise<Item> {
    const {maxEntryCount} = itemKinds[draft.kind];
    if (draft.entries.length > maxEntryCount) {
      throw new RangeError(
        `A ${draft.kind} holds at most ${maxEntryCount} entries, not ${draft.entries.length}`,
      );
    }
    const item: Item = {...draft, updatedAt: getTimestamp()};
    const stored = await readItem(sql, item.id);
    const keepsProgress = stored !== null && hasSameContent(stored, item);
    const progress = keepsProgress ? await readProgress(sql, item.id) : [];
    await writeItems(sql, [{...item, progress}]);
    return item;
  }

  return {
    /** The learner's and everyone's items, newest first. A null learner lists all. */
    listSummaries: (kind: ItemKind, learnerId: string | null) =>
      database.runExclusive(sql =>
        readSummaries(sql, `${VISIBLE_TO_LEARNER} AND kind = ?2`, [
          learnerId,
          kind,
        ]),
      ),

    listAllSummaries: (learnerId: string | null) =>
      database.runExclusive(sql =>
        readSummaries(sql, VISIBLE_TO_LEARNER, [learnerId]),
      ),

    get: (id: string) => database.runExclusive(sql => readItem(sql, id)),

    /** Inserts or replaces the item. A change of content clears its step progress. */
    save: (draft: ItemDraft) =>
      database.runTransaction(sql => saveItem(sql, draft)),

    duplicate: (id: string, fields: Pick<Item, 'title' | 'learnerId'>) =>
      database.runTransaction(async sql => {
        const original = await readItem(sql, id);
        if (original === null) {
          throw new RecordNotFoundError('items', id);
        }
        return saveItem(sql, {
          ...original,
          ...fields,
          id: createId(),
          entries: original.entries.map(entry => ({...entry, id: createId()})),
        });
      }),

    /** Also clears the step links that open the item. */
    delete: (id: string) =>
      database.runTransaction(async sql => {
        await clearLinksTo(sql, id);
        await itemTable.deleteById(sql, id);
      }),
  };
}
