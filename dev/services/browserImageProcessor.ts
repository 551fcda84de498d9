import {fromByteArray} from 'base64-js';

import type {FileStore} from '../../app/services/files/FileStore';
import {
  IMAGE_QUALITY,
  type EncodeImageOptions,
  type ImageFormat,
  type ImageProcessor,
} from '../../app/services/media/ImageProcessor';
import type {MediaSource} from '../../app/services/media/MediaSource';
import {loadVideoElement} from './loadVideoElement';
import {resolveMediaUri} from './resolveMediaUri';

/** `createImageBitmap` applies the EXIF orientation. */
async function loadBitmap(source: MediaSource): Promise<ImageBitmap> {
  const response = await fetch(resolveMediaUri(source));
  return createImageBitmap(await response.blob());
}

async function encodeBitmap(
  bitmap: ImageBitmap,
  {maxEdge, rotationDegrees}: EncodeImageOptions,
  format: ImageFormat = 'webp',
): Promise<Uint8Array> {
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const swapsEdges = rotationDegrees === 90 || rotationDegrees === 270;
  const canvas = swapsEdges
    ? new OffscreenCanvas(height, width)
    : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2d context');
  }

  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(((rotationDegrees ?? 0) * Math.PI) / 180);
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: IMAGE_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImageProcessor(files: FileStore): ImageProcessor {
  return {
    async encodeImage(source, destinationPath, options) {
      const bytes = await encodeBitmap(await loadBitmap(source), options);
      await files.writeBytes(destinationPath, bytes);
    },

    async createDataUri(source, maxEdge, format = 'webp') {
      const bytes = await encodeBitmap(
        await loadBitmap(source),
        {maxEdge},
        format,
      );
      return `data:image/${format};base64,${fromByteArray(bytes)}`;
    },

    async createVideoPoster(videoUri, destinationPath, maxEdge) {
      const frame = await createImageBitmap(await loadVideoElement(videoUri));
      await files.writeBytes(
        destinationPath,
        await encodeBitmap(frame, {maxEdge}),
      );
    },
  };
}
