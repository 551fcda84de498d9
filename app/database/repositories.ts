import type {Services} from '../services/Services';
import {createAcademyProgressRepository} from './academyProgressRepository';
import {createAudioClipRepository} from './audioClipRepository';
import {createBackupStateRepository} from './backupStateRepository';
import {createDatabase} from './database';
import {createImageRepository} from './imageRepository';
import {createItemRepository} from './itemRepository';
import {createLearnerRepository} from './learnerRepository';
import {createMediaStore} from './mediaStore';
import {migrateDatabase} from './migrate';
import type {RepositoryContext} from './repositoryContext';
import {createSnapshotRepository} from './snapshotRepository';
import {createStepProgressRepository} from './stepProgressRepository';
import {createTagRepository} from './tagRepository';
import {createTempoSettingsRepository} from './tempoSettingsRepository';
import {createTimerPresetRepository} from './timerPresetRepository';
import {createVideoRepository} from './videoRepository';
import {createVoicePairRepository} from './voicePairRepository';
import {createVolumeSettingsRepository} from './volumeSettingsRepository';

export type StorageServices = Pick<
  Services,
  'sqlite' | 'files' | 'clock' | 'ids'
>;

export type Repositories = ReturnType<typeof createRepositories>;

function createRepositories(context: RepositoryContext) {
  const {media} = context;
  const audioClips = createAudioClipRepository(context);

  return {
    items: createItemRepository(context),
    stepProgress: createStepProgressRepository(context),
    images: createImageRepository(context),
    tags: createTagRepository(context),
    audioClips,
    videos: createVideoRepository(context),
    learners: createLearnerRepository(context),
    timerPresets: createTimerPresetRepository(context),
    academyProgress: createAcademyProgressRepository(context),
    voicePairs: createVoicePairRepository(context),
    volumeSettings: createVolumeSettingsRepository(context),
    tempoSettings: createTempoSettingsRepository(context),
    backupState: createBackupStateRepository(context),
    snapshots: createSnapshotRepository(context),
    media,

    /**
     * Removes the audio clips and media files of earlier launches that no
     * record refers to. Run it once, after start-up.
     */
    async cleanUp(): Promise<void> {
      await audioClips.deleteUnreferenced();
      await media.removeOrphanFiles();
    },
  };
}

/** Opens and migrates the database. Rejects with `DatabaseTooNewError` or `MigrationError`. */
export async function openRepositories({
  sqlite,
  files,
  clock,
  ids,
}: StorageServices): Promise<Repositories> {
  const sql = await sqlite.open();
  await sql.execute('PRAGMA foreign_keys = ON');
  await migrateDatabase(sql);

  const database = createDatabase(sql);
  return createRepositories({
    database,
    media: createMediaStore(database, files),
    createId: () => ids.createId(),
    getTimestamp: () => new Date(clock.now()).toISOString(),
  });
}
