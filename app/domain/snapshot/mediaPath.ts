export const MEDIA_DIRECTORY = 'media';

/**
 * A media file's id is the SHA-256 of its content, so its path is the same on
 * every device and inside a share file.
 */
export const MEDIA_PATH_PATTERN = /^media\/[0-9a-f]{64}\.[a-z0-9]{1,10}$/;

export function createMediaPath(sha256: string, extension: string): string {
  const path = `${MEDIA_DIRECTORY}/${sha256}.${extension.toLowerCase()}`;
  if (!MEDIA_PATH_PATTERN.test(path)) {
    throw new Error(`Invalid media extension "${extension}"`);
  }
  return path;
}

/** The SHA-256 of the file at `path`, which is also its key on the server. */
export function getRemoteKey(path: string): string {
  return path.slice(MEDIA_DIRECTORY.length + 1, path.lastIndexOf('.'));
}
