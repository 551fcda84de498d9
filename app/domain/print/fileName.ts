import {truncateText} from '../text';

const FALLBACK_BASE_NAME = 'Steplight';
/** At 4 bytes a code point, this leaves room for an extension within 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps the words of `title`, in any script, and drops what a file system or a URI may reject. */
export function buildFileName(title: string, extension: string): string {
  const words =
    title.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’_-]*/gu) ?? [];
  const baseName = truncateText(words.join(' '), MAX_BASE_NAME_LENGTH).trim();
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
