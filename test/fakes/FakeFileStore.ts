import {Buffer} from 'node:buffer';
import {createHash} from 'node:crypto';

import type {
  ChunkReader,
  ChunkWriter,
  FileStore,
} from '../../app/services/files/FileStore';
import {FakeDisk} from './FakeDisk';

const FREE_BYTE_COUNT = 64 * 1024 ** 3;

export class FakeFileStore implements FileStore {
  /** File contents by path. */
  readonly contents = new Map<string, Uint8Array>();
  /** Change it to simulate the iOS container moving between launches. */
  documentDirectoryUri = 'file:///documents/';
  private readonly externalContents = new Map<string, Uint8Array>();

  constructor(private readonly disk = new FakeDisk()) {}

  /** Creates a file outside the store, as a picker does, and returns its URI. */
  addExternalFile(fileName: string, bytes: Uint8Array): string {
    const uri = `file:///external/${this.externalContents.size}/${fileName}`;
    this.externalContents.set(uri, bytes);
    return uri;
  }

  /** The bytes behind a URI from `getUri` or `addExternalFile`. */
  readUri(uri: string): Uint8Array {
    return (
      this.externalContents.get(uri) ??
      this.getContent(uri.replace(this.documentDirectoryUri, ''))
    );
  }

  getUri(path: string): string {
    return this.documentDirectoryUri + path;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.contents.has(path);
  }

  async getByteCount(path: string): Promise<number> {
    return this.getContent(path).length;
  }

  async listFiles(directory: string): Promise<string[]> {
    return this.listDescendants(directory).filter(
      path => !path.includes('/', directory.length + 1),
    );
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getContent(path);
  }

  async readBase64(path: string): Promise<string> {
    return Buffer.from(this.getContent(path)).toString('base64');
  }

  async openReader(path: string): Promise<ChunkReader> {
    const bytes = this.getContent(path);
    let remainingBytes = bytes;
    return {
      seekTo: offset => {
        remainingBytes = bytes.subarray(offset);
      },
      readChunk: async maxByteCount => {
        const chunk = remainingBytes.slice(0, maxByteCount);
        remainingBytes = remainingBytes.subarray(maxByteCount);
        return chunk.length > 0 ? chunk : null;
      },
      close: async () => {},
    };
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.disk.assertWritable();
    this.contents.set(path, new Uint8Array(bytes));
  }

  async openWriter(path: string): Promise<ChunkWriter> {
    await this.writeBytes(path, new Uint8Array());
    const chunks: Uint8Array[] = [];
    return {
      writeChunk: async bytes => {
        this.disk.assertWritable();
        chunks.push(new Uint8Array(bytes));
      },
      close: async () => {
        this.contents.set(path, new Uint8Array(Buffer.concat(chunks)));
      },
    };
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeBytes(path, this.readUri(sourceUri));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const bytes = this.getContent(sourcePath);
    this.contents.delete(sourcePath);
    this.contents.set(destinationPath, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.contents.delete(path);
  }

  async deleteDirectory(directory: string): Promise<void> {
    this.listDescendants(directory).forEach(path => this.contents.delete(path));
  }

  async computeSha256(path: string): Promise<string> {
    return createHash('sha256').update(this.getContent(path)).digest('hex');
  }

  async getFreeByteCount(): Promise<number> {
    return this.disk.isFull ? 0 : FREE_BYTE_COUNT;
  }

  async resolveAssetUri(assetModule: number): Promise<string> {
    return this.addExternalFile(
      'asset',
      Buffer.from(JSON.stringify(assetModule)),
    );
  }

  private listDescendants(directory: string): string[] {
    return [...this.contents.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  private getContent(path: string): Uint8Array {
    const bytes = this.contents.get(path);
    if (!bytes) {
      throw new Error(`No file at path "${path}"`);
    }
    return bytes;
  }
}
