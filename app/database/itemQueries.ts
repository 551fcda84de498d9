import type {Item, StepProgress} from '../domain/records';
import type {ItemWithProgress} from '../domain/snapshot/snapshot';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import {
  entryTable,
  itemTable,
  progressTable,
  toEntry,
  toEntryRows,
  toItem,
  toItemRow,
  toProgress,
  toProgressRow,
} from './itemRows';
import {IN_JSON_ARRAY} from './table';

export async function readItem(
  sql: SqlConnection,
  id: string,
): Promise<Item | null> {
  const row = await itemTable.findById(sql, id);
  if (row === null) {
    return null;
  }
  const entryRows = await entryTable.select(
    sql,
    'WHERE item_id = ? ORDER BY position',
    [id],
  );
  return toItem(row, entryRows.map(toEntry));
}

export async function readProgress(
  sql: SqlConnection,
  itemId: string,
): Promise<StepProgress[]> {
  const rows = await progressTable.select(
    sql,
    'WHERE item_id = ? ORDER BY rowid',
    [itemId],
  );
  return rows.map(toProgress);
}

export async function readAllItems(
  sql: SqlConnection,
): Promise<ItemWithProgress[]> {
  const items = new Map<string, ItemWithProgress>();
  for (const row of await itemTable.select(sql)) {
    items.set(row.id, {...toItem(row, []), progress: []});
  }
  for (const row of await entryTable.select(
    sql,
    'ORDER BY item_id, position',
  )) {
    items.get(row.itemId)?.entries.push(toEntry(row));
  }
  for (const row of await progressTable.select(sql)) {
    items.get(row.itemId)?.progress.push(toProgress(row));
  }
  return [...items.values()];
}

/** Recomputes `in_progress_at`. Call it after every change to step progress. */
export async function updateInProgressAt(
  sql: SqlConnection,
  itemIds: string[],
): Promise<void> {
  await sql.run(
    `UPDATE items SET in_progress_at = (
       SELECT max(changed_at) FROM step_progress WHERE item_id = items.id
       HAVING sum(status <> 'open' OR choice_text IS NOT NULL) > 0
         AND sum(status <> 'open') <
           (SELECT count(*) FROM entries WHERE item_id = items.id)
     )
     WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(itemIds)],
  );
}

/** Inserts or replaces `items` with their entries and step progress. */
export async function writeItems(
  sql: SqlConnection,
  items: ItemWithProgress[],
): Promise<void> {
  const itemIds = items.map(item => item.id);
  const progressRows = items.flatMap(item =>
    item.progress.map(progress => toProgressRow(item.id, progress)),
  );

  await itemTable.upsert(sql, items.map(toItemRow));
  await sql.run(`DELETE FROM entries WHERE item_id ${IN_JSON_ARRAY}`, [
    JSON.stringify(itemIds),
  ]);
  await entryTable.insert(sql, items.flatMap(toEntryRows));
  await progressTable.upsert(sql, progressRows);
  await updateInProgressAt(sql, itemIds);
}

export async function clearLinksTo(
  sql: SqlConnection,
  targetId: string,
): Promise<void> {
  await sql.run(
    `UPDATE entries SET link_type = NULL, link_target_id = NULL
     WHERE link_target_id = ?`,
    [targetId],
  );
}
