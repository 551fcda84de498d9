import type {ImageFiles} from '../database/imageRepository';
import {TEMPORARY_DIRECTORY} from '../services/files/FileStore';
import {
  IMAGE_FILE_EXTENSION,
  type EncodeImageOptions,
} from '../services/media/ImageProcessor';
import type {Services} from '../services/Services';

const MAX_IMAGE_EDGE = 1600;
const MAX_THUMBNAIL_EDGE = 480;

interface ImageSource extends Pick<EncodeImageOptions, 'rotationDegrees'> {
  uri: string;
}

/**
 * Encodes an image and its thumbnail, and passes both to `store`. No temporary
 * file remains, whether it resolves or rejects.
 */
export async function storeImageFiles<Result>(
  {files, ids, imageProcessor}: Services,
  {uri, rotationDegrees}: ImageSource,
  store: (imageFiles: ImageFiles) => Promise<Result>,
): Promise<Result> {
  const basePath = `${TEMPORARY_DIRECTORY}/${ids.createId()}`;
  const temporaryPath = `${basePath}.${IMAGE_FILE_EXTENSION}`;
  const temporaryThumbnailPath = `${basePath}-thumbnail.${IMAGE_FILE_EXTENSION}`;

  try {
    await imageProcessor.encodeImage(uri, temporaryPath, {
      maxEdge: MAX_IMAGE_EDGE,
      rotationDegrees,
    });
    await imageProcessor.encodeImage(
      files.getUri(temporaryPath),
      temporaryThumbnailPath,
      {maxEdge: MAX_THUMBNAIL_EDGE},
    );
    return await store({temporaryPath, temporaryThumbnailPath});
  } finally {
    await files.deleteFile(temporaryPath);
    await files.deleteFile(temporaryThumbnailPath);
  }
}
