import type {MediaSource} from './MediaSource';

/** WebP keeps the transparency of drawings and compresses photos well. */
export const IMAGE_FILE_EXTENSION = 'webp';

/** The encoder's quality setting, from 0 to 1. */
export const IMAGE_QUALITY = 0.85;

export type ImageFormat = 'webp' | 'jpeg';

export interface EncodeImageOptions {
  /** The longest edge of the output, in pixels. Smaller images keep their size. */
  maxEdge: number;
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees?: 90 | 180 | 270;
}

/**
 * Every output is upright, has no metadata, and is WebP unless `format` says
 * otherwise. Each method rejects when its source cannot be decoded, and then
 * writes no file.
 */
export interface ImageProcessor {
  encodeImage(
    source: MediaSource,
    destinationPath: string,
    options: EncodeImageOptions,
  ): Promise<void>;
  createDataUri(
    source: MediaSource,
    maxEdge: number,
    format?: ImageFormat,
  ): Promise<string>;
  /** Writes the first frame of the video to `destinationPath`. */
  createVideoPoster(
    videoUri: string,
    destinationPath: string,
    maxEdge: number,
  ): Promise<void>;
}
