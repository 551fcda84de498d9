import {
  mergeSnapshots,
  type MergeMode,
  type MergeSummary,
} from '../domain/merge/mergeSnapshots';
import type {Manifest} from '../domain/snapshot/manifest';
import type {RecordTypes, Snapshot} from '../domain/snapshot/snapshot';
import {toTagKey} from '../domain/tagKey';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import {readBase, writeBase} from './backupStateRepository';
import {readAllItems, writeItems} from './itemQueries';
import type {StagedFile} from './mediaStore';
import type {RepositoryContext} from './repositoryContext';
import {
  audioClipTable,
  imageTable,
  imageTagTable,
  learnerTable,
  moduleProgressTable,
  tagTable,
  tempoSettingsTable,
  timerPresetTable,
  videoTable,
  voicePairTable,
  volumeSettingsTable,
} from './tables';
import {createTag} from './tagRepository';

async function readSnapshot(sql: SqlConnection): Promise<Snapshot> {
  return {
    learners: await learnerTable.select(sql),
    images: await imageTable.select(sql),
    tags: await sql.getAll<RecordTypes['tags']>(
      'SELECT name FROM tags ORDER BY id',
    ),
    imageTags: await sql.getAll<RecordTypes['imageTags']>(
      `SELECT image_id AS imageId, name AS tagName
       FROM image_tags JOIN tags ON id = tag_id ORDER BY image_id, tag_id`,
    ),
    audioClips: await audioClipTable.select(
      sql,
      'WHERE id IN referenced_audio ORDER BY rowid',
    ),
    videos: await videoTable.select(sql),
    items: await readAllItems(sql),
    timerPresets: await timerPresetTable.select(sql),
    voicePairs: await voicePairTable.select(sql),
    moduleProgress: await moduleProgressTable.select(sql),
    volumeSettings: await volumeSettingsTable.select(sql),
    tempoSettings: await tempoSettingsTable.select(sql),
  };
}

/** Writes each table after the tables that it refers to. */
async function upsertRecords(sql: SqlConnection, records: Snapshot) {
  await learnerTable.upsert(sql, records.learners);
  await imageTable.upsert(sql, records.images);
  await tagTable.upsert(
    sql,
    records.tags.map(tag => createTag(tag.name)),
  );
  await imageTagTable.upsert(
    sql,
    records.imageTags.map(({imageId, tagName}) => ({
      imageId,
      tagId: toTagKey(tagName),
    })),
  );
  await audioClipTable.upsert(sql, records.audioClips);
  await videoTable.upsert(sql, records.videos);
  await writeItems(sql, records.items);
  await timerPresetTable.upsert(sql, records.timerPresets);
  await voicePairTable.upsert(sql, records.voicePairs);
  await moduleProgressTable.upsert(sql, records.moduleProgress);
  await volumeSettingsTable.upsert(sql, records.volumeSettings);
  await tempoSettingsTable.upsert(sql, records.tempoSettings);
}

export function createSnapshotRepository({
  database,
  media,
  createId,
}: RepositoryContext) {
  return {
    read: () => database.runTransaction(readSnapshot),

    /**
     * Merges `manifest` into the library in one transaction, and stores it as
     * the base unless `mode` is `import`. Each of its files must be in the media
     * store or among `stagedFiles`.
     */
    merge: (
      manifest: Manifest,
      mode: MergeMode,
      copySuffix: string,
      stagedFiles: StagedFile[] = [],
    ): Promise<MergeSummary> =>
      media.commitFiles(stagedFiles, async sql => {
        const usesBase = mode !== 'import';
        const {changes, summary} = mergeSnapshots(
          await readSnapshot(sql),
          manifest,
          {
            mode,
            base: usesBase ? await readBase(sql) : null,
            createId,
            copySuffix,
          },
        );
        await upsertRecords(sql, changes);
        if (usesBase) {
          await writeBase(sql, manifest);
        }
        return summary;
      }),
  };
}
