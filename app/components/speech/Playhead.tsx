import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {clampValue} from '../../domain/speech/statistics';
import type {VoiceFeatures} from '../../domain/speech/voiceMatch';
import {radii} from '../../styles/metrics';

interface PlayheadProps {
  features: VoiceFeatures;
  /** The width of the waveform. */
  width: number;
}

/** A line that follows the audio player's position, without rendering again. */
export function Playhead({
  features: {startMs, durationMs},
  width,
}: PlayheadProps) {
  const {audioPlayer} = useServices();
  const {colors} = useTheme();
  const ratio = useSharedValue(0);

  useEffect(() => {
    let frameId = requestAnimationFrame(function updatePosition() {
      ratio.set(
        clampValue((audioPlayer.getPositionMs() - startMs) / durationMs, 0, 1),
      );
      frameId = requestAnimationFrame(updatePosition);
    });
    return () => cancelAnimationFrame(frameId);
  }, [audioPlayer, durationMs, ratio, startMs]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: ratio.get() * width}],
  }));

  return (
    <Animated.View
      testID="playhead"
      style={[styles.line, {backgroundColor: colors.text}, positionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1.5,
    width: 3,
    borderRadius: radii.round,
  },
});
