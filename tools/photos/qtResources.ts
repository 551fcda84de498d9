import {inflateSync, zstdDecompressSync} from 'node:zlib';

const ZLIB_FLAG = 1;
const DIRECTORY_FLAG = 2;
const ZSTD_FLAG = 4;
/** The size of a tree node in format versions 2 and 3. */
const NODE_SIZE = 22;

/** Returns the file at `resourcePath` in a binary Qt resource (.rcc) archive. */
export function readQtResource(archive: Buffer, resourcePath: string): Buffer {
  const treeOffset = archive.readUInt32BE(8);
  const dataOffset = archive.readUInt32BE(12);
  const namesOffset = archive.readUInt32BE(16);

  const readFlags = (node: number) => archive.readUInt16BE(node + 4);
  const readName = (node: number) => {
    const offset = namesOffset + archive.readUInt32BE(node);
    const end = offset + 6 + 2 * archive.readUInt16BE(offset);
    return new TextDecoder('utf-16be').decode(
      archive.subarray(offset + 6, end),
    );
  };
  const listChildren = (node: number) => {
    const childCount =
      readFlags(node) & DIRECTORY_FLAG ? archive.readUInt32BE(node + 6) : 0;
    const firstIndex = archive.readUInt32BE(node + 10);
    return Array.from(
      {length: childCount},
      (_, index) => treeOffset + (firstIndex + index) * NODE_SIZE,
    );
  };

  let node = treeOffset;
  for (const name of resourcePath.split('/')) {
    const child = listChildren(node).find(other => readName(other) === name);
    if (child === undefined) {
      throw new Error(`The archive has no resource "${resourcePath}".`);
    }
    node = child;
  }

  const offset = dataOffset + archive.readUInt32BE(node + 10);
  const end = offset + 4 + archive.readUInt32BE(offset);
  const data = archive.subarray(offset + 4, end);
  if (readFlags(node) & ZLIB_FLAG) {
    // Qt prefixes the zlib stream with its uncompressed length.
    return inflateSync(data.subarray(4));
  }
  return readFlags(node) & ZSTD_FLAG ? zstdDecompressSync(data) : data;
}
