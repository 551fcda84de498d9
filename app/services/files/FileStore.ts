/**
 * Paths under this directory resolve to the cache directory, which the system
 * leaves out of device backups and may purge.
 */
export const TEMPORARY_DIRECTORY = 'tmp';

export interface ChunkReader {
  /** Sets the byte offset of the next `readChunk`. */
  seekTo(offset: number): void;
  /** Resolves with at most `maxByteCount` bytes, or null at the end of the file. */
  readChunk(maxByteCount: number): Promise<Uint8Array | null>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's files, by path relative to the document directory. Methods that
 * write create missing parent directories, replace an existing file, and
 * reject with `DiskFullError` on a full disk. Methods that read reject when the
 * file is missing.
 */
export interface FileStore {
  /** The URI changes between launches, so store the path and not the URI. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** The paths of the files directly in `directory`; empty if it is missing. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  openReader(path: string): Promise<ChunkReader>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<ChunkWriter>;
  /** Copies the file at `sourceUri`, such as a picked file, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively, and does nothing when the directory is missing. */
  deleteDirectory(directory: string): Promise<void>;
  /** The digest in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** A readable URI for an asset that was loaded with `require()`. */
  resolveAssetUri(assetModule: number): Promise<string>;
}
