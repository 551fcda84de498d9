import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {useMetronome} from '../../hooks/speech/useMetronome';
import {radii, spacing, touchSizes} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {IconButton} from '../IconButton';
import {Picture} from '../Picture';

const RESTING_SCALE = 0.78;
/** Together these are shorter than the 300 ms of the fastest beat. */
const GROW_MS = 50;
const SHRINK_MS = 220;

interface BeatGraphicProps {
  imageId: string;
  bpm: number;
  hasClick: boolean;
}

/** The picture that pulses on each beat, and the button that starts it. */
export function BeatGraphic({imageId, bpm, hasClick}: BeatGraphicProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {audioPlayer} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const scale = useSharedValue(RESTING_SCALE);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useMetronome(bpm, isRunning, () => {
    // The pulse is the exercise and starts only on request, so Reduce Motion keeps it.
    scale.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, {duration: GROW_MS}),
        withTiming(RESTING_SCALE, {duration: SHRINK_MS}),
      ),
    );
    if (hasClick) {
      audioPlayer.playClick();
    }
  });

  return (
    <View style={styles.card}>
      <Animated.View style={[styles.pulse, pulseStyle]}>
        <Picture imageId={imageId} style={styles.picture} />
      </Animated.View>
      <IconButton
        variant="filled"
        size={touchSizes.learner}
        icon={isRunning ? faStop : faPlay}
        label={t(isRunning ? 'speech.tempo.stop' : 'speech.tempo.start')}
        onPress={() => setIsRunning(!isRunning)}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...createCardSurface(theme),
      flex: 1.4,
      borderRadius: radii.dialog,
      backgroundColor: pictureColors.surface,
    },
    pulse: {position: 'absolute', inset: spacing.sm},
    picture: {flex: 1},
    button: {position: 'absolute', right: spacing.md, bottom: spacing.md},
  });
