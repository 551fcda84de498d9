import type {Tag} from '../domain/records';
import {toStorableText} from '../domain/snapshot/storableText';
import {cleanTagName, toTagKey} from '../domain/tagKey';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import type {RepositoryContext} from './repositoryContext';
import {imageTagTable, tagTable} from './tables';

export function createTag(name: string): Tag {
  const storableName = toStorableText(name);
  return {id: toTagKey(storableName), name: cleanTagName(storableName)};
}

/** An existing tag keeps its spelling. */
async function insertMissingTag(sql: SqlConnection, {id, name}: Tag) {
  await sql.run(
    'INSERT INTO tags (id, name) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [id, name],
  );
}

function readTagsOfImage(sql: SqlConnection, imageId: string) {
  return tagTable.select(
    sql,
    'WHERE id IN (SELECT tag_id FROM image_tags WHERE image_id = ?) ORDER BY id',
    [imageId],
  );
}

/** The caregiver's tags, on own and starter images. A tag's id is its `toTagKey`. */
export function createTagRepository({database}: RepositoryContext) {
  return {
    list: () =>
      database.runExclusive(sql => tagTable.select(sql, 'ORDER BY id')),

    listImageTags: () => database.runExclusive(imageTagTable.select),

    listForImage: (imageId: string) =>
      database.runExclusive(sql => readTagsOfImage(sql, imageId)),

    /** Replaces the image's tags, creating the missing ones. Blank names are ignored. */
    setForImage: (imageId: string, names: string[]) =>
      database.runTransaction(async sql => {
        const tags = names.map(createTag).filter(tag => tag.id !== '');
        for (const tag of tags) {
          await insertMissingTag(sql, tag);
        }
        await sql.run('DELETE FROM image_tags WHERE image_id = ?', [imageId]);
        await imageTagTable.upsert(
          sql,
          tags.map(tag => ({imageId, tagId: tag.id})),
        );
        return readTagsOfImage(sql, imageId);
      }),

    /** If another tag already has `name`, the two become one. */
    rename: (id: string, name: string) =>
      database.runTransaction(async sql => {
        const tag = createTag(name);
        await tagTable.getById(sql, id);
        await tagTable.upsert(sql, [tag]);
        if (tag.id !== id) {
          await sql.run(
            'UPDATE OR IGNORE image_tags SET tag_id = ? WHERE tag_id = ?',
            [tag.id, id],
          );
          await tagTable.deleteById(sql, id);
        }
        return tag;
      }),

    delete: (id: string) =>
      database.runExclusive(sql => tagTable.deleteById(sql, id)),
  };
}
