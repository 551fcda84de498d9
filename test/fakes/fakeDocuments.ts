import {Buffer} from 'node:buffer';

import type {
  DocumentPicker,
  PdfRequest,
  PickedDocument,
  Printer,
  Sharing,
} from '../../app/services/documents/Documents';
import {TEMPORARY_DIRECTORY} from '../../app/services/files/FileStore';
import type {FakeFileStore} from './FakeFileStore';

export class FakePrinter implements Printer {
  readonly requests: PdfRequest[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async createPdf(request: PdfRequest): Promise<string> {
    this.requests.push(request);
    const path = `${TEMPORARY_DIRECTORY}/${request.fileName}`;
    await this.files.writeBytes(path, Buffer.from(request.html));
    return path;
  }
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: {
    path: string;
    mimeType: string;
    title: string;
    bytes: Uint8Array;
  }[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async shareFile(
    path: string,
    options: {mimeType: string; title: string},
  ): Promise<void> {
    const bytes = await this.files.readBytes(path);
    this.sharedFiles.push({path, ...options, bytes});
  }
}

/** Each pick consumes one queued document. With none queued, the user cancels. */
export class FakeDocumentPicker implements DocumentPicker {
  private readonly documents: PickedDocument[] = [];

  constructor(private readonly files: FakeFileStore) {}

  queueDocument(fileName: string, bytes: Uint8Array): void {
    const uri = this.files.addExternalFile(fileName, bytes);
    this.documents.push({uri, fileName, byteCount: bytes.length});
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.documents.shift() ?? null;
  }
}
