import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getCurrentPitchHz} from '../../domain/speech/chartTiles';
import {useChartTiles} from '../../hooks/speech/useChartTiles';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing, touchSizes} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {Spectrogram} from './Spectrogram';

export function PitchChart({
  onMicrophoneError,
}: {
  onMicrophoneError: () => void;
}) {
  const isLandscape = useIsLandscape();
  const [isPaused, setIsPaused] = useState(false);
  const tiles = useChartTiles(!isPaused, onMicrophoneError);

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      <Card style={styles.chartCard}>
        <Spectrogram tiles={tiles} />
      </Card>
      <PitchReadout
        pitchHz={getCurrentPitchHz(tiles)}
        isPaused={isPaused}
        isStacked={isLandscape}
        onPausedChange={setIsPaused}
      />
    </View>
  );
}

interface PitchReadoutProps {
  /** 0 while no voice is heard. */
  pitchHz: number;
  isPaused: boolean;
  isStacked: boolean;
  onPausedChange: (isPaused: boolean) => void;
}

const PitchReadout = memo(function PitchReadout({
  pitchHz,
  isPaused,
  isStacked,
  onPausedChange,
}: PitchReadoutProps) {
  const {t} = useTranslation();
  const align = isStacked ? 'center' : undefined;
  const liveText =
    pitchHz > 0
      ? t('speech.pitch.hertz', {value: pitchHz})
      : t('speech.listening');

  return (
    <Card style={isStacked ? styles.stackedReadout : styles.readout}>
      <View style={!isStacked && styles.text}>
        <AppText
          variant="heading"
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {isPaused ? t('speech.pitch.paused') : liveText}
        </AppText>
        <AppText
          variant="label"
          color="secondaryText"
          align={align}
          maxFontSizeMultiplier={1.5}>
          {t(isPaused ? 'speech.pitch.pausedHint' : 'speech.pitch.hint')}
        </AppText>
      </View>
      <IconButton
        variant="filled"
        size={touchSizes.learner}
        icon={isPaused ? faPlay : faPause}
        label={t(isPaused ? 'speech.pitch.resume' : 'speech.pitch.pause')}
        onPress={() => onPausedChange(!isPaused)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  layout: {flex: 1, gap: spacing.md},
  landscapeLayout: {flexDirection: 'row'},
  chartCard: {flex: 1, paddingLeft: spacing.md},
  readout: {flexDirection: 'row', alignItems: 'center'},
  stackedReadout: {
    width: 210,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: {flex: 1},
});
