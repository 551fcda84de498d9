import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {MediaSource} from '../media/MediaSource';

export interface VideoPlayerHandle {
  seekTo(positionSec: number): void;
}

/** A controlled video surface. The screen draws the controls. */
export interface VideoPlayerProps {
  source: MediaSource;
  isPlaying: boolean;
  isLooping: boolean;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<VideoPlayerHandle>;
  /** Called about four times a second during playback. */
  onProgress?(positionSec: number): void;
  /** Not called while `isLooping` is true. */
  onEnd?(): void;
  onError?(): void;
}
