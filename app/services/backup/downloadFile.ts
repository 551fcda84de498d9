import {ChecksumError} from '../../database/errors';
import {getRemoteKey} from '../../domain/snapshot/mediaPath';
import {ApiError} from '../api/errors';
import {TEMPORARY_DIRECTORY} from '../files/FileStore';
import type {FileTransfer} from './transferFiles';

/** A second checksum failure means that the server's copy is damaged. */
const MAX_ATTEMPT_COUNT = 2;

/** Skips a file that the server has lost or damaged, so that the rest can be restored. */
export const downloadFile: FileTransfer = async (
  {repositories, api, signal},
  path,
  onProgress,
) => {
  const temporaryPath = `${TEMPORARY_DIRECTORY}/restore/${path}`;

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    try {
      await api.downloadMedia(getRemoteKey(path), {
        path: temporaryPath,
        signal,
        onProgress,
      });
      await repositories.media.addVerified(temporaryPath, path);
      return 'transferred';
    } catch (error) {
      if (error instanceof ApiError && error.code === 'not_found') {
        return 'skipped';
      }
      if (!(error instanceof ChecksumError)) {
        throw error;
      }
    }
  }
  return 'skipped';
};
