import pLimit from 'p-limit';

import {BYTES_PER_MEGABYTE} from '../../constants/limits';
import {assertNotAborted} from '../shareFile/transferProgress';
import type {FileProgress, JobContext} from './jobs';

const DEFAULT_CONCURRENCY = 4;

/** Resolves with `skipped` for a file that no retry could transfer. */
export type FileTransfer = (
  context: JobContext,
  path: string,
  onProgress: (transferredByteCount: number) => void,
) => Promise<'transferred' | 'skipped'>;

/**
 * Runs `transferFile` on each path, and resolves with the skipped ones. After a
 * failure it starts no further file, and rejects once the running ones have
 * ended, so that no transfer outlives its job.
 */
export async function transferFiles(
  context: JobContext,
  direction: FileProgress['direction'],
  paths: string[],
  transferFile: FileTransfer,
): Promise<string[]> {
  const {signal, concurrency = DEFAULT_CONCURRENCY, onProgress} = context;
  const skippedPaths: string[] = [];
  const errors: unknown[] = [];
  let completedCount = 0;
  let byteCount = 0;

  const getMegabyteCount = () => Math.floor(byteCount / BYTES_PER_MEGABYTE);
  const reportProgress = () =>
    onProgress({
      direction,
      completedCount,
      totalCount: paths.length,
      megabyteCount: getMegabyteCount(),
    });

  async function runTransfer(path: string) {
    assertNotAborted(signal);
    let fileByteCount = 0;
    const outcome = await transferFile(context, path, transferredByteCount => {
      const previousMegabyteCount = getMegabyteCount();
      byteCount += transferredByteCount - fileByteCount;
      fileByteCount = transferredByteCount;
      if (getMegabyteCount() !== previousMegabyteCount) {
        reportProgress();
      }
    });
    if (outcome === 'skipped') {
      skippedPaths.push(path);
    } else {
      context.onFileTransferred();
    }
    completedCount += 1;
    reportProgress();
  }

  if (paths.length > 0) {
    reportProgress();
  }
  await pLimit(concurrency).map(paths, async path => {
    if (errors.length === 0) {
      await runTransfer(path).catch(error => errors.push(error));
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
  return skippedPaths;
}
