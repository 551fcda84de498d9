import {Asset} from 'expo-asset';
import {Directory, File, FileMode, Paths} from 'expo-file-system';

import {translateDiskFullError} from './DiskFullError';
import {TEMPORARY_DIRECTORY, type FileStore} from './FileStore';

function getRootDirectory(path: string): Directory {
  const isTemporary = path.split('/')[0] === TEMPORARY_DIRECTORY;
  return isTemporary ? Paths.cache : Paths.document;
}

const getFile = (path: string) => new File(getRootDirectory(path), path);

const getDirectory = (path: string) =>
  new Directory(getRootDirectory(path), path);

/** Runs `write` on the file at `path`, once its parent directory exists. */
function writeFile<Result>(
  path: string,
  write: (file: File) => Result | Promise<Result>,
): Promise<Result> {
  return translateDiskFullError(() => {
    const file = getFile(path);
    file.parentDirectory.create({intermediates: true, idempotent: true});
    return write(file);
  });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const phoneFileStore: FileStore = {
  getUri: path => getFile(path).uri,

  hasFile: async path => getFile(path).exists,

  async getByteCount(path) {
    const file = getFile(path);
    // `size` does not throw for a missing file.
    if (!file.exists) {
      throw new Error(`No file at path "${path}"`);
    }
    return file.size;
  },

  async listFiles(path) {
    const directory = getDirectory(path);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter(entry => entry instanceof File)
      .map(file => `${path}/${file.name}`);
  },

  readBytes: async path => getFile(path).bytes(),

  readBase64: async path => getFile(path).base64(),

  async openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return {
      seekTo(offset) {
        handle.offset = offset;
      },
      async readChunk(maxByteCount) {
        const bytes = await handle.readBytes(maxByteCount);
        return bytes.length > 0 ? bytes : null;
      },
      close: async () => handle.close(),
    };
  },

  writeBytes: (path, bytes) => writeFile(path, file => file.write(bytes)),

  async openWriter(path) {
    const handle = await writeFile(path, file => {
      file.create({overwrite: true});
      return file.open(FileMode.WriteOnly);
    });
    return {
      writeChunk: bytes =>
        translateDiskFullError(() => handle.writeBytes(bytes)),
      close: async () => handle.close(),
    };
  },

  importFile: (sourceUri, path) =>
    writeFile(path, file => new File(sourceUri).copy(file, {overwrite: true})),

  moveFile: (sourcePath, destinationPath) =>
    moveUriToPath(getFile(sourcePath).uri, destinationPath),

  deleteFile: async path => deleteIfPresent(getFile(path)),

  deleteDirectory: async path => deleteIfPresent(getDirectory(path)),

  computeSha256: async path => getFile(path).digest('SHA-256'),

  getFreeByteCount: async () => Paths.availableDiskSpace,

  async resolveAssetUri(assetModule) {
    const bundledAsset = Asset.fromModule(assetModule);
    // An Android release build names a drawable resource instead of a URI, and
    // marks that asset as downloaded. A new asset copies the resource to a file.
    const asset = bundledAsset.uri.includes(':')
      ? bundledAsset
      : new Asset({
          name: bundledAsset.name,
          type: bundledAsset.type,
          hash: bundledAsset.hash,
          uri: bundledAsset.uri,
        });
    const {localUri, uri} = await asset.downloadAsync();
    return localUri ?? uri;
  },
};

/** Moves a file that a native library wrote to the cache into the store. */
export function moveUriToPath(sourceUri: string, path: string): Promise<void> {
  return writeFile(path, file =>
    new File(sourceUri).move(file, {overwrite: true}),
  );
}
