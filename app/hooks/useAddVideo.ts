import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import {getVideoExtension} from '../domain/videos';
import {TEMPORARY_DIRECTORY} from '../services/files/FileStore';
import {IMAGE_FILE_EXTENSION} from '../services/media/ImageProcessor';
import type {PickedVideo} from '../services/media/MediaPicker';
import {useInvalidatingMutation} from './useInvalidatingMutation';

const MAX_POSTER_EDGE = 640;

/** Copies a picked video into the library, with a poster. The caller reports a failure. */
export function useAddVideo() {
  const {files, ids, imageProcessor} = useServices();
  const {videos} = useRepositories();

  const addVideo = async ({
    uri,
    durationSec,
    title,
  }: PickedVideo & {title: string}) => {
    const basePath = `${TEMPORARY_DIRECTORY}/${ids.createId()}`;
    const temporaryPath = `${basePath}.${getVideoExtension(uri)}`;
    const temporaryPosterPath = `${basePath}.${IMAGE_FILE_EXTENSION}`;
    try {
      // Decoding a frame first rejects an unplayable file before it is copied.
      await imageProcessor.createVideoPoster(
        uri,
        temporaryPosterPath,
        MAX_POSTER_EDGE,
      );
      await files.importFile(uri, temporaryPath);
      return await videos.add({
        title,
        durationSec,
        temporaryPath,
        temporaryPosterPath,
      });
    } finally {
      await files.deleteFile(temporaryPath);
      await files.deleteFile(temporaryPosterPath);
    }
  };

  return useInvalidatingMutation(['videos'], addVideo, {hasErrorState: true});
}
