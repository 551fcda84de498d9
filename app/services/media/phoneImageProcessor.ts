import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoThumbnail,
} from 'expo-video';

import {translateDiskFullError} from '../files/DiskFullError';
import {moveUriToPath, phoneFileStore} from '../files/phoneFileStore';
import {
  IMAGE_QUALITY,
  type EncodeImageOptions,
  type ImageFormat,
  type ImageProcessor,
} from './ImageProcessor';
import type {MediaSource} from './MediaSource';

const VIDEO_LOAD_TIMEOUT_MS = 15_000;

/** iOS returns no thumbnail until the player has loaded its source. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new Error(`The video did not load in ${VIDEO_LOAD_TIMEOUT_MS} ms`),
        ),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    const handleStatus = ({status}: {status: VideoPlayerStatus}) => {
      if (status === 'readyToPlay') {
        clearTimeout(timeoutId);
        resolve();
      } else if (status === 'error') {
        clearTimeout(timeoutId);
        reject(new Error('The video player cannot decode its source'));
      }
    };
    player.addListener('statusChange', handleStatus);
    handleStatus(player);
  });
}

/** Resolves with the URI of a new file in the cache directory. */
async function encodeToCache(
  source: MediaSource | VideoThumbnail,
  {maxEdge, rotationDegrees}: EncodeImageOptions,
  format: ImageFormat = 'webp',
): Promise<string> {
  const input =
    typeof source === 'number'
      ? await phoneFileStore.resolveAssetUri(source)
      : source;
  // Bounds given here apply while decoding, so a 12 MP photo never fills memory.
  const context = ImageManipulator.manipulate(input, {
    maxWidth: maxEdge,
    maxHeight: maxEdge,
  });
  try {
    if (rotationDegrees) {
      context.rotate(rotationDegrees);
    }
    const image = await context.renderAsync();
    const {uri} = await translateDiskFullError(() =>
      image.saveAsync({
        format: format === 'jpeg' ? SaveFormat.JPEG : SaveFormat.WEBP,
        compress: IMAGE_QUALITY,
      }),
    ).finally(() => image.release());
    return uri;
  } finally {
    context.release();
  }
}

export const phoneImageProcessor: ImageProcessor = {
  async encodeImage(source, destinationPath, options) {
    await moveUriToPath(await encodeToCache(source, options), destinationPath);
  },

  async createDataUri(source, maxEdge, format = 'webp') {
    const file = new File(await encodeToCache(source, {maxEdge}, format));
    const base64 = await file.base64();
    file.delete();
    return `data:image/${format};base64,${base64}`;
  },

  async createVideoPoster(videoUri, destinationPath, maxEdge) {
    const player = createVideoPlayer(videoUri);
    try {
      await waitUntilLoaded(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) {
        throw new Error(`The video at ${videoUri} has no frame`);
      }
      const uri = await encodeToCache(frame, {maxEdge}).finally(() =>
        frame.release(),
      );
      await moveUriToPath(uri, destinationPath);
    } finally {
      player.release();
    }
  },
};
