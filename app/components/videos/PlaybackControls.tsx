import {faBackwardStep} from '@fortawesome/free-solid-svg-icons/faBackwardStep';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {formatClipLength} from '../../domain/duration';
import {useTapGuard} from '../../hooks/useTapGuard';
import type {VideoPlayback} from '../../hooks/useVideoPlayback';
import {spacing, touchSizes} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

const mainActions = {
  playing: {icon: faPause, labelKey: 'videos.player.pause'},
  paused: {icon: faPlay, labelKey: 'videos.player.play'},
  ended: {icon: faRotateLeft, labelKey: 'videos.player.replay'},
} as const;

interface PlaybackControlsProps {
  playback: VideoPlayback;
  durationSec: number;
}

export function PlaybackControls({
  playback,
  durationSec,
}: PlaybackControlsProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const acceptTap = useTapGuard();
  const {status, positionSec, seekTo, playFrom, togglePlaying} = playback;
  const {icon, labelKey} = mainActions[status];

  return (
    <>
      <Row style={styles.timeline}>
        <ClipTime totalSec={positionSec} />
        <Slider
          aria-label={t('videos.player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.round(positionSec)}
          value={positionSec}
          maximumValue={durationSec}
          tapToSeek
          onSlidingComplete={seekTo}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <ClipTime totalSec={durationSec} />
      </Row>
      <Row>
        <IconButton
          variant="tinted"
          size={touchSizes.learner}
          icon={faBackwardStep}
          label={t('videos.player.restart')}
          onPress={() => playFrom(0)}
        />
        <Button
          isLarge
          icon={icon}
          label={t(labelKey)}
          onPress={() => acceptTap() && togglePlaying()}
          style={styles.mainButton}
        />
      </Row>
    </>
  );
}

function ClipTime({totalSec}: {totalSec: number}) {
  return (
    <AppText
      variant="label"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={1.4}
      style={styles.time}>
      {formatClipLength(Math.round(totalSec))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  timeline: {gap: spacing.sm},
  slider: {flex: 1, height: touchSizes.header},
  // Lexend's digits differ in width; this keeps the slider still.
  time: {minWidth: 36},
  mainButton: {flex: 1},
});
