import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';

import type {ChunkReader, ChunkWriter} from '../files/FileStore';

/** Small enough that computing a chunk's CRC-32 does not hold up a tap. */
const CHUNK_BYTE_COUNT = 256 * 1024;

/** Writes a ZIP archive to `writer`, one entry at a time, holding one chunk in memory. */
export function createZipWriter(writer: ChunkWriter) {
  const pendingChunks: Uint8Array[] = [];
  let failure: Error | null = null;
  const zip = new Zip((error, chunk) => {
    failure ??= error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    if (failure) {
      throw failure;
    }
    for (const chunk of pendingChunks.splice(0)) {
      await writer.writeChunk(chunk);
    }
  }

  return {
    async addDeflatedEntry(name: string, bytes: Uint8Array): Promise<void> {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },

    async addStoredEntry(
      name: string,
      reader: ChunkReader,
      onChunk: (chunk: Uint8Array) => void,
    ): Promise<void> {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      let chunk = await reader.readChunk(CHUNK_BYTE_COUNT);
      while (chunk !== null) {
        onChunk(chunk);
        entry.push(chunk);
        await flushChunks();
        chunk = await reader.readChunk(CHUNK_BYTE_COUNT);
      }
      entry.push(new Uint8Array(), true);
      await flushChunks();
    },

    async writeDirectory(): Promise<void> {
      zip.end();
      await flushChunks();
    },
  };
}
