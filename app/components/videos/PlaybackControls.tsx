import {faBackwardStep} from '@fortawesome/free-solid-svg-icons/faBackwardStep';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatClipLength} from '../../domain/duration';
import {useTapGuard} from '../../hooks/useTapGuard';
import type {VideoPlayback} from '../../hooks/useVideoPlayback';
import {spacing, touchSizes} from '../../styles/metrics';
import {AppSlider} from '../AppSlider';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

export const mainActions = {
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
  const acceptTap = useTapGuard();
  const {status, positionSec, seekTo, playFrom, togglePlaying} = playback;
  const {icon, labelKey} = mainActions[status];

  return (
    <>
      <Row style={styles.timeline}>
        <ClipTime totalSec={positionSec} />
        <AppSlider
          label={t('videos.player.position')}
          valueText={formatClipLength(positionSec)}
          value={positionSec}
          minimum={0}
          maximum={durationSec}
          tapToSeek
          onComplete={seekTo}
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
  slider: {flex: 1},
  // Lexend's digits differ in width; this keeps the slider still.
  time: {minWidth: 36},
  mainButton: {flex: 1},
});
