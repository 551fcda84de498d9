import {MAX_MEDIA_BYTE_COUNT} from '../../constants/limits';

export const SHARE_FILE_EXTENSION = 'steplight';
export const MANIFEST_ENTRY_NAME = 'steplight.json';

export const MAX_MANIFEST_BYTE_COUNT = 32 * 1024 ** 2;
/** With the two limits on totals, a share file never needs ZIP64. */
const MAX_TOTAL_BYTE_COUNT = 4_000_000_000;
const MAX_MEDIA_COUNT = 30_000;

export type ShareFileErrorReason =
  'wrongFormat' | 'damaged' | 'newer' | 'tooLarge' | 'unsafePath';

export class ShareFileError extends Error {
  readonly reason: ShareFileErrorReason;

  constructor(reason: ShareFileErrorReason, message: string) {
    super(message);
    this.name = 'ShareFileError';
    this.reason = reason;
  }
}

export function assertWithinLimit(
  name: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new ShareFileError('tooLarge', `${name} ${value} exceeds ${limit}`);
  }
}

export function sumByteCounts(files: {byteCount: number}[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

/** Export and import both apply these limits, so every exported file imports. */
export function assertMediaWithinLimits(files: {byteCount: number}[]): void {
  assertWithinLimit('Media count', files.length, MAX_MEDIA_COUNT);
  assertWithinLimit('Total size', sumByteCounts(files), MAX_TOTAL_BYTE_COUNT);
  for (const {byteCount} of files) {
    assertWithinLimit('Media size', byteCount, MAX_MEDIA_BYTE_COUNT);
  }
}
