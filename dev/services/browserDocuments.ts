import type {Printer, Sharing} from '../../app/services/documents/Documents';
import {
  TEMPORARY_DIRECTORY,
  type FileStore,
} from '../../app/services/files/FileStore';
import {previewLog} from './previewLog';

/** A page cannot render a PDF, so this saves the HTML that a phone would print. */
export function createBrowserPrinter(files: FileStore): Printer {
  return {
    async createPdf(request) {
      previewLog.pdfRequests.push(request);
      const path = `${TEMPORARY_DIRECTORY}/${request.fileName}.html`;
      await files.writeBytes(path, new TextEncoder().encode(request.html));
      return path;
    },
  };
}

/** Downloads the file in place of the share sheet. */
export function createBrowserSharing(files: FileStore): Sharing {
  return {
    async shareFile(path) {
      const bytes = new Uint8Array(await files.readBytes(path));
      const link = document.createElement('a');
      // A URL of its own, because the caller may delete the file straight away.
      link.href = URL.createObjectURL(new Blob([bytes]));
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}
