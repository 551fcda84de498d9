import {Inflate, ZipPassThrough} from 'fflate';

import {assertWithinLimit, ShareFileError} from '../../domain/shareFile/format';
import {
  DEFLATE_METHOD,
  getLocalHeaderLength,
  LOCAL_HEADER_LENGTH,
  locateDirectory,
  MAX_TAIL_LENGTH,
  parseDirectory,
  startsWithLocalHeader,
  STORED_METHOD,
  type ZipEntry,
} from '../../domain/shareFile/zipDirectory';
import type {ChunkReader} from '../files/FileStore';

const MAX_DIRECTORY_BYTE_COUNT = 16 * 1024 ** 2;
const STORED_CHUNK_BYTE_COUNT = 1024 ** 2;
/** Deflate expands about 1,000 times at most, so one chunk inflates to 16 MiB or less. */
const DEFLATE_CHUNK_BYTE_COUNT = 16 * 1024;

async function readRange(
  reader: ChunkReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  reader.seekTo(offset);
  const bytes = (await reader.readChunk(byteCount)) ?? new Uint8Array();
  if (bytes.length < byteCount) {
    throw new ShareFileError(
      'damaged',
      `The archive ends before offset ${offset + byteCount}`,
    );
  }
  return bytes;
}

export async function readZipEntries(
  reader: ChunkReader,
  archiveByteCount: number,
): Promise<ZipEntry[]> {
  const head = await reader.readChunk(LOCAL_HEADER_LENGTH);
  if (head === null || !startsWithLocalHeader(head)) {
    throw new ShareFileError('wrongFormat', 'The file is not a ZIP archive');
  }
  const tailLength = Math.min(archiveByteCount, MAX_TAIL_LENGTH);
  const {offset, byteCount} = locateDirectory(
    await readRange(reader, archiveByteCount - tailLength, tailLength),
  );
  assertWithinLimit('Directory size', byteCount, MAX_DIRECTORY_BYTE_COUNT);
  return parseDirectory(await readRange(reader, offset, byteCount));
}

type Decompress = (chunk: Uint8Array, isLast: boolean) => Uint8Array[];

function createInflater(entryName: string): Decompress {
  const output: Uint8Array[] = [];
  const inflate = new Inflate(chunk => output.push(chunk));
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch (error) {
      throw new ShareFileError('damaged', `${entryName}: ${String(error)}`);
    }
    return output.splice(0);
  };
}

function createDecoder({name, method}: ZipEntry): {
  chunkByteCount: number;
  decompress: Decompress;
} {
  switch (method) {
    case STORED_METHOD:
      return {
        chunkByteCount: STORED_CHUNK_BYTE_COUNT,
        decompress: chunk => [chunk],
      };
    case DEFLATE_METHOD:
      return {
        chunkByteCount: DEFLATE_CHUNK_BYTE_COUNT,
        decompress: createInflater(name),
      };
    default:
      throw new ShareFileError('damaged', `${name} uses method ${method}`);
  }
}

/** Passes the entry's content to `onChunk`, and never more than its declared size. */
export async function streamZipEntry(
  reader: ChunkReader,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const {chunkByteCount, decompress} = createDecoder(entry);
  const header = await readRange(
    reader,
    entry.headerOffset,
    LOCAL_HEADER_LENGTH,
  );
  let offset = entry.headerOffset + getLocalHeaderLength(header);
  const endOffset = offset + entry.compressedByteCount;
  let outputByteCount = 0;

  while (offset < endOffset) {
    const byteCount = Math.min(chunkByteCount, endOffset - offset);
    const input = await readRange(reader, offset, byteCount);
    offset += byteCount;
    for (const chunk of decompress(input, offset === endOffset)) {
      outputByteCount += chunk.length;
      assertWithinLimit('Inflated size', outputByteCount, entry.byteCount);
      await onChunk(chunk);
    }
  }
}

/** fflate offers its CRC-32 only through its ZIP streams. */
function computeCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Reads a whole entry into memory and checks its CRC-32. Limit its size first. */
export async function readZipEntry(
  reader: ChunkReader,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await streamZipEntry(reader, entry, async chunk => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  if (computeCrc32(bytes) !== entry.crc32) {
    throw new ShareFileError('damaged', `${entry.name} fails its CRC-32`);
  }
  return bytes;
}
