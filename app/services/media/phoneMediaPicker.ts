import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type {MediaPicker, PickedFile} from './MediaPicker';

/** The library resolves on cancel and on failure alike. */
function getAssets(response: ImagePickerResponse): Asset[] {
  if (response.errorCode) {
    throw new Error(
      `The media picker failed with errorCode "${response.errorCode}": ${response.errorMessage}`,
    );
  }
  return response.assets ?? [];
}

function convertAsset({uri, fileName}: Asset): PickedFile {
  if (!uri) {
    throw new Error(`The picked asset "${fileName}" has no uri`);
  }
  return {uri, fileName: fileName ?? null};
}

export const phoneMediaPicker: MediaPicker = {
  async pickPhotos(source, maxCount) {
    const response = await (source === 'camera'
      ? launchCamera({mediaType: 'photo'})
      : launchImageLibrary({mediaType: 'photo', selectionLimit: maxCount}));
    return getAssets(response).map(convertAsset);
  },

  async pickVideo(source, maxDurationSec) {
    // iOS records QuickTime files. MP4 also plays after a restore on Android.
    const options = {mediaType: 'video', formatAsMp4: true} as const;
    const response = await (source === 'camera'
      ? launchCamera({...options, durationLimit: maxDurationSec})
      : launchImageLibrary(options));

    const [asset] = getAssets(response);
    if (!asset) {
      return null;
    }
    if (asset.duration === undefined) {
      throw new Error(`The picked video "${asset.fileName}" has no duration`);
    }
    return {...convertAsset(asset), durationSec: asset.duration};
  },
};
