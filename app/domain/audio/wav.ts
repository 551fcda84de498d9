/** Mono audio with samples from -1 to 1. */
export interface PcmAudio {
  samples: Float32Array;
  sampleRate: number;
}

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const FORMAT_CHUNK_SIZE = 16;
const WAV_HEADER_SIZE = 44;
const PCM_FORMAT_CODE = 1;
const BYTES_PER_SAMPLE = 2;
const BIT_DEPTH = 16;
const FULL_SCALE = 32768;

/** Encodes a 16-bit mono WAV file. Samples outside -1 to 1 are clipped. */
export function encodeWav(
  samples: Float32Array,
  sampleRate: number,
): Uint8Array {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(WAV_HEADER_SIZE + dataSize);
  const view = new DataView(bytes.buffer);

  writeChunkId(bytes, 0, 'RIFF');
  view.setUint32(4, bytes.length - CHUNK_HEADER_SIZE, true);
  writeChunkId(bytes, 8, 'WAVE');
  writeChunkId(bytes, 12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_SIZE, true);
  view.setUint16(20, PCM_FORMAT_CODE, true);
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true); // Byte rate.
  view.setUint16(32, BYTES_PER_SAMPLE, true); // Block size.
  view.setUint16(34, BIT_DEPTH, true);
  writeChunkId(bytes, 36, 'data');
  view.setUint32(40, dataSize, true);

  for (let index = 0; index < samples.length; index++) {
    const value = Math.round(samples[index] * FULL_SCALE);
    view.setInt16(
      WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE,
      Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, value)),
      true,
    );
  }
  return bytes;
}

/**
 * Decodes a 16-bit mono WAV file and throws on any other input. A truncated
 * data chunk yields the samples that are present.
 */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  if (readChunkId(bytes, 0) !== 'RIFF' || readChunkId(bytes, 8) !== 'WAVE') {
    throw new Error('Invalid WAV file: missing RIFF/WAVE header');
  }
  const sampleRate = parseSampleRate(findChunk(bytes, 'fmt '));
  const data = findChunk(bytes, 'data');
  const samples = new Float32Array(
    Math.floor(data.byteLength / BYTES_PER_SAMPLE),
  );
  for (let index = 0; index < samples.length; index++) {
    samples[index] = data.getInt16(index * BYTES_PER_SAMPLE, true) / FULL_SCALE;
  }
  return {samples, sampleRate};
}

function parseSampleRate(format: DataView): number {
  if (format.byteLength < FORMAT_CHUNK_SIZE) {
    throw new Error(
      `Invalid WAV file: "fmt " chunk has ${format.byteLength} bytes, expected at least ${FORMAT_CHUNK_SIZE}`,
    );
  }
  const formatCode = format.getUint16(0, true);
  const channelCount = format.getUint16(2, true);
  const sampleRate = format.getUint32(4, true);
  const bitDepth = format.getUint16(14, true);
  if (
    formatCode !== PCM_FORMAT_CODE ||
    channelCount !== 1 ||
    bitDepth !== BIT_DEPTH ||
    sampleRate === 0
  ) {
    throw new Error(
      `Unsupported WAV format: expected 16-bit mono PCM, got formatCode=${formatCode} channelCount=${channelCount} bitDepth=${bitDepth} sampleRate=${sampleRate}`,
    );
  }
  return sampleRate;
}

function findChunk(bytes: Uint8Array, chunkId: string): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= bytes.length) {
    const size = view.getUint32(offset + 4, true);
    const bodyOffset = offset + CHUNK_HEADER_SIZE;
    if (readChunkId(bytes, offset) === chunkId) {
      return new DataView(
        bytes.buffer,
        bytes.byteOffset + bodyOffset,
        Math.min(size, bytes.length - bodyOffset),
      );
    }
    // RIFF pads each chunk to an even size.
    offset = bodyOffset + size + (size % 2);
  }
  throw new Error(`Invalid WAV file: missing "${chunkId}" chunk`);
}

function readChunkId(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function writeChunkId(bytes: Uint8Array, offset: number, chunkId: string) {
  bytes.set(
    Array.from(chunkId, character => character.charCodeAt(0)),
    offset,
  );
}
