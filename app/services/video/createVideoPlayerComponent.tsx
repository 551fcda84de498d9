import {useEventListener} from 'expo';
import {
  useVideoPlayer,
  VideoView,
  type VideoPlayer as NativePlayer,
} from 'expo-video';
import {useEffect, useImperativeHandle, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';

import type {AudioSession} from '../audio/AudioSession';
import type {VideoPlayerProps} from './VideoPlayerProps';

const PROGRESS_INTERVAL_SEC = 0.25;

function configurePlayer(player: NativePlayer): void {
  player.audioMixingMode = 'doNotMix';
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
}

function setLooping(player: NativePlayer, isLooping: boolean): void {
  player.loop = isLooping;
}

function seekPlayer(player: NativePlayer, positionSec: number): void {
  player.currentTime = positionSec;
}

export function createVideoPlayerComponent(
  session: Pick<AudioSession, 'restorePlaybackMode'>,
): ComponentType<VideoPlayerProps> {
  return function VideoPlayer({
    source,
    isPlaying,
    isLooping,
    accessibilityLabel,
    style,
    ref,
    onProgress,
    onEnd,
    onError,
  }: VideoPlayerProps) {
    const player = useVideoPlayer(source, configurePlayer);

    useImperativeHandle(ref, () => ({
      seekTo: positionSec => seekPlayer(player, positionSec),
    }));

    useEffect(() => setLooping(player, isLooping), [player, isLooping]);

    useEffect(() => {
      if (isPlaying) {
        player.play();
      } else {
        player.pause();
      }
    }, [player, isPlaying]);

    useEffect(() => () => session.restorePlaybackMode(), []);

    useEventListener(player, 'timeUpdate', ({currentTime}) =>
      onProgress?.(currentTime),
    );

    useEventListener(player, 'playToEnd', () => {
      if (!isLooping) {
        onEnd?.();
      }
    });

    useEventListener(player, 'statusChange', ({status}) => {
      if (status === 'error') {
        onError?.();
      }
    });

    return (
      <View
        style={style}
        accessible
        role="img"
        accessibilityLabel={accessibilityLabel}>
        <VideoView
          player={player}
          style={styles.video}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  // The native view would consume the touches meant for the screen's controls.
  video: {width: '100%', height: '100%', pointerEvents: 'none'},
});
