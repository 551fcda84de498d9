import {strFromU8} from 'fflate';

import type {StagedFile} from '../../database/mediaStore';
import type {Repositories} from '../../database/repositories';
import type {MergeSummary} from '../../domain/merge/mergeSnapshots';
import {
  assertMediaWithinLimits,
  assertWithinLimit,
  MAX_MANIFEST_BYTE_COUNT,
  ShareFileError,
  sumByteCounts,
} from '../../domain/shareFile/format';
import {findLayout} from '../../domain/shareFile/layout';
import {applyDeviceLearnerIds} from '../../domain/shareFile/sharedRecords';
import type {ZipEntry} from '../../domain/shareFile/zipDirectory';
import {
  listManifestPaths,
  ManifestError,
  parseManifest,
  type Manifest,
} from '../../domain/snapshot/manifest';
import {getRemoteKey} from '../../domain/snapshot/mediaPath';
import type {PickedDocument} from '../documents/Documents';
import {DiskFullError} from '../files/DiskFullError';
import {
  TEMPORARY_DIRECTORY,
  type ChunkReader,
  type FileStore,
} from '../files/FileStore';
import {
  assertNotAborted,
  createChunkCounter,
  type TransferOptions,
} from './transferProgress';
import {readZipEntries, readZipEntry, streamZipEntry} from './zipReader';

const IMPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/share-import`;
const ARCHIVE_PATH = `${IMPORT_DIRECTORY}/archive.zip`;
/** The largest archive without ZIP64. */
const MAX_ARCHIVE_BYTE_COUNT = 2 ** 32 - 1;

export interface ImportOptions extends TransferOptions {
  /** Runs once the manifest is valid, before any media is read. */
  confirmImport(manifest: Manifest): Promise<boolean>;
  copySuffix: string;
}

/** `path` comes from the validated manifest: an entry's own name is never written to. */
type MediaEntry = ZipEntry & {path: string};

async function readManifest(reader: ChunkReader, entry: ZipEntry) {
  assertWithinLimit('Manifest size', entry.byteCount, MAX_MANIFEST_BYTE_COUNT);
  const bytes = await readZipEntry(reader, entry);
  try {
    return parseManifest(strFromU8(bytes));
  } catch (error) {
    const isNewer = error instanceof ManifestError && error.reason === 'newer';
    throw new ShareFileError(isNewer ? 'newer' : 'damaged', String(error));
  }
}

async function readContents(reader: ChunkReader, archiveByteCount: number) {
  const {manifestEntry, entriesByPath} = findLayout(
    await readZipEntries(reader, archiveByteCount),
  );
  const manifest = await readManifest(reader, manifestEntry);
  const mediaEntries = listManifestPaths(manifest).map((path): MediaEntry => {
    const entry = entriesByPath.get(path);
    if (!entry) {
      throw new ShareFileError('damaged', `The archive has no entry ${path}`);
    }
    return {...entry, path};
  });
  assertMediaWithinLimits(mediaEntries);
  return {manifest, mediaEntries};
}

async function extractMedia(
  files: FileStore,
  reader: ChunkReader,
  entries: MediaEntry[],
  options: TransferOptions,
): Promise<StagedFile[]> {
  const totalByteCount = sumByteCounts(entries);
  if (totalByteCount > (await files.getFreeByteCount())) {
    throw new DiskFullError();
  }
  const countChunk = createChunkCounter(totalByteCount, options);
  const stagedFiles: StagedFile[] = [];

  for (const entry of entries) {
    const temporaryPath = `${IMPORT_DIRECTORY}/${entry.path}`;
    const writer = await files.openWriter(temporaryPath);
    await streamZipEntry(reader, entry, chunk => {
      countChunk(chunk);
      return writer.writeChunk(chunk);
    }).finally(() => writer.close());

    const sha256 = await files.computeSha256(temporaryPath);
    if (sha256 !== getRemoteKey(entry.path)) {
      throw new ShareFileError(
        'damaged',
        `${entry.path} has SHA-256 ${sha256}`,
      );
    }
    stagedFiles.push({temporaryPath, path: entry.path});
  }
  return stagedFiles;
}

async function importArchive(
  files: FileStore,
  {items, media, snapshots}: Repositories,
  reader: ChunkReader,
  options: ImportOptions,
): Promise<MergeSummary | null> {
  const {manifest, mediaEntries} = await readContents(
    reader,
    await files.getByteCount(ARCHIVE_PATH),
  );
  assertNotAborted(options.signal);
  if (!(await options.confirmImport(manifest))) {
    return null;
  }

  const missingPaths = new Set(
    await media.listMissingPaths(mediaEntries.map(entry => entry.path)),
  );
  const stagedFiles = await extractMedia(
    files,
    reader,
    mediaEntries.filter(entry => missingPaths.has(entry.path)),
    options,
  );
  const records = applyDeviceLearnerIds(
    manifest.records,
    await items.listAllSummaries(null),
  );
  assertNotAborted(options.signal);
  return snapshots.merge(
    {...manifest, records},
    'import',
    options.copySuffix,
    stagedFiles,
  );
}

/**
 * Verifies the whole file in the temporary directory, then merges it in one
 * transaction, so a rejection leaves the library unchanged. Resolves with null
 * if `confirmImport` declines. Run one import at a time.
 */
export async function importShareFile(
  files: FileStore,
  repositories: Repositories,
  {uri, byteCount}: PickedDocument,
  options: ImportOptions,
): Promise<MergeSummary | null> {
  assertWithinLimit('Archive size', byteCount ?? 0, MAX_ARCHIVE_BYTE_COUNT);
  try {
    await files.importFile(uri, ARCHIVE_PATH);
    const reader = await files.openReader(ARCHIVE_PATH);
    return await importArchive(files, repositories, reader, options).finally(
      () => reader.close(),
    );
  } finally {
    // The outcome stands even if this fails: the system purges the directory.
    await files.deleteDirectory(IMPORT_DIRECTORY).catch(() => undefined);
  }
}
