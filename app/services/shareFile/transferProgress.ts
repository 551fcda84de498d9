export interface TransferOptions {
  /** Aborting rejects the transfer before its next chunk. */
  signal: AbortSignal;
  /** Receives the completed share, from 0 to 1. */
  onProgress(ratio: number): void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The transfer was aborted');
  }
}

/** Returns a function to call for each chunk. It throws once `signal` is aborted. */
export function createChunkCounter(
  totalByteCount: number,
  {signal, onProgress}: TransferOptions,
): (chunk: Uint8Array) => void {
  let completedByteCount = 0;
  return chunk => {
    assertNotAborted(signal);
    completedByteCount += chunk.length;
    onProgress(completedByteCount / Math.max(totalByteCount, 1));
  };
}
