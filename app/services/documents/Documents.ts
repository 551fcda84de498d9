import type {PickedFile} from '../media/MediaPicker';

export interface PdfRequest {
  /**
   * Images must be data URIs. Set `@page {margin: 0}` and use padding, because
   * iOS and Android treat page margins differently.
   */
  html: string;
  /** In points, at 72 to the inch. */
  pageSize: {width: number; height: number};
  /** A valid file name that ends in `.pdf`. */
  fileName: string;
}

export interface Printer {
  /** Resolves with the `FileStore` path of a temporary PDF file. */
  createPdf(request: PdfRequest): Promise<string>;
}

export interface Sharing {
  /** Opens the share sheet for a `FileStore` path, and resolves when it closes. */
  shareFile(
    path: string,
    options: {mimeType: string; title: string},
  ): Promise<void>;
}

export interface PickedDocument extends PickedFile {
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves with null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}
