import {strToU8} from 'fflate';

import type {Repositories} from '../../database/repositories';
import {buildFileName} from '../../domain/print/fileName';
import {
  assertMediaWithinLimits,
  assertWithinLimit,
  MANIFEST_ENTRY_NAME,
  MAX_MANIFEST_BYTE_COUNT,
  SHARE_FILE_EXTENSION,
  sumByteCounts,
} from '../../domain/shareFile/format';
import {selectSharedItem} from '../../domain/shareFile/sharedRecords';
import {createManifest, type Manifest} from '../../domain/snapshot/manifest';
import {listMediaPaths} from '../../domain/snapshot/snapshot';
import {TEMPORARY_DIRECTORY, type FileStore} from '../files/FileStore';
import type {Services} from '../Services';
import {
  assertNotAborted,
  createChunkCounter,
  type TransferOptions,
} from './transferProgress';
import {createZipWriter} from './zipWriter';

/** Holds the latest export, which the receiving app may read after the share sheet closes. */
const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/share-export`;

export interface ExportPlan {
  manifest: Manifest;
  mediaFiles: {path: string; byteCount: number}[];
  /** Files that this device has lost. Their records are exported without them. */
  missingPaths: string[];
}

/** Plans the export of one item, or of the whole library if `itemId` is null. */
export async function planExport(
  {files, clock, ids}: Pick<Services, 'files' | 'clock' | 'ids'>,
  {snapshots}: Pick<Repositories, 'snapshots'>,
  itemId: string | null,
): Promise<ExportPlan> {
  const library = await snapshots.read();
  const snapshot =
    itemId === null ? library : selectSharedItem(library, itemId);

  const mediaFiles: ExportPlan['mediaFiles'] = [];
  const missingPaths: string[] = [];
  for (const path of listMediaPaths(snapshot)) {
    if (await files.hasFile(path)) {
      mediaFiles.push({path, byteCount: await files.getByteCount(path)});
    } else {
      missingPaths.push(path);
    }
  }
  assertMediaWithinLimits(mediaFiles);

  const manifest = createManifest({
    revision: ids.createId(),
    ancestors: [],
    createdAt: new Date(clock.now()).toISOString(),
    snapshot,
    omittedPaths: missingPaths,
  });
  return {manifest, mediaFiles, missingPaths};
}

async function writeArchive(
  files: FileStore,
  archivePath: string,
  {manifest, mediaFiles}: ExportPlan,
  options: TransferOptions,
) {
  const json = strToU8(JSON.stringify(manifest));
  assertWithinLimit('Manifest size', json.length, MAX_MANIFEST_BYTE_COUNT);
  const countChunk = createChunkCounter(sumByteCounts(mediaFiles), options);

  const writer = await files.openWriter(archivePath);
  try {
    const zip = createZipWriter(writer);
    await zip.addDeflatedEntry(MANIFEST_ENTRY_NAME, json);
    for (const {path} of mediaFiles) {
      const reader = await files.openReader(path);
      await zip
        .addStoredEntry(path, reader, countChunk)
        .finally(() => reader.close());
    }
    await zip.writeDirectory();
  } finally {
    await writer.close();
  }
}

/** Resolves with the path of a temporary file named after `title`. A failure leaves no file. */
export async function exportShareFile(
  files: FileStore,
  plan: ExportPlan,
  title: string,
  options: TransferOptions,
): Promise<string> {
  const fileName = buildFileName(title, SHARE_FILE_EXTENSION);
  const archivePath = `${EXPORT_DIRECTORY}/${fileName}`;
  await files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    await writeArchive(files, archivePath, plan, options);
    assertNotAborted(options.signal);
    return archivePath;
  } catch (error) {
    await files.deleteFile(archivePath);
    throw error;
  }
}
