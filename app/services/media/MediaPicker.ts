export type PickerSource = 'camera' | 'gallery';

/** A file outside the `FileStore`, readable until the app exits. */
export interface PickedFile {
  uri: string;
  fileName: string | null;
}

export interface PickedVideo extends PickedFile {
  durationSec: number;
}

/** Request the camera permission before passing `camera`. */
export interface MediaPicker {
  /** Resolves with an empty array on cancel. The camera returns one photo. */
  pickPhotos(source: PickerSource, maxCount: number): Promise<PickedFile[]>;
  /**
   * Resolves with null on cancel. `maxDurationSec` limits only the camera, so
   * check `durationSec` of the result.
   */
  pickVideo(
    source: PickerSource,
    maxDurationSec: number,
  ): Promise<PickedVideo | null>;
}
