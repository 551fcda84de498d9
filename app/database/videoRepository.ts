import type {VideoClip} from '../domain/records';
import {clearLinksTo} from './itemQueries';
import type {RepositoryContext} from './repositoryContext';
import {videoTable} from './tables';

export interface NewVideo extends Pick<VideoClip, 'title' | 'durationSec'> {
  temporaryPath: string;
  temporaryPosterPath: string | null;
}

/** The caregiver's own clips. Bundled clips are not rows. */
export function createVideoRepository({
  database,
  media,
  createId,
  getTimestamp,
}: RepositoryContext) {
  return {
    /** Newest first. */
    list: () =>
      database.runExclusive(sql =>
        videoTable.select(sql, 'ORDER BY created_at DESC, rowid DESC'),
      ),

    get: (id: string) =>
      database.runExclusive(sql => videoTable.findById(sql, id)),

    async add(newVideo: NewVideo): Promise<VideoClip> {
      const {title, durationSec, temporaryPath, temporaryPosterPath} = newVideo;
      const file = await media.stageFile(temporaryPath);
      const poster = temporaryPosterPath
        ? await media.stageFile(temporaryPosterPath)
        : null;
      const video: VideoClip = {
        id: createId(),
        title,
        path: file.path,
        posterPath: poster?.path ?? null,
        durationSec,
        createdAt: getTimestamp(),
      };
      await media.commitFiles(poster ? [file, poster] : [file], sql =>
        videoTable.insert(sql, [video]),
      );
      return video;
    },

    rename: (id: string, title: string) =>
      database.runTransaction(async sql => {
        const video = await videoTable.getById(sql, id);
        await videoTable.upsert(sql, [{...video, title}]);
      }),

    /** Also clears the step links that open the clip. */
    async delete(id: string): Promise<void> {
      const video = await database.runTransaction(async sql => {
        const stored = await videoTable.findById(sql, id);
        if (stored !== null) {
          await clearLinksTo(sql, id);
          await videoTable.deleteById(sql, id);
        }
        return stored;
      });
      if (video !== null) {
        await media.releaseFiles([video.path, video.posterPath]);
      }
    },
  };
}
