import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type GestureResponderEvent} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {getTempoReading, type TempoReading} from '../../domain/speech/tempo';
import {useTapTimes} from '../../hooks/speech/useTapTimes';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

const MAX_FONT_SCALE = 1.3;

function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

/** The pad, which shows the tempo that is tapped on it. */
export function TapPad({targetBpm}: {targetBpm: number}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {haptics} = useServices();
  const {tapTimesMs, recordTap} = useTapTimes();
  const reading = getTempoReading(tapTimesMs, targetBpm);
  const hasTouchedDown = useRef(false);

  const handleTouchDown = (event: GestureResponderEvent) => {
    hasTouchedDown.current = true;
    recordTap(event.timeStamp);
    haptics.playTap();
  };

  // TalkBack and switch access press a control without a touch-down.
  const handlePress = (event: GestureResponderEvent) => {
    if (!hasTouchedDown.current) {
      recordTap(event.timeStamp);
    }
    hasTouchedDown.current = false;
  };

  return (
    <Touchable
      aria-label={t('speech.tempo.pad')}
      accessibilityHint={
        reading
          ? `${t('speech.tempo.bpm', {value: reading.bpm})}, ${t(`speech.tempo.paces.${reading.pace}`)}`
          : t('speech.tempo.padHint')
      }
      onPressIn={handleTouchDown}
      onPress={handlePress}
      style={[styles.pad, reading?.pace === 'onBeat' && styles.onBeatPad]}>
      {reading ? (
        <ReadingText reading={reading} />
      ) : (
        <>
          <Icon icon={faHandPointer} size={30} />
          <AppText
            variant="title"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(
              tapTimesMs.length > 0
                ? 'speech.tempo.keepTapping'
                : 'speech.tempo.padPrompt',
            )}
          </AppText>
          <AppText
            variant="label"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('speech.tempo.padHint')}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

function ReadingText({
  reading: {bpm, deviationBpm, pace},
}: {
  reading: TempoReading;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <>
      <AppText
        variant="heading"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('speech.tempo.bpm', {value: bpm})}
      </AppText>
      <Row style={styles.pace}>
        {pace === 'onBeat' && <Icon icon={faCircleCheck} color="success" />}
        <AppText
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.paceText}>
          {t(`speech.tempo.paces.${pace}`)}
        </AppText>
      </Row>
      <AppText
        variant="label"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('speech.tempo.deviation', {value: formatSignedNumber(deviationBpm)})}
      </AppText>
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    pad: {
      flex: 1,
      minHeight: 140,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: spacing.sm,
      borderRadius: radii.dialog,
      borderWidth: 3,
      borderColor: colors.accent,
      backgroundColor: colors.tint,
    },
    onBeatPad: {
      borderColor: colors.success,
      backgroundColor: `${colors.success}1f`,
    },
    pace: {gap: spacing.sm},
    paceText: {flexShrink: 1},
  });
