export interface TransferRequest {
  url: string;
  /** The `FileStore` path to read or write. */
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(transferredByteCount: number): void;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty after a successful download. */
  body: string;
}

/**
 * Streams files over HTTP. Both methods resolve for every HTTP status, and
 * reject only on a network failure, an abort or a file error.
 */
export interface Transfers {
  /** Sends the file as the body of a PUT request. */
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  /** Leaves a file at `path` only after a complete 2xx response. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
