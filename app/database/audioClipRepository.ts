import type {AudioClip} from '../domain/records';
import type {RepositoryContext} from './repositoryContext';
import {IN_JSON_ARRAY} from './table';
import {audioClipTable} from './tables';

export interface NewAudioClip {
  temporaryPath: string;
  durationMs: number;
}

export function createAudioClipRepository({
  database,
  media,
  createId,
}: RepositoryContext) {
  /** An open editor may hold any of these without having saved its item yet. */
  const idsAddedThisLaunch: string[] = [];

  return {
    get: (id: string) =>
      database.runExclusive(sql => audioClipTable.findById(sql, id)),

    async add({temporaryPath, durationMs}: NewAudioClip): Promise<AudioClip> {
      const file = await media.stageFile(temporaryPath);
      const clip: AudioClip = {id: createId(), path: file.path, durationMs};
      idsAddedThisLaunch.push(clip.id);
      await media.commitFiles([file], sql =>
        audioClipTable.insert(sql, [clip]),
      );
      return clip;
    },

    /** Deletes the rows of clips from earlier launches that no record plays. */
    deleteUnreferenced: () =>
      database.runExclusive(async sql => {
        await sql.run(
          `DELETE FROM audio_clips
           WHERE id NOT IN referenced_audio AND id NOT ${IN_JSON_ARRAY}`,
          [JSON.stringify(idsAddedThisLaunch)],
        );
      }),
  };
}
