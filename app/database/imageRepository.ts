import type {ImageAsset} from '../domain/records';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import type {RepositoryContext} from './repositoryContext';
import {imageTable} from './tables';

export interface ImageFiles {
  temporaryPath: string;
  temporaryThumbnailPath: string;
}

export type NewImage = ImageFiles &
  Pick<ImageAsset, 'name' | 'source' | 'attribution'>;

const NO_LIMIT = -1;

async function clearImageReferences(sql: SqlConnection, id: string) {
  const statements = [
    'UPDATE entries SET image_id = NULL WHERE image_id = ?',
    'UPDATE learners SET image_id = NULL WHERE image_id = ?',
    'UPDATE timer_presets SET image_id = NULL WHERE image_id = ?',
    'UPDATE tempo_settings SET image_id = NULL WHERE image_id = ?',
    'UPDATE step_progress SET choice_image_id = NULL WHERE choice_image_id = ?',
    'DELETE FROM image_tags WHERE image_id = ?',
  ];
  for (const statement of statements) {
    await sql.run(statement, [id]);
  }
}

/** The caregiver's own images. Starter images are not rows. */
export function createImageRepository({
  database,
  media,
  createId,
  getTimestamp,
}: RepositoryContext) {
  async function stageFiles(imageFiles: ImageFiles) {
    const file = await media.stageFile(imageFiles.temporaryPath);
    const thumbnail = await media.stageFile(imageFiles.temporaryThumbnailPath);
    return {
      stagedFiles: [file, thumbnail],
      paths: {path: file.path, thumbnailPath: thumbnail.path},
    };
  }

  return {
    /** Newest first. */
    list: (limit = NO_LIMIT) =>
      database.runExclusive(sql =>
        imageTable.select(sql, 'ORDER BY created_at DESC, rowid DESC LIMIT ?', [
          limit,
        ]),
      ),

    get: (id: string) =>
      database.runExclusive(sql => imageTable.findById(sql, id)),

    async add(newImage: NewImage): Promise<ImageAsset> {
      const {name, source, attribution} = newImage;
      const {stagedFiles, paths} = await stageFiles(newImage);
      const image: ImageAsset = {
        id: createId(),
        name,
        source,
        ...paths,
        attribution,
        createdAt: getTimestamp(),
      };
      await media.commitFiles(stagedFiles, sql =>
        imageTable.insert(sql, [image]),
      );
      return image;
    },

    rename: (id: string, name: string) =>
      database.runTransaction(async sql => {
        const image = await imageTable.getById(sql, id);
        await imageTable.upsert(sql, [{...image, name}]);
      }),

    async replaceFiles(id: string, files: ImageFiles): Promise<ImageAsset> {
      const {stagedFiles, paths} = await stageFiles(files);
      const previous = await media.commitFiles(stagedFiles, async sql => {
        const image = await imageTable.getById(sql, id);
        await imageTable.upsert(sql, [{...image, ...paths}]);
        return image;
      });
      await media.releaseFiles([previous.path, previous.thumbnailPath]);
      return {...previous, ...paths};
    },

    /** The number of distinct records, of every kind, that show the image. */
    countUsage: (id: string) =>
      database.runExclusive(async sql => {
        const [{count}] = await sql.getAll<{count: number}>(
          `SELECT (SELECT count(DISTINCT item_id) FROM entries WHERE image_id = ?1)
             + (SELECT count(*) FROM learners WHERE image_id = ?1)
             + (SELECT count(*) FROM timer_presets WHERE image_id = ?1)
             + (SELECT count(*) FROM tempo_settings WHERE image_id = ?1) AS count`,
          [id],
        );
        return count;
      }),

    /** The records that showed the image remain, with a null `imageId`. */
    async delete(id: string): Promise<void> {
      const image = await database.runTransaction(async sql => {
        const stored = await imageTable.findById(sql, id);
        if (stored !== null) {
          await clearImageReferences(sql, id);
          await imageTable.deleteById(sql, id);
        }
        return stored;
      });
      if (image !== null) {
        await media.releaseFiles([image.path, image.thumbnailPath]);
      }
    },
  };
}
