import {toByteArray} from 'base64-js';

const WEBP_PREFIX = 'data:image/webp;base64,';
/** Decodes to 24 bytes, which reach past the flags of an extended header. */
const HEADER_BASE64_LENGTH = 32;
const CHUNK_TYPE_OFFSET = 12;
const FLAGS_OFFSET = 20;
const ALPHA_FLAG = 0x10;

/** True only when the header of `dataUri` proves a WebP image without transparency. */
export function isOpaqueWebp(dataUri: string): boolean {
  if (!dataUri.startsWith(WEBP_PREFIX)) {
    return false;
  }
  const header = toByteArray(
    dataUri.slice(
      WEBP_PREFIX.length,
      WEBP_PREFIX.length + HEADER_BASE64_LENGTH,
    ),
  );
  const chunkType = String.fromCharCode(
    ...header.subarray(CHUNK_TYPE_OFFSET, CHUNK_TYPE_OFFSET + 4),
  );
  // A plain lossy image ("VP8 ") cannot carry alpha; an extended one declares it.
  return (
    chunkType === 'VP8 ' ||
    (chunkType === 'VP8X' && (header[FLAGS_OFFSET] & ALPHA_FLAG) === 0)
  );
}
