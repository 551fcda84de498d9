import {MAX_MEDIA_BYTE_COUNT} from '../../constants/limits';
import {getRemoteKey} from '../../domain/snapshot/mediaPath';
import {ApiError, hasStatus, NetworkError} from '../api/errors';
import type {FileStore} from '../files/FileStore';
import {assertNotAborted} from '../shareFile/transferProgress';
import type {FileTransfer} from './transferFiles';

async function isUploadable(files: FileStore, path: string): Promise<boolean> {
  return (
    (await files.hasFile(path)) &&
    (await files.getByteCount(path)) <= MAX_MEDIA_BYTE_COUNT
  );
}

async function isDamaged(files: FileStore, path: string): Promise<boolean> {
  const sha256 = await files.computeSha256(path).catch(() => null);
  return sha256 !== getRemoteKey(path);
}

/** `Transfers` rejects in the same way for an unreadable file and a lost connection. */
function mayIndicateDamage(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.code === 'checksum_mismatch')
  );
}

/** Skips a file that is missing, damaged or too large. */
export const uploadFile: FileTransfer = async (
  {services: {files}, repositories, api, signal},
  path,
  onProgress,
) => {
  if (!(await isUploadable(files, path))) {
    return 'skipped';
  }
  const remoteKey = getRemoteKey(path);
  try {
    await api.uploadMedia(remoteKey, {path, signal, onProgress});
  } catch (error) {
    assertNotAborted(signal);
    if (
      hasStatus(error, 413) ||
      (mayIndicateDamage(error) && (await isDamaged(files, path)))
    ) {
      return 'skipped';
    }
    throw error;
  }
  await repositories.backupState.markUploaded(remoteKey);
  return 'transferred';
};
