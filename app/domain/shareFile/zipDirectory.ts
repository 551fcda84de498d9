import {strFromU8} from 'fflate';

import {ShareFileError} from './format';

// fflate reads a central directory only from an archive held in memory, and its
// streaming reader ends a stored entry at the first bytes that resemble a ZIP
// signature, which a large video can contain. So the directory is parsed here.
// Field offsets follow PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;

export const LOCAL_HEADER_LENGTH = 30;
const DIRECTORY_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
/** The end record, followed by the longest possible comment. */
export const MAX_TAIL_LENGTH = END_RECORD_LENGTH + 0xffff;

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export interface ZipEntry {
  name: string;
  method: number;
  crc32: number;
  compressedByteCount: number;
  /** The declared size after decompression. */
  byteCount: number;
  headerOffset: number;
}

/** Reads little-endian fields, and treats a field past the end as damage. */
function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return (offset: number, length: 2 | 4): number => {
    if (offset + length > bytes.length) {
      throw new ShareFileError('damaged', `No ZIP field at offset ${offset}`);
    }
    return length === 2
      ? view.getUint16(offset, true)
      : view.getUint32(offset, true);
  };
}

export function startsWithLocalHeader(bytes: Uint8Array): boolean {
  return (
    bytes.length >= 4 &&
    createFieldReader(bytes)(0, 4) === LOCAL_HEADER_SIGNATURE
  );
}

/** The length of a local header, including its name and extra field. */
export function getLocalHeaderLength(header: Uint8Array): number {
  if (!startsWithLocalHeader(header)) {
    throw new ShareFileError('damaged', 'Invalid local header signature');
  }
  const readField = createFieldReader(header);
  return LOCAL_HEADER_LENGTH + readField(26, 2) + readField(28, 2);
}

/** Finds the central directory from the last bytes of an archive. */
export function locateDirectory(tail: Uint8Array): {
  offset: number;
  byteCount: number;
} {
  const readField = createFieldReader(tail);
  for (let start = tail.length - END_RECORD_LENGTH; start >= 0; start--) {
    if (readField(start, 4) === END_RECORD_SIGNATURE) {
      return {
        byteCount: readField(start + 12, 4),
        offset: readField(start + 16, 4),
      };
    }
  }
  throw new ShareFileError('damaged', 'No end of central directory record');
}

export function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const readField = createFieldReader(directory);
  const entries: ZipEntry[] = [];
  let start = 0;
  while (start < directory.length) {
    if (readField(start, 4) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new ShareFileError('damaged', `No entry header at offset ${start}`);
    }
    const nameStart = start + DIRECTORY_HEADER_LENGTH;
    const nameEnd = nameStart + readField(start + 28, 2);
    entries.push({
      // Latin-1 decodes any bytes, and every name that matters is ASCII.
      name: strFromU8(directory.subarray(nameStart, nameEnd), true),
      method: readField(start + 10, 2),
      crc32: readField(start + 16, 4),
      compressedByteCount: readField(start + 20, 4),
      byteCount: readField(start + 24, 4),
      headerOffset: readField(start + 42, 4),
    });
    const extraLength = readField(start + 30, 2);
    const commentLength = readField(start + 32, 2);
    start = nameEnd + extraLength + commentLength;
  }
  return entries;
}
