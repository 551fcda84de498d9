import {faBackwardStep} from '@fortawesome/free-solid-svg-icons/faBackwardStep';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatClipLength} from '../../domain/duration';
import {usePlayButtonProps} from '../../hooks/usePlayButtonProps';
import type {VideoPlayback} from '../../hooks/useVideoPlayback';
import {spacing, touchSizes} from '../../styles/metrics';
import {AppSlider} from '../AppSlider';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

interface PlaybackControlsProps {
  playback: VideoPlayback;
  durationSec: number;
}

export function PlaybackControls({
  playback,
  durationSec,
}: PlaybackControlsProps) {
  const {t} = useTranslation();
  const playButtonProps = usePlayButtonProps(playback);
  const {positionSec, seekTo, playFrom} = playback;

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
        <Button isLarge {...playButtonProps} style={styles.mainButton} />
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
