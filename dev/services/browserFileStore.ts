import {fromByteArray} from 'base64-js';

import {DiskFullError} from '../../app/services/files/DiskFullError';
import type {FileStore} from '../../app/services/files/FileStore';
import {BlobDatabase} from './BlobDatabase';
import {resolveMediaUri} from './resolveMediaUri';

/** Fails to load, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

const createBlob = (bytes: Uint8Array) => new Blob([new Uint8Array(bytes)]);

const readBlob = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** Loads every blob's handle first, because `getUri` is synchronous. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const database = await BlobDatabase.open();
  const entries = new Map<string, {blob: Blob; uri?: string}>();
  for (const {path, blob} of await database.getAllBlobs()) {
    entries.set(path, {blob});
  }

  function getBlob(path: string): Blob {
    const entry = entries.get(path);
    if (!entry) {
      throw new Error(`No file at path "${path}"`);
    }
    return entry.blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    try {
      await database.putBlob(path, blob);
    } catch (error) {
      const isQuotaError =
        error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isQuotaError ? new DiskFullError({cause: error}) : error;
    }
    entries.set(path, {blob});
  }

  async function deleteFile(path: string): Promise<void> {
    const uri = entries.get(path)?.uri;
    if (uri) {
      URL.revokeObjectURL(uri);
    }
    entries.delete(path);
    await database.deleteBlob(path);
  }

  const findPathsUnder = (directory: string) =>
    Array.from(entries.keys()).filter(path => path.startsWith(`${directory}/`));

  return {
    getUri(path) {
      const entry = entries.get(path);
      if (!entry) {
        return MISSING_FILE_URI;
      }
      entry.uri ??= URL.createObjectURL(entry.blob);
      return entry.uri;
    },
    hasFile: async path => entries.has(path),
    getByteCount: async path => getBlob(path).size,
    listFiles: async directory =>
      findPathsUnder(directory).filter(
        path => path.lastIndexOf('/') === directory.length,
      ),
    readBytes: async path => readBlob(getBlob(path)),
    readBase64: async path => fromByteArray(await readBlob(getBlob(path))),

    async openReader(path) {
      const blob = getBlob(path);
      let position = 0;
      return {
        seekTo(offset) {
          position = offset;
        },
        async readChunk(maxByteCount) {
          const chunk = blob.slice(position, position + maxByteCount);
          position += chunk.size;
          return chunk.size > 0 ? readBlob(chunk) : null;
        },
        close: async () => {},
      };
    },

    writeBytes: (path, bytes) => writeBlob(path, createBlob(bytes)),

    async openWriter(path) {
      const chunks: Blob[] = [];
      return {
        async writeChunk(bytes) {
          chunks.push(createBlob(bytes));
        },
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },

    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBlob(path, await response.blob());
    },

    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await deleteFile(sourcePath);
    },

    deleteFile,

    async deleteDirectory(directory) {
      await Promise.all(findPathsUnder(directory).map(deleteFile));
    },

    async computeSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await getBlob(path).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },

    async getFreeByteCount() {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return quota - usage;
    },

    resolveAssetUri: async assetModule => resolveMediaUri(assetModule),
  };
}
